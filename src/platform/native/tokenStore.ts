import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/platform/types';

// SecureStore keys allow only letters, digits, ".", "-" and "_".
const TOKEN_KEY = 'session-token';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
