import { View } from 'react-native';

import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii } from '@/ui/theme/tokens';

interface ProgressBarProps {
  /** Fraction from 0 to 1. */
  progress: number;
  /** Accessible name; not drawn. */
  label: string;
}

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  indicator: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
}));
