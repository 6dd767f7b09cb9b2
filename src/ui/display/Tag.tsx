import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { radii, spacing } from '@/ui/theme/tokens';
import { type Tone, toneColors } from '@/ui/theme/tones';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.tag, { backgroundColor: colors[background] }]}>
        {icon && <Icon isInline name={icon} size={15} color={foreground} />}
        <Text variant="caption" weight="semibold" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row container keeps the tag at its content width inside both rows and columns.
  container: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
