import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailsStep } from '@/place-form/components/DetailsStep';
import { DuplicateWarning } from '@/place-form/components/DuplicateWarning';
import { PositionMap } from '@/place-form/components/PositionMap';
import { PositionStep } from '@/place-form/components/PositionStep';
import { ServicesStep } from '@/place-form/components/ServicesStep';
import type { PlaceFormState } from '@/place-form/hooks/usePlaceForm';
import { type Action, Banner, FormScreen } from '@/ui';

type FormScreenProps = ComponentProps<typeof FormScreen>;

interface PlaceFormScreenProps extends Omit<FormScreenProps, 'children'> {
  state: PlaceFormState;
  /** While the duplicate warning shows, these two actions replace the form's buttons. */
  acceptDuplicate: Action;
  onOpenDuplicate: (placeId: string) => void;
}

/** The current step of the form, inside the frame that adding and editing share. */
export function PlaceFormScreen({
  state,
  header,
  acceptDuplicate,
  onOpenDuplicate,
  ...screenProps
}: PlaceFormScreenProps) {
  const { t } = useTranslation('placeForm');
  const { form, step, draft, isDraftRestored, discardDraft } = state;
  const { errors, isDirty, isSubmitting } = form.formState;
  const duplicate = step === 'position' ? state.duplicate : undefined;
  return (
    <FormScreen
      // Each step starts at the top of its own scroll view.
      key={step}
      {...screenProps}
      {...(duplicate && {
        submitLabel: t('duplicate.openExisting'),
        onSubmit: () => onOpenDuplicate(duplicate.id),
        secondaryAction: acceptDuplicate,
      })}
      isSubmitDisabled={step === 'position' && !state.check.isCovered}
      isDirty={isDirty || isDraftRestored}
      isSubmitting={isSubmitting}
      errorMessage={errors.root?.message}
      onDiscard={draft.clear}
      header={
        <>
          {header}
          {step === 'position' && <PositionMap state={state} />}
        </>
      }
    >
      {duplicate && <DuplicateWarning duplicate={duplicate} position={state.values} />}
      {isDraftRestored && step === state.initialStep && (
        <Banner
          icon="file-document-edit-outline"
          message={t('draft.restored')}
          action={{ label: t('draft.discard'), onPress: discardDraft }}
        />
      )}
      {step === 'position' && <PositionStep state={state} />}
      {step === 'details' && <DetailsStep state={state} />}
      {step === 'services' && <ServicesStep control={form.control} />}
    </FormScreen>
  );
}
