import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openAsMember } from '@/auth/guard';
import { formatDate, formatMonthAndYear } from '@/i18n/dates';
import { ContentMenu } from '@/reports/components/ContentMenu';
import { Byline } from '@/auth/components/Byline';
import type { ReviewRow } from '@/reviews/hooks/usePlaceReviews';
import type { Review } from '@/reviews/queries';
import { reviewWrite } from '@/reviews/writes';
import { enqueueWrite } from '@/sync/actions';
import { EntryStatus } from '@/sync/components/EntryStatus';
import { layoutStyles, spacing, Stars, Text } from '@/ui';

type ReviewBodyProps = Pick<Review, 'stars' | 'text' | 'visitDate'> & {
  visitMonth?: string | null;
};

function ReviewBody({ stars, text, visitDate, visitMonth }: ReviewBodyProps) {
  const { t } = useTranslation('reviews');
  const date = visitDate ? formatDate(visitDate) : visitMonth && formatMonthAndYear(visitMonth);
  return (
    <>
      <View style={layoutStyles.wrap}>
        <Stars value={stars} size={18} />
        {date ? (
          <Text variant="caption" color="textSecondary">
            {t('visited', { date })}
          </Text>
        ) : null}
      </View>
      <Text selectable>{text}</Text>
    </>
  );
}

export function ReviewItem({ row, placeName }: { row: ReviewRow; placeName: string }) {
  if ('entry' in row) {
    return (
      <View style={styles.item}>
        <Byline time={row.entry.createdAt} />
        <ReviewBody {...row.entry.payload} />
        <EntryStatus entry={row.entry} hasActions />
      </View>
    );
  }
  const { id: reviewId, placeId, author, updatedAt } = row.review;
  const menu = (
    <ContentMenu
      targetType="review"
      targetId={reviewId}
      author={author}
      onEdit={() => openAsMember(`/places/${placeId}/review`)}
      onDelete={() => enqueueWrite(reviewWrite, { action: 'delete', placeId, placeName, reviewId })}
    />
  );
  return (
    <View style={styles.item}>
      <Byline author={author} time={updatedAt} menu={menu} />
      <ReviewBody {...row.review} />
    </View>
  );
}

const styles = StyleSheet.create({ item: { gap: spacing.sm, padding: spacing.lg } });
