import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCodeMessage } from '@/api/errorMessages';
import { UnavailableScreen } from '@/community/components/UnavailableScreen';
import { MAX_TEXT_LENGTH, postFormSchema } from '@/community/validation';
import { postWrite } from '@/community/writes';
import { submitWrite } from '@/sync/actions';
import { showWriteOutcome } from '@/sync/feedback';
import { useDraft } from '@/sync/hooks/useDraft';
import { useEditedEntry } from '@/sync/hooks/useQueue';
import { Banner, FormScreen, goBack, MultilineField } from '@/ui';

/** Edits a post or a reply that is still in the write queue. */
export function EditPostScreen() {
  const { t } = useTranslation('community', { keyPrefix: 'form' });
  const { entryId } = useLocalSearchParams<{ entryId?: string }>();
  const entry = useEditedEntry(postWrite, entryId);
  const form = useForm({
    resolver: zodResolver(postFormSchema),
    defaultValues: { text: entry?.payload.text ?? '' },
  });
  const draft = useDraft(form, `post:${entryId}`);
  const { errors, isDirty, isSubmitting } = form.formState;

  if (!entry) {
    return (
      <UnavailableScreen
        title={t('editPost')}
        status="empty"
        notFoundTitle={t('alreadySentTitle')}
      />
    );
  }

  const submitPost = form.handleSubmit(async ({ text }) => {
    const options = { draft, replacedEntryId: entry.id };
    const outcome = await submitWrite(postWrite, { ...entry.payload, text }, options);
    if (showWriteOutcome(outcome, form, t('published')) && draft.isFormOpen()) goBack('/community');
  });

  return (
    <FormScreen
      title={t('editPost')}
      subtitle={entry.payload.parentName}
      fallbackHref="/community"
      submitLabel={t('publish')}
      onSubmit={submitPost}
      isSubmitting={isSubmitting}
      isDirty={isDirty}
      onDiscard={draft.clear}
      errorMessage={errors.root?.message}
    >
      {entry.failure && <Banner tone="caution" message={getCodeMessage(entry.failure.code)} />}
      <MultilineField
        control={form.control}
        name="text"
        label={t('text')}
        characterLimit={MAX_TEXT_LENGTH}
      />
    </FormScreen>
  );
}
