import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/ui/display/Text';
import { spacing } from '@/ui/theme/tokens';

/** The window width, at a font scale of 1, from which four counts fit in one row. */
const MIN_SINGLE_ROW_WIDTH = 350;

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

/** Four counts in one row, or in two columns when the window is narrow or the text is large. */
export function StatRow({ stats }: { stats: readonly Pick<StatProps, 'label' | 'value'>[] }) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_SINGLE_ROW_WIDTH;
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <View key={stat.label} style={hasTwoColumns && styles.column}>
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
