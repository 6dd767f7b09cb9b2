import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { MemberGate } from '@/auth/components/MemberGate';
import { getContentStatus } from '@/api/queryView';
import { categoriesQuery } from '@/community/queries';
import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH, threadFormSchema } from '@/community/validation';
import { threadWrite } from '@/community/writes';
import { submitWrite } from '@/sync/actions';
import { showWriteOutcome } from '@/sync/feedback';
import { useDraft } from '@/sync/hooks/useDraft';
import { useEditedEntry } from '@/sync/hooks/useQueue';
import { ContentState, FormScreen, goBack, MultilineField, PickerField, TextField } from '@/ui';

function ThreadForm() {
  const { t } = useTranslation('community');
  const params = useLocalSearchParams<{ category?: string; entryId?: string }>();
  const entry = useEditedEntry(threadWrite, params.entryId);
  const categories = useQuery(categoriesQuery);
  const form = useForm({
    resolver: zodResolver(threadFormSchema),
    defaultValues: entry?.payload ?? { category: params.category ?? null, title: '', text: '' },
  });
  const draft = useDraft(form, `thread:${entry?.id ?? 'new'}`);
  const { control, formState } = form;

  async function submitThread(values: z.output<typeof threadFormSchema>) {
    const outcome = await submitWrite(threadWrite, values, { draft, replacedEntryId: entry?.id });
    if (!showWriteOutcome(outcome, form, t('form.published')) || !draft.isFormOpen()) return;
    if (entry) goBack('/community');
    else if (outcome.status === 'sent') router.replace(`/threads/${outcome.result.id}`);
    else if (outcome.status === 'queued') router.replace(`/threads/${outcome.entryId}`);
  }

  return (
    <FormScreen
      title={t(entry ? 'form.editThread' : 'forum.newThread')}
      fallbackHref="/community"
      submitLabel={t('form.publish')}
      onSubmit={form.handleSubmit(submitThread)}
      isSubmitting={formState.isSubmitting}
      isSubmitDisabled={!categories.data}
      isDirty={formState.isDirty}
      onDiscard={draft.clear}
      errorMessage={formState.errors.root?.message}
    >
      <ContentState
        status={getContentStatus(categories, false)}
        offlineMessage={t('form.categoriesOffline')}
        onRetry={categories.refetch}
        isCompact
      >
        <PickerField
          control={control}
          name="category"
          label={t('form.category')}
          placeholder={t('form.categoryPlaceholder')}
          options={categories.data?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
        />
      </ContentState>
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        hint={t('form.titleHint')}
        characterLimit={MAX_TITLE_LENGTH}
      />
      <MultilineField
        control={control}
        name="text"
        label={t('form.text')}
        characterLimit={MAX_TEXT_LENGTH}
      />
    </FormScreen>
  );
}

export function NewThreadScreen() {
  const { t } = useTranslation('community');
  return (
    <MemberGate title={t('forum.newThread')}>
      <ThreadForm />
    </MemberGate>
  );
}
