import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { VisitDateField } from '@/reviews/components/VisitDateField';
import { usePlaceReviews } from '@/reviews/hooks/usePlaceReviews';
import {
  getReviewValues,
  MAX_TEXT_LENGTH,
  MIN_TEXT_LENGTH,
  reviewFormSchema,
  type ReviewValues,
} from '@/reviews/reviewForm';
import { reviewWrite } from '@/reviews/writes';
import { submitWrite } from '@/sync/actions';
import { showWriteOutcome } from '@/sync/feedback';
import { useDraft } from '@/sync/hooks/useDraft';
import { useEditedEntry } from '@/sync/hooks/useQueue';
import { Banner, FormScreen, goBack, MultilineField, StarsField } from '@/ui';

interface ReviewFormProps {
  placeId: string;
  placeName: string | undefined;
  /** The queue entry to edit. Defaults to the place's latest unsent review. */
  entryId?: string;
}

export function ReviewForm({ placeId, placeName: loadedPlaceName, entryId }: ReviewFormProps) {
  const { t } = useTranslation('reviews');
  const reviews = usePlaceReviews(placeId);
  const entry = useEditedEntry(reviewWrite, entryId ?? reviews.unsentReview?.id);
  const placeName = loadedPlaceName ?? entry?.payload.placeName ?? '';
  const editedPayload = entry?.payload.action === 'upsert' ? entry.payload : undefined;
  const earlierReview = editedPayload ?? reviews.unsentReview?.payload ?? reviews.viewerReview;
  const form = useForm<ReviewValues>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: getReviewValues(earlierReview),
  });
  const draft = useDraft(form, `review:${placeId}`);
  const { isDirty, isSubmitting, errors, defaultValues } = form.formState;
  const isRewrite = Boolean(defaultValues?.text);
  const placeHref = `/places/${placeId}`;

  // The form does not wait for the member's earlier review. If it arrives, it fills a blank form.
  const { viewerReview } = reviews;
  useEffect(() => {
    const { stars, text } = form.getValues();
    if (viewerReview && stars === 0 && text === '') form.reset(getReviewValues(viewerReview));
  }, [form, viewerReview]);

  async function submitReview(values: ReviewValues) {
    const outcome = await submitWrite(
      reviewWrite,
      { action: 'upsert', placeId, placeName, ...values },
      { draft, replacedEntryId: entry?.id },
    );
    const shouldClose = showWriteOutcome(outcome, form, t('form.posted'));
    if (shouldClose && draft.isFormOpen()) goBack(placeHref);
  }

  return (
    <FormScreen
      title={t(isRewrite ? 'form.editTitle' : 'form.title')}
      subtitle={placeName}
      fallbackHref={placeHref}
      submitLabel={t(isRewrite ? 'form.submitEdit' : 'form.submit')}
      onSubmit={form.handleSubmit(submitReview)}
      isSubmitting={isSubmitting}
      isDirty={isDirty}
      onDiscard={draft.clear}
      errorMessage={errors.root?.message}
    >
      {reviews.isViewerReviewHidden && <Banner tone="caution" message={t('hidden')} />}
      {reviews.status === 'offline' && !isRewrite && <Banner message={t('form.replacesUnknown')} />}
      <StarsField control={form.control} name="stars" label={t('form.stars')} />
      <MultilineField
        control={form.control}
        name="text"
        label={t('form.text')}
        placeholder={t('form.textPlaceholder')}
        hint={t('form.textHint', { count: MIN_TEXT_LENGTH })}
        characterLimit={MAX_TEXT_LENGTH}
      />
      <VisitDateField control={form.control} />
    </FormScreen>
  );
}
