import { setStringAsync } from 'expo-clipboard';

import { getAdapters } from '@/platform/adapters';

/** Opens the dialer, or copies `phoneNumber` on a device that cannot call. */
export async function callOrCopyNumber(phoneNumber: string): Promise<'dialed' | 'copied'> {
  try {
    await getAdapters().openDialer(phoneNumber);
    return 'dialed';
  } catch {
    await setStringAsync(phoneNumber);
    return 'copied';
  }
}
