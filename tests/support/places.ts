import { act } from '@testing-library/react-native';

import { syncPlaceIndex } from '@/places/index/actions';

/** Downloads the fixtures into the place index. Call it after rendering. */
export function storePlaceIndex(): Promise<void> {
  return act(syncPlaceIndex);
}
