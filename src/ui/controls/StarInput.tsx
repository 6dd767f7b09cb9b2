import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/ui/controls/Touchable';
import { Icon } from '@/ui/display/Icon';
import { STAR_COUNTS } from '@/ui/display/Rating';
import { playSelectionHaptic } from '@/ui/haptics';
import { sizes } from '@/ui/theme/tokens';

interface StarInputProps {
  /** Accessible name of the group; not drawn. */
  label: string;
  value: number | null | undefined;
  onChange: (starCount: number) => void;
}

export function StarInput({ label, value, onChange }: StarInputProps) {
  const { t } = useTranslation();

  function selectStarCount(starCount: number) {
    playSelectionHaptic();
    onChange(starCount);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {STAR_COUNTS.map((starCount) => {
        const isFilled = starCount <= (value ?? 0);
        return (
          <Touchable
            key={starCount}
            role="radio"
            aria-label={t('rating.stars', { count: starCount })}
            aria-checked={starCount === value}
            onPress={() => selectStarCount(starCount)}
            style={styles.star}
          >
            <Icon
              name={isFilled ? 'star' : 'star-outline'}
              size={40}
              color={isFilled ? 'star' : 'outline'}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -6 },
  star: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
