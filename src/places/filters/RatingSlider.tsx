import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_RATING } from '@/places/filters/store';
import { Icon, layoutStyles, sizes, spacing, Text, useTheme } from '@/ui';

const RATING_STEP = 0.5;

interface RatingSliderProps {
  value: number;
  onChange: (value: number) => void;
}

export function RatingSlider({ value, onChange }: RatingSliderProps) {
  const { t } = useTranslation('places');
  const { colors } = useTheme();
  const valueText = value > 0 ? value.toFixed(1) : t('filters.anyRating');
  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" style={layoutStyles.fill}>
          {t('filters.minRating')}
        </Text>
        {value > 0 && <Icon name="star" size={16} color="star" />}
        <Text variant="label" color={value > 0 ? 'textPrimary' : 'textSecondary'} isTabular>
          {valueText}
        </Text>
      </View>
      <Slider
        // Slider does not forward aria-label to its native view.
        accessibilityLabel={t('filters.minRating')}
        aria-label={t('filters.minRating')}
        aria-valuemin={0}
        aria-valuemax={MAX_RATING}
        aria-valuenow={value}
        aria-valuetext={valueText}
        value={value}
        onValueChange={onChange}
        minimumValue={0}
        maximumValue={MAX_RATING}
        step={RATING_STEP}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  slider: { height: sizes.touchTarget, marginBottom: -spacing.sm },
});
