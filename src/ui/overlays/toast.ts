import { AccessibilityInfo } from 'react-native';
import { proxy, ref } from 'valtio';

import type { Action } from '@/ui/types';

interface ToastOptions {
  tone?: 'success' | 'error';
  action?: Action;
}

export interface Toast extends ToastOptions {
  id: number;
  message: string;
}

export const toastState = proxy<{ toast: Toast | null }>({ toast: null });

let nextToastId = 0;

/** Shows `message` briefly above the tab bar, replacing any visible toast. */
export function showToast(message: string, options: ToastOptions = {}): void {
  toastState.toast = ref({ id: nextToastId++, message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  toastState.toast = null;
}
