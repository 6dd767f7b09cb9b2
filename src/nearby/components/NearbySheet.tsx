import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { Position } from '@/geo';
import { NearbyHeader } from '@/nearby/components/NearbyHeader';
import { NearbyPlaceList } from '@/nearby/components/NearbyPlaceList';
import { useForecastPrefetch } from '@/nearby/hooks/useForecastPrefetch';
import { useNearby } from '@/nearby/hooks/useNearby';
import { SLIDE_DURATION_MS, useSheetDrag } from '@/nearby/hooks/useSheetDrag';
import type { MapArea } from '@/nearby/origin';
import type { PlaceSummary } from '@/places/types';
import { createThemedStyles, layoutStyles, radii } from '@/ui';
import { MaxFontScaleContext } from '@/ui/display/Text';
import { MAX_HEADER_FONT_SCALE } from '@/ui/theme/typography';
import { useDebouncedValue } from '@/ui/useDebouncedValue';

interface NearbySheetProps {
  filteredPlaces: readonly PlaceSummary[];
  area: MapArea;
  collapsedHeight: number;
  expandedHeight: number;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
  /** Reports the header's height, which follows the system text size. */
  onCollapsedHeightChange(height: number): void;
  onAddPlace(position: Position): void;
}

/** A non-modal sheet at the bottom of its parent, which must clip it. */
export function NearbySheet({
  filteredPlaces,
  area,
  collapsedHeight,
  expandedHeight,
  isExpanded,
  onExpandedChange,
  onCollapsedHeightChange,
  onAddPlace,
}: NearbySheetProps) {
  const styles = useStyles();
  const nearby = useNearby(filteredPlaces, area);
  useForecastPrefetch(nearby);
  const dragRange = expandedHeight - collapsedHeight;
  const { gesture, slideStyle, isDragging } = useSheetDrag({
    dragRange,
    isExpanded,
    onExpandedChange,
  });
  const wasExpanded = useDebouncedValue(isExpanded, SLIDE_DURATION_MS);
  // The list requests forecasts at once, so it is mounted only while part of it is on the screen.
  const isListVisible = isExpanded || wasExpanded || isDragging;

  return (
    <Animated.View
      style={[layoutStyles.readableWidth, styles.sheet, { height: expandedHeight }, slideStyle]}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => onCollapsedHeightChange(nativeEvent.layout.height)}
        >
          <MaxFontScaleContext value={MAX_HEADER_FONT_SCALE}>
            <NearbyHeader
              nearby={nearby}
              isExpanded={isExpanded}
              onPress={() => isDragging || onExpandedChange(!isExpanded)}
            />
          </MaxFontScaleContext>
        </View>
      </GestureDetector>
      {isListVisible && <NearbyPlaceList nearby={nearby} onAddPlace={onAddPlace} />}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  sheet: {
    position: 'absolute',
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
