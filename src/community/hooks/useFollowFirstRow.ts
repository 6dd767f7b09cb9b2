import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { sizes } from '@/ui';

/**
 * Keeps a list that is at its top there when `firstRowId` changes, since FlashList offsets the
 * scroll position by the height of a prepended row. Returns the list's `onScroll` handler.
 */
export function useFollowFirstRow<Row>(
  listRef: RefObject<FlashListRef<Row> | null>,
  firstRowId: string | undefined,
) {
  const isAtTop = useRef(true);

  useEffect(() => {
    if (!isAtTop.current) return undefined;
    const frame = requestAnimationFrame(() => listRef.current?.scrollToTop({ animated: true }));
    return () => cancelAnimationFrame(frame);
  }, [listRef, firstRowId]);

  return ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    isAtTop.current = nativeEvent.contentOffset.y <= sizes.touchTarget;
  };
}
