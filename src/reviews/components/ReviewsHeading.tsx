import { useTranslation } from 'react-i18next';

import { openAsMember } from '@/auth/guard';
import type { PlaceSummary } from '@/places/types';
import { ListStatus } from '@/reviews/components/ListStatus';
import type { PlaceReviews } from '@/reviews/hooks/usePlaceReviews';
import { Banner, Button, Card, RatingSummary } from '@/ui';

interface ReviewsHeadingProps {
  place: PlaceSummary;
  reviews: PlaceReviews;
}

/** The top of the reviews card: its title, the list's state and the way to write one. */
export function ReviewsHeading({ place, reviews }: ReviewsHeadingProps) {
  const { t } = useTranslation('reviews');
  const { status, rows, query, viewerReview, unsentReview, isViewerReviewHidden } = reviews;
  const hasOwnReview = Boolean(viewerReview ?? unsentReview) || isViewerReviewHidden;
  return (
    <Card
      title={t('title')}
      trailing={
        place.reviewCount > 0 && (
          <RatingSummary average={place.averageRating} reviewCount={place.reviewCount} />
        )
      }
    >
      <ListStatus
        status={status}
        isEmpty={rows.length === 0 && !hasOwnReview}
        emptyMessage={t('empty')}
        offlineMessage={t('notStored')}
        onRetry={query.refetch}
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
