import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BOAT_ZOOM, isDefaultCamera, parseBounds } from '@/map/camera';
import { CenterMarker } from '@/map/components/CenterMarker';
import { FloatingCard } from '@/map/components/FloatingCard';
import { LocationNotice } from '@/map/components/LocationNotice';
import { MapControls } from '@/map/components/MapControls';
import { MapSearch } from '@/map/components/MapSearch';
import { MapStatusBar } from '@/map/components/MapStatusBar';
import { PlacePreview } from '@/map/components/PlacePreview';
import { PlacesChart } from '@/map/components/PlacesChart';
import { PlacesNotice } from '@/map/components/PlacesNotice';
import { PositionPreview } from '@/map/components/PositionPreview';
import { useAddedPlace } from '@/map/hooks/useAddedPlace';
import { useBoatLocator } from '@/map/hooks/useBoatLocator';
import { useHardwareBack } from '@/map/hooks/useHardwareBack';
import { useMapCamera } from '@/map/hooks/useMapCamera';
import { useMapLayout } from '@/map/hooks/useMapLayout';
import { type Selection, useMapSelection } from '@/map/hooks/useMapSelection';
import { useRouteParameter } from '@/map/hooks/useRouteParameter';
import { openAddPlace } from '@/map/navigation';
import { getLastCamera, useMapStyle } from '@/map/store';
import { NearbySheet } from '@/nearby/components/NearbySheet';
import { getNearbyOrigin } from '@/nearby/origin';
import { boatState } from '@/places/boat/store';
import { useFilteredPlaces } from '@/places/hooks/usePlaces';
import { SyncIndicator } from '@/sync/components/SyncIndicator';
import { layoutStyles, spacing } from '@/ui';

export function MapScreen() {
  const places = useFilteredPlaces();
  const mapStyle = useMapStyle();
  const { chartRef, initialCamera, area, showPosition, recordViewport } = useMapCamera();
  const { place, position, setSelection } = useMapSelection(showPosition);
  const locator = useBoatLocator(showPosition);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isNearbyExpanded, setIsNearbyExpanded] = useState(false);

  const hasCard = place !== undefined || position !== undefined;
  const nearbyPanel = isNearbyExpanded ? 'expandedNearby' : 'collapsedNearby';
  const { insets, searchBarBottom, panelHeights, hasRoomForControls, setHeight } = useMapLayout(
    hasCard ? 'card' : nearbyPanel,
  );

  function changeSelection(selection: Selection | null): void {
    locator.cancelLocating();
    setIsNearbyExpanded(false);
    setSelection(selection);
  }

  /** Also moves the map, so that the list's origin stays in the uncovered area. */
  function changeNearbyExpansion(isExpanded: boolean): void {
    setIsNearbyExpanded(isExpanded);
    const boat = boatState.position;
    // The first move to the boat is not reported yet, so it is repeated for the new insets.
    if (boat && isDefaultCamera(getLastCamera())) return showPosition(boat, BOAT_ZOOM);
    if (area.bounds) showPosition(isExpanded ? getNearbyOrigin(boat, area).position : area.center);
  }

  function dismissPanel(): void {
    if (isNearbyExpanded) changeNearbyExpansion(false);
    else setSelection(null);
  }

  function showPlace(placeId: string): void {
    changeSelection({ placeId, shouldCenter: true });
  }

  function showBounds(text: string): void {
    const bounds = parseBounds(text);
    if (!bounds) return;
    changeSelection(null);
    chartRef.current?.fitBounds(bounds);
  }

  useRouteParameter('placeId', showPlace);
  useRouteParameter('bounds', showBounds);
  useAddedPlace(showPlace);
  useHardwareBack(!isSearchOpen && (hasCard || isNearbyExpanded), dismissPanel);

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setHeight('screen', nativeEvent.layout.height)}
    >
      <MapStatusBar isOverSatellite={mapStyle === 'satellite' && !isSearchOpen} />
      <View aria-hidden={isSearchOpen} style={layoutStyles.fill}>
        <PlacesChart
          ref={chartRef}
          initialCamera={initialCamera}
          mapStyle={mapStyle}
          insets={insets}
          places={places}
          selectedPlace={place}
          draggablePin={position}
          onDraggablePinMove={(movedPosition) => setSelection({ position: movedPosition })}
          onViewportChange={(viewport) => recordViewport(viewport, insets)}
          onPinPress={(placeId) => changeSelection({ placeId })}
          onMapPress={dismissPanel}
          onLongPress={openAddPlace}
        />
        <View style={[layoutStyles.readableWidth, styles.notices, { top: searchBarBottom }]}>
          <SyncIndicator isFloating />
          {!hasCard && !isNearbyExpanded && (
            <>
              <LocationNotice
                problem={locator.problem}
                isAwaitingFix={locator.isAwaitingFix}
                onDismiss={locator.dismissProblem}
              />
              {area.bounds && <PlacesNotice filteredPlaces={places} bounds={area.bounds} />}
            </>
          )}
        </View>
        {isNearbyExpanded && <CenterMarker area={area} insets={insets} />}
        {hasRoomForControls && (
          <MapControls
            area={area}
            bottom={insets.bottom}
            isAwaitingFix={locator.isAwaitingFix}
            onLocate={() => {
              changeSelection(null);
              locator.locateBoat();
            }}
          />
        )}
        {hasCard ? (
          <FloatingCard onHeightChange={(height) => setHeight('card', height)}>
            {place && <PlacePreview place={place} />}
            {position && <PositionPreview position={position} onClose={dismissPanel} />}
          </FloatingCard>
        ) : (
          <NearbySheet
            filteredPlaces={places}
            area={area}
            collapsedHeight={panelHeights.collapsedNearby}
            expandedHeight={panelHeights.expandedNearby}
            isExpanded={isNearbyExpanded}
            onExpandedChange={changeNearbyExpansion}
            onCollapsedHeightChange={(height) => setHeight('collapsedNearby', height)}
            onAddPlace={openAddPlace}
          />
        )}
      </View>
      <MapSearch isOpen={isSearchOpen} onOpenChange={setIsSearchOpen} onSelect={changeSelection} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  notices: { position: 'absolute', paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
