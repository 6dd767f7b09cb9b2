import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, layoutStyles, radii, spacing } from '@/ui';

interface FloatingCardProps {
  /** Reports the card's height, with its margin. */
  onHeightChange(height: number): void;
  children: ReactNode;
}

export function FloatingCard({ onHeightChange, children }: FloatingCardProps) {
  const styles = useStyles();
  return (
    <View
      testID="preview-card"
      style={[layoutStyles.readableWidth, styles.container]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  card: { borderRadius: radii.sheet, backgroundColor: colors.surface, boxShadow: shadows.floating },
}));
