import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailsStep } from '@/place-form/components/DetailsStep';
import { PositionMap } from '@/place-form/components/PositionMap';
import { PositionStep } from '@/place-form/components/PositionStep';
import { ServicesStep } from '@/place-form/components/ServicesStep';
import type { PlaceFormState } from '@/place-form/hooks/usePlaceForm';
import { Banner, FormScreen } from '@/ui';

type FormScreenProps = ComponentProps<typeof FormScreen>;

interface PlaceFormScreenProps extends Omit<FormScreenProps, 'children'> {
  state: PlaceFormState;
  duplicateWarning: ReactNode;
}

/** The current step of the form, inside the frame that adding and editing share. */
export function PlaceFormScreen({
  state,
  header,
  duplicateWarning,
  ...screenProps
}: PlaceFormScreenProps) {
  const { t } = useTranslation('placeForm');
  const { form, step, draft, isDraftRestored, discardDraft } = state;
  const { errors, isDirty, isSubmitting } = form.formState;
  return (
    <FormScreen
      // Each step starts at the top of its own scroll view.
      key={step}
      {...screenProps}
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
      {step === 'position' && duplicateWarning}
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
