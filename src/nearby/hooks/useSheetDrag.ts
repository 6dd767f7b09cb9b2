import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SLIDE_DURATION_MS = 240;

const SLIDE_TIMING = { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) };
const DRAG_THRESHOLD = 8;
/** The release velocity is extrapolated for this long to choose the resting position. */
const PROJECTION_SECONDS = 0.2;

type Options = {
  /** The difference between the expanded and the collapsed height. */
  dragRange: number;
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
};

/** Slides a sheet between two positions. `isDragging` stays true until the sheet is at rest. */
export function useSheetDrag({ dragRange, isExpanded, onExpandedChange }: Options) {
  const progress = useSharedValue(isExpanded ? 1 : 0);
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    progress.set(withTiming(isExpanded ? 1 : 0, SLIDE_TIMING));
  }, [isExpanded, progress]);

  const gesture = useMemo(() => {
    function finishDrag(shouldExpand: boolean): void {
      setIsDragging(false);
      if (shouldExpand !== isExpanded) onExpandedChange(shouldExpand);
    }
    return Gesture.Pan()
      .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => scheduleOnRN(setIsDragging, true))
      .onChange(({ changeY }) => progress.set(clamp(progress.get() - changeY / dragRange, 0, 1)))
      .onEnd(({ velocityY }) => {
        const shouldExpand = progress.get() - (velocityY * PROJECTION_SECONDS) / dragRange > 0.5;
        progress.set(
          withTiming(shouldExpand ? 1 : 0, SLIDE_TIMING, () => {
            scheduleOnRN(finishDrag, shouldExpand);
          }),
        );
      });
  }, [isExpanded, onExpandedChange, progress, dragRange]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * dragRange }],
  }));

  return { gesture, slideStyle, isDragging };
}
