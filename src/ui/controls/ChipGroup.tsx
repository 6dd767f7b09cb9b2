import { View, type ViewStyle } from 'react-native';

import { Chip } from '@/ui/controls/Chip';
import { layoutStyles } from '@/ui/theme/layoutStyles';
import { spacing } from '@/ui/theme/tokens';
import type { Option } from '@/ui/types';

interface ChipGroupProps<Value extends string> {
  /** Accessible name of the group; not drawn. */
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  /** Receives the checked values in the order of `options`. */
  onChange: (values: Value[]) => void;
  /** Lays the chips out in equal columns instead of at their content width. */
  columnCount?: number;
}

function getColumnStyle(columnCount: number): ViewStyle {
  // One more chip of this basis cannot fit beside the gaps, so each row holds `columnCount` chips.
  return {
    flexGrow: 1,
    flexBasis: `${100 / (columnCount + 1)}%`,
    gap: 2,
    paddingHorizontal: spacing.xs,
  };
}

/** Checkbox chips, for choosing any number of options. */
export function ChipGroup<Value extends string>({
  label,
  options,
  values,
  onChange,
  columnCount,
}: ChipGroupProps<Value>) {
  function toggleValue(toggledValue: Value) {
    const allValues = options.map((option) => option.value);
    onChange(
      allValues.filter((value) =>
        value === toggledValue ? !values.includes(value) : values.includes(value),
      ),
    );
  }

  return (
    <View role="group" aria-label={label} style={layoutStyles.wrap}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          isChecked={values.includes(value)}
          onPress={() => toggleValue(value)}
          style={columnCount ? getColumnStyle(columnCount) : undefined}
        />
      ))}
    </View>
  );
}

interface ChoiceChipsProps<Value extends string> {
  /** Accessible name of the group; not drawn. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Radio chips, for choosing one option. */
export function ChoiceChips<Value extends string>({
  label,
  options,
  value: checkedValue,
  onChange,
}: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={layoutStyles.wrap}>
      {options.map(({ value, ...chipProps }) => (
        <Chip
          key={value}
          {...chipProps}
          role="radio"
          isChecked={value === checkedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}
