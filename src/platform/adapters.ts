import type { Adapters } from '@/platform/types';

let currentAdapters: Adapters | undefined;

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  if (!currentAdapters) {
    throw new Error('getAdapters() was called before App mounted. Do not call it at import time.');
  }
  return currentAdapters;
}
