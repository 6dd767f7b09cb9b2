import { useSnapshot } from 'valtio';
import { z } from 'zod';

import { createPersistedState } from '@/storage/persistedState';

const noticeState = createPersistedState({
  key: 'notice',
  version: 1,
  schema: z.object({ isAccepted: z.boolean() }),
  initialState: { isAccepted: false },
});

export function acceptNotice(): void {
  noticeState.isAccepted = true;
}

export function useIsNoticeAccepted(): boolean {
  return useSnapshot(noticeState).isAccepted;
}
