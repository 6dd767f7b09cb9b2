import { StyleSheet, View } from 'react-native';

import { Text } from '@/ui/display/Text';
import { useIsCompactWidth } from '@/ui/theme/compactLayout';
import { spacing } from '@/ui/theme/tokens';

interface StatProps {
  label: string;
  value: string | number;
  unit?: string;
  labelPosition?: 'above' | 'below';
}

export function Stat({ label, value, unit, labelPosition = 'above' }: StatProps) {
  return (
    <View
      accessible
      style={{ flexDirection: labelPosition === 'above' ? 'column' : 'column-reverse', gap: 2 }}
    >
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="value" isTabular>
        {value}
        {unit ? <Text variant="detail" color="textSecondary">{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}

/** Four counts in one row, or in two columns at a compact width. */
export function StatRow({ stats }: { stats: readonly Pick<StatProps, 'label' | 'value'>[] }) {
  const isCompactWidth = useIsCompactWidth();
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <View key={stat.label} style={isCompactWidth && styles.column}>
          <Stat {...stat} labelPosition="below" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
  },
  column: { width: '50%' },
});
