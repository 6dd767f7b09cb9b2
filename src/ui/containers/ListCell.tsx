import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that drops a layout event delivered after it was unmounted, and sends one
 * delivered after it was recycled to its current handler. FlashList's `onLayout` throws "index out
 * of bounds" when `data` has shrunk below the index that the handler captured.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps) {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
