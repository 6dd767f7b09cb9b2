import { View } from 'react-native';

import { Text } from '@/ui/display/Text';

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
