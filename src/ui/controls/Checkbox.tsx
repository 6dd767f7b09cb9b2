import { StyleSheet } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { sizes, spacing } from '@/ui/theme/tokens';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={26}
        color={isChecked ? 'accent' : 'outline'}
      />
      <Text variant="detail" style={layoutStyles.fill}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
});
