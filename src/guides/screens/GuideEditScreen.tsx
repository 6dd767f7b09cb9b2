import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/api/errors';
import { useSessionUser } from '@/api/session';
import { GuideLoader } from '@/guides/components/GuideLoader';
import { publishSection } from '@/guides/editor/publishSection';
import { RescueNumberFields } from '@/guides/editor/RescueNumberFields';
import {
  createFormValues,
  MAX_BODY_LENGTH,
  MAX_SECTION_SOURCES,
  sectionFormSchema,
  type SectionFormValues,
} from '@/guides/editor/sectionForm';
import { SourceFields } from '@/guides/editor/SourceFields';
import type { Guide, GuideSection } from '@/guides/types';
import { joinDetails } from '@/i18n/format';
import { useDraft } from '@/sync/hooks/useDraft';
import {
  Banner,
  EmptyState,
  FormScreen,
  goBack,
  MultilineField,
  playSuccessHaptic,
  showToast,
  StackScreen,
  Text,
} from '@/ui';

function SectionEditor({ guide, section }: { guide: Guide; section: GuideSection }) {
  const { t } = useTranslation('guides', { keyPrefix: 'editor' });
  const [hasConflict, setHasConflict] = useState(false);
  const form = useForm({
    resolver: zodResolver(sectionFormSchema),
    defaultValues: createFormValues(guide, section),
  });
  const draft = useDraft(form, `guide:${guide.countryCode}:${section.key}`);
  const { control, formState } = form;
  const guideHref = `/guides/${guide.countryCode}`;
  const isEmergency = section.key === 'emergency';
  const numbers = isEmergency ? guide.rescueNumbers : [];

  async function submitSection(values: SectionFormValues) {
    try {
      const result = await publishSection(guide, values);
      if (result.status === 'conflict') {
        form.setValue('version', result.latestVersion);
        form.setError('root', { message: t('conflictError') });
        setHasConflict(true);
        return;
      }
      draft.clear();
      playSuccessHaptic();
      showToast(t('published'), { tone: 'success' });
      if (draft.isFormOpen()) goBack(guideHref);
    } catch (error) {
      const message = t(error instanceof NetworkError ? 'offlineError' : 'saveError');
      form.setError('root', { message });
    }
  }

  return (
    <FormScreen
      title={section.title}
      subtitle={guide.name}
      fallbackHref={guideHref}
      submitLabel={t('publish')}
      onSubmit={form.handleSubmit(submitSection)}
      isSubmitting={formState.isSubmitting}
      isDirty={formState.isDirty}
      onDiscard={draft.clear}
      errorMessage={formState.errors.root?.message}
    >
      {hasConflict && (
        <Banner tone="caution" title={t('conflictTitle')} message={t('conflictMessage')}>
          <Text variant="detail" selectable>
            {[
              section.body,
              ...numbers.map(({ service, phone }) => joinDetails([service, phone])),
            ].join('\n')}
          </Text>
        </Banner>
      )}
      <MultilineField
        control={control}
        name="body"
        label={t('body')}
        hint={t(isEmergency ? 'emergencyBodyHint' : 'bodyHint')}
        characterLimit={MAX_BODY_LENGTH}
      />
      <Text role="heading" variant="heading">
        {t('sources')}
      </Text>
      <SourceFields control={control} name="sources" maxCount={MAX_SECTION_SOURCES} />
      {isEmergency && <RescueNumberFields control={control} />}
    </FormScreen>
  );
}

export function GuideEditScreen() {
  const { t } = useTranslation('guides');
  const params = useLocalSearchParams<{ countryCode: string; section?: string }>();
  const guideHref = `/guides/${params.countryCode}`;

  if (!useSessionUser()?.isModerator) {
    return (
      <StackScreen title={t('guide.subtitle')} fallbackHref={guideHref}>
        <EmptyState
          icon="shield-account-outline"
          title={t('editor.forbiddenTitle')}
          message={t('editor.forbiddenMessage')}
          action={{
            label: t('editor.forbiddenAction'),
            onPress: () => router.replace('/forum/formalities'),
          }}
        />
      </StackScreen>
    );
  }

  return (
    <GuideLoader countryCode={params.countryCode}>
      {(guide) => {
        const section = guide.sections.find(({ key }) => key === params.section);
        return section ? (
          <SectionEditor guide={guide} section={section} />
        ) : (
          <Redirect href={guideHref} />
        );
      }}
    </GuideLoader>
  );
}
