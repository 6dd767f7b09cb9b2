import { setSession } from '@/api/session';

import { type Account, createSession } from '../../dev/memory-server/accounts';

export function signInAs(user: Account): Promise<void> {
  return setSession(createSession(user));
}
