import { View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Text } from '@/ui/display/Text';
import { playSelectionHaptic } from '@/ui/haptics';
import { useIsCompactWidth } from '@/ui/theme/compactLayout';
import { createThemedStyles } from '@/ui/theme/ThemeProvider';
import { radii, sizes, spacing } from '@/ui/theme/tokens';
import { MAX_HEADER_FONT_SCALE } from '@/ui/theme/typography';
import type { Option } from '@/ui/types';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value extends string> {
  /** Accessible name of the control; not drawn. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isCompactWidth = useIsCompactWidth();

  function selectValue(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-selected={isSelected}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, isCompactWidth ? styles.contentWidth : styles.equalWidth]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="detail"
                weight={isSelected ? 'semibold' : 'medium'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, scheme }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: scheme === 'light' ? colors.border : colors.fill,
  },
  equalWidth: { flex: 1 },
  contentWidth: { flexGrow: 1, flexShrink: 1 },
  segment: { minHeight: sizes.touchTarget, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.raised },
}));
