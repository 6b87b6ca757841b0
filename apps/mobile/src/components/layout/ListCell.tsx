import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that reports its size only to its current handler. A measurement can arrive after
 * the list has shrunk, and FlashList throws when it is for a row that no longer exists.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
