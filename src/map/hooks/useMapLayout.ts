import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/ui';

export type BottomPanel = 'card' | 'collapsedNearby' | 'expandedNearby';

const CONTROLS_HEIGHT = 3 * (sizes.mapControl + spacing.md);
const CONTROLS_WIDTH = sizes.mapControl + spacing.sm;
const NEARBY_HEIGHT_FRACTION = 0.64;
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

  const expandedNearby = Math.min(heights.screen * NEARBY_HEIGHT_FRACTION, NEARBY_MAX_HEIGHT);
  const panelHeights = { ...heights, expandedNearby: Math.round(expandedNearby) };
  // A selected pin also stays clear of the offline indicator.
  const top = searchBarBottom + (bottomPanel === 'card' ? sizes.touchTarget : 0);
  const bottom = panelHeights[bottomPanel];
  const hasRoomForControls =
    bottomPanel !== 'expandedNearby' && heights.screen - top - bottom >= CONTROLS_HEIGHT;
  // The right inset keeps a selected pin out from under the controls.
  const right = bottomPanel === 'card' && hasRoomForControls ? CONTROLS_WIDTH : 0;

  return {
    insets: { top, bottom, right },
    searchBarBottom,
    panelHeights,
    hasRoomForControls,
    setHeight,
  };
}
