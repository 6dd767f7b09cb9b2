import { useWindowDimensions } from 'react-native';

// Both limits are points divided by the font scale, so larger text acts as a smaller window.
const MIN_REGULAR_WIDTH = 290;
const MIN_REGULAR_HEIGHT = 600;

/** True when a line of text and a labelled control do not fit side by side. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True when an illustration would push a screen's main action out of view. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
