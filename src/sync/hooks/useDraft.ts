import { useEffect, useMemo, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { createPersistedState } from '@/storage/persistedState';
import { useOwnerId } from '@/sync/hooks/useQueue';

export type Draft = { clear(): void; save(): void; isFormOpen(): boolean };

const draftState = createPersistedState({
  key: 'drafts',
  version: 1,
  schema: z.object({ jsonByKey: z.record(z.string(), z.string()) }),
  initialState: { jsonByKey: {} },
});

/** Restores the member's draft of `formKey` into `form`, and saves every later change. */
export function useDraft<Values extends FieldValues, Context, Output>(
  form: UseFormReturn<Values, Context, Output>,
  formKey: string,
): Draft {
  const key = `${useOwnerId()}:${formKey}`;
  const isFormOpen = useRef(false);
  const { getValues, reset, watch } = form;

  const draft = useMemo<Draft>(
    () => ({
      clear: () => void delete draftState.jsonByKey[key],
      save: () => void (draftState.jsonByKey[key] = JSON.stringify(getValues())),
      isFormOpen: () => isFormOpen.current,
    }),
    [key, getValues],
  );

  useEffect(() => {
    const json = draftState.jsonByKey[key];
    if (json) reset({ ...getValues(), ...JSON.parse(json) }, { keepDefaultValues: true });
    // A reset has no field name, and must not save the emptied form as a draft.
    const subscription = watch((_, { name }) => name && draft.save());
    isFormOpen.current = true;
    return () => {
      isFormOpen.current = false;
      subscription.unsubscribe();
    };
  }, [key, draft, getValues, reset, watch]);

  return draft;
}

export function deleteDrafts(ownerId: string): void {
  for (const key of Object.keys(draftState.jsonByKey)) {
    if (key.startsWith(`${ownerId}:`)) delete draftState.jsonByKey[key];
  }
}
