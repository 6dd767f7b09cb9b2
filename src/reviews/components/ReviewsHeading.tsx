import { useTranslation } from 'react-i18next';

import { openAsMember } from '@/auth/guard';
import type { PlaceSummary } from '@/places/types';
import type { PlaceReviews } from '@/reviews/hooks/usePlaceReviews';
import { Banner, Button, Card, ContentState, RatingSummary, Text } from '@/ui';

interface ReviewsHeadingProps {
  place: PlaceSummary;
  reviews: PlaceReviews;
}

/** The top of the reviews card: its title, the list's state and the way to write one. */
export function ReviewsHeading({ place, reviews }: ReviewsHeadingProps) {
  const { t } = useTranslation('reviews');
  const { status, rows, query, viewerReview, unsentReview, isViewerReviewHidden } = reviews;
  const hasOwnReview = Boolean(viewerReview ?? unsentReview) || isViewerReviewHidden;
  const loadedStatus = rows.length === 0 ? 'empty' : 'content';
  return (
    <Card
      title={t('title')}
      trailing={
        place.reviewCount > 0 && (
          <RatingSummary average={place.averageRating} reviewCount={place.reviewCount} />
        )
      }
    >
      <ContentState
        isCompact
        status={status === 'data' ? loadedStatus : status}
        offlineMessage={t('notStored')}
        onRetry={query.refetch}
        empty={
          <Text variant="detail" color="textSecondary">
            {t('empty')}
          </Text>
        }
      />
      {isViewerReviewHidden && <Banner tone="caution" message={t('hidden')} />}
      <Button
        variant="tint"
        icon={hasOwnReview ? 'pencil-outline' : 'star-outline'}
        label={t(hasOwnReview ? 'edit' : 'write')}
        onPress={() => openAsMember(`/places/${place.id}/review`)}
      />
    </Card>
  );
}
