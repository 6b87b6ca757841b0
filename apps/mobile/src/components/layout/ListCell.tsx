import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that reports its size only to its current handler. A measurement can arrive after
 * the list has shrunk, and FlashList throws when it is for a row that no longer exists. Nor does it
 * report the zero size that a browser gives a covered screen, at which every row would seem to fit.
 */
export function ListCell({ onLayout, ...props }: ViewProps) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => event.nativeEvent.layout.width > 0 && current.current?.(event)} />;
}
