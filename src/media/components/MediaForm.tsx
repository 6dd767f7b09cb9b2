import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { connectivityState } from '@/api/connectivity';
import { PhotoField } from '@/media/components/PhotoField';
import {
  MAX_CAPTION_LENGTH,
  mediaFormSchema,
  type MediaValues,
  mediaValuesSchema,
} from '@/media/mediaForm';
import { type MediaKind, WARNING_CATEGORIES } from '@/media/types';
import { photoMediaWrite, removeUnqueuedPhoto, textMediaWrite } from '@/media/writes';
import { enqueueWrite, submitWrite } from '@/sync/actions';
import { showWriteOutcome } from '@/sync/feedback';
import { useDraft } from '@/sync/hooks/useDraft';
import { useEditedEntry } from '@/sync/hooks/useQueue';
import { FormScreen, goBack, MultilineField, PickerField, playSuccessHaptic } from '@/ui';

interface MediaFormProps {
  kind: MediaKind;
  placeId: string;
  placeName: string | undefined;
  /** The queue entry to edit. */
  entryId?: string;
}

export function MediaForm({ kind, placeId, placeName: loadedPlaceName, entryId }: MediaFormProps) {
  const { t } = useTranslation('media');
  const textEntry = useEditedEntry(textMediaWrite, entryId);
  const photoEntry = useEditedEntry(photoMediaWrite, entryId);
  const entry = textEntry ?? photoEntry;
  const form = useForm<MediaValues>({
    resolver: zodResolver(mediaFormSchema),
    defaultValues: entry
      ? mediaValuesSchema.parse(entry.payload)
      : { kind, caption: '', warningCategory: null, photoPath: null },
  });
  const draft = useDraft(form, `${kind}:${entry?.id ?? placeId}`);
  const { isDirty, isSubmitting, errors } = form.formState;
  const placeName = loadedPlaceName ?? entry?.payload.placeName ?? '';
  const placeHref = `/places/${placeId}`;

  /** Returns whether the form can close. */
  async function saveMedia(values: MediaValues): Promise<boolean> {
    const payload = { placeId, placeName, ...values };
    const options = { draft, replacedEntryId: entry?.id };
    const write = values.photoPath ? photoMediaWrite : textMediaWrite;
    if (!write.isUpload || !connectivityState.isOnline) {
      const outcome = await submitWrite(write, payload, options);
      return showWriteOutcome(outcome, form, t(`form.${kind}.posted`));
    }
    // An upload can take minutes, so the form closes and the place shows the progress.
    try {
      await enqueueWrite(write, payload, options);
    } catch (error) {
      return showWriteOutcome({ status: 'unsaved', error }, form);
    }
    playSuccessHaptic();
    return true;
  }

  async function submitMedia(values: MediaValues) {
    if (!(await saveMedia(values))) return;
    void removeUnqueuedPhoto(entry?.payload.photoPath ?? null);
    if (draft.isFormOpen()) goBack(placeHref);
  }

  function discardDraft() {
    void removeUnqueuedPhoto(form.getValues('photoPath'));
    draft.clear();
  }

  return (
    <FormScreen
      title={t(`form.${kind}.title`)}
      subtitle={placeName}
      fallbackHref={placeHref}
      submitLabel={t(`form.${kind}.submit`)}
      onSubmit={form.handleSubmit(submitMedia)}
      isSubmitting={isSubmitting}
      isDirty={isDirty}
      onDiscard={discardDraft}
      errorMessage={errors.root?.message}
    >
      {kind === 'photo' && <PhotoField control={form.control} isOptional={false} />}
      {kind === 'warning' && (
        <PickerField
          control={form.control}
          name="warningCategory"
          label={t('form.category')}
          hint={t('form.categoryHint')}
          placeholder={t('form.categoryPlaceholder')}
          options={WARNING_CATEGORIES.map((value) => ({ value, label: t(`categories.${value}`) }))}
        />
      )}
      <MultilineField
        control={form.control}
        name="caption"
        label={t(`form.${kind}.caption`)}
        placeholder={t(`form.${kind}.placeholder`)}
        isOptional={kind === 'photo'}
        characterLimit={MAX_CAPTION_LENGTH}
      />
      {kind !== 'photo' && <PhotoField control={form.control} isOptional />}
    </FormScreen>
  );
}
