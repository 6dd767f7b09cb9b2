import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing, useIsCompactHeight } from '@/ui';

export type BottomPanel = 'card' | 'collapsedNearby' | 'expandedNearby';

const CONTROLS_HEIGHT = 3 * (sizes.mapControl + spacing.md) + spacing.md;
const CONTROLS_WIDTH = sizes.mapControl + spacing.sm;
const NEARBY_HEIGHT_FRACTION = 0.64;
/** Used with large text, so that at least one row is visible. */
const COMPACT_NEARBY_HEIGHT_FRACTION = 0.77;
const NEARBY_MAX_HEIGHT = 560;

/** Derives the map's uncovered area from the measured heights of the views that float over it. */
export function useMapLayout(bottomPanel: BottomPanel) {
  const searchBarBottom = useSafeAreaInsets().top + spacing.sm + sizes.mapControl;
  // Estimates, which the first layout of each view replaces.
  const [heights, setHeights] = useState({
    screen: useWindowDimensions().height,
    card: 190,
    collapsedNearby: 68,
  });

  function setHeight(view: keyof typeof heights, height: number): void {
    // A screen that another one covers can be laid out with no size.
    if (height === 0) return;
    setHeights((current) => (current[view] === height ? current : { ...current, [view]: height }));
  }

  const nearbyFraction = useIsCompactHeight()
    ? COMPACT_NEARBY_HEIGHT_FRACTION
    : NEARBY_HEIGHT_FRACTION;
  const expandedNearby = Math.min(heights.screen * nearbyFraction, NEARBY_MAX_HEIGHT);
  const panelHeights = { ...heights, expandedNearby: Math.round(expandedNearby) };
  const bottom = panelHeights[bottomPanel];
  const hasRoomForControls =
    bottomPanel !== 'expandedNearby' &&
    heights.screen - searchBarBottom - bottom >= CONTROLS_HEIGHT;
  // Where there is room, a selected pin also stays clear of the offline indicator and the controls.
  const insets =
    bottomPanel === 'card' && hasRoomForControls
      ? { top: searchBarBottom + sizes.touchTarget, right: CONTROLS_WIDTH, bottom }
      : { top: searchBarBottom, bottom };

  return {
    insets,
    searchBarBottom,
    panelHeights,
    hasRoomForControls,
    setHeight,
  };
}
