import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { z } from 'zod';

import { backgroundApi } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { isServerId } from '@/places/queries';
import { createPersistedState } from '@/storage/persistedState';

/** Tells apart guests who share a marina's IP address. The server keeps only a daily hash of it. */
const installationState = createPersistedState({
  key: 'installation',
  version: 1,
  schema: z.object({ id: z.string().nullable() }),
  initialState: { id: null },
});

function sendView(placeId: string): Promise<unknown> {
  installationState.id ??= randomUUID();
  return backgroundApi.POST('/places/{place_id}/views', {
    params: { path: { place_id: placeId } },
    body: { installationId: installationState.id },
  });
}

/** Reports a view while online. Views are not queued, since that would store a browsing history. */
export function useCountPlaceView(placeId: string | undefined): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline && placeId && isServerId(placeId)) sendView(placeId).catch(() => undefined);
  }, [placeId, isOnline]);
}
