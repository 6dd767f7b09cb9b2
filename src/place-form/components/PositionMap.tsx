import { useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import { MapPageHost, type MapPageHostHandle, PLACE_ZOOM, type Viewport } from '@/chart';
import { formatCoordinates, isWithinBounds, type Position } from '@/geo';
import type { PlaceFormState } from '@/place-form/hooks/usePlaceForm';
import { useBoatPosition } from '@/places/boat/store';
import { setPlaceViewport } from '@/places/index/actions';
import { playSelectionHaptic, radii, useIsCompactWidth } from '@/ui';

const WINDOW_HEIGHT_FRACTION = 0.32;
const COMPACT_HEIGHT = 130;

function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}

/** Belongs outside the scrolling content, which would otherwise take its drag gestures. */
export function PositionMap({ state }: { state: PlaceFormState }) {
  const { form, values, check, resetPositionChecks } = state;
  const { lat, lon, type } = values;
  const chartRef = useRef<MapPageHostHandle>(null);
  const viewportRef = useRef<Viewport | null>(null);
  const boat = useBoatPosition();
  const regularHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const height = useIsCompactWidth() ? COMPACT_HEIGHT : regularHeight;
  const isKeyboardOpen = useIsKeyboardOpen();

  // Follows a typed or restored position that has left the view.
  useEffect(() => {
    const bounds = viewportRef.current?.bounds;
    if (bounds && !isWithinBounds({ lat, lon }, bounds)) chartRef.current?.moveTo({ lat, lon });
  }, [lat, lon]);

  function handleViewportChange(viewport: Viewport): void {
    viewportRef.current = viewport;
    setPlaceViewport(viewport.bounds);
  }

  function movePin(position: Position): void {
    form.setValue('lat', position.lat, { shouldDirty: true });
    form.setValue('lon', position.lon, { shouldDirty: true });
    form.setValue('coordinates', formatCoordinates(position), { shouldValidate: true });
    resetPositionChecks();
    playSelectionHaptic();
  }

  return (
    <MapPageHost
      ref={chartRef}
      initialCamera={{ lat, lon, zoom: PLACE_ZOOM }}
      pins={check.nearbyPlaces}
      boat={boat}
      draggablePin={{ lat, lon, type }}
      onDraggablePinMove={movePin}
      onMapPress={movePin}
      onViewportChange={handleViewportChange}
      style={{
        flex: 0,
        flexBasis: 'auto',
        borderRadius: radii.card,
        // On a small phone the keyboard leaves room for the field or the map, not both.
        // `display: 'none'` would destroy the WebView on iOS, and lose the move to a typed position.
        height: isKeyboardOpen ? 0 : height,
      }}
    />
  );
}
