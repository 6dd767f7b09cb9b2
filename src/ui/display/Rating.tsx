import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/i18n/format';
import { Icon } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';

export const STAR_COUNTS = [1, 2, 3, 4, 5] as const;

interface RatingSummaryProps {
  average: number | null | undefined;
  reviewCount: number;
  /** Writes "(38 reviews)" instead of "(38)". */
  isLong?: boolean;
}

/** "★ 4.6 (38)". A text element, so it can be nested in a line of text and wraps with it. */
export function RatingSummary({ average, reviewCount, isLong }: RatingSummaryProps) {
  const { t } = useTranslation();
  if (typeof average !== 'number' || reviewCount === 0) {
    return (
      <Text variant="detail" color="textSecondary">
        {t('rating.none')}
      </Text>
    );
  }
  const averageText = average.toFixed(1);
  return (
    <Text
      variant="detail"
      color="textSecondary"
      aria-label={t('rating.summary', { average: averageText, count: reviewCount })}
    >
      <Text variant="detail" color="star">
        {'★\u00A0'}
      </Text>
      <Text variant="label">{averageText}</Text>
      {`\u00A0(${isLong ? t('rating.reviewCount', { count: reviewCount }) : formatCount(reviewCount)})`}
    </Text>
  );
}

interface StarsProps {
  value: number;
  size?: number;
}

export function Stars({ value, size = 16 }: StarsProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('rating.stars', { count: value })}
      style={styles.stars}
    >
      {STAR_COUNTS.map((starCount) => (
        <Icon
          key={starCount}
          name={starCount <= value ? 'star' : 'star-outline'}
          color={starCount <= value ? 'star' : 'outline'}
          size={size}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row' } });
