import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles, spacing } from '@/ui';

const HEADER_ASPECT_RATIO = 16 / 9;
const MIN_HEADER_HEIGHT = 190;
const MAX_HEADER_HEIGHT = 320;

/** The size of the photo or chart at the top, including the part under the status bar. */
export function useHeaderSize(): { width: number; height: number } {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height = Math.min(
    Math.max(width / HEADER_ASPECT_RATIO, MIN_HEADER_HEIGHT),
    MAX_HEADER_HEIGHT,
  );
  return { width, height: Math.round(height + insets.top) };
}

export const detailStyles = StyleSheet.create({
  column: { ...layoutStyles.readableWidth, gap: spacing.md, paddingHorizontal: spacing.lg },
});
