import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Icon } from './Icon';
import { Text } from './Text';

const SHOWN_MS = 2500;

const useToast = create<{ shown?: { text: string } }>(() => ({}));

/** Confirms that something was done. Errors belong beside their cause, where they stay. */
export const toast = (text: string): void => useToast.setState({ shown: { text } });

/** Over the top bar and deaf to taps, so that it never stands between a cashier and the next action. */
export function ToastHost() {
  const { shown } = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(() => useToast.setState({ shown: undefined }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <View pointerEvents="none" className="absolute inset-x-3 items-center" style={{ top: top + 6 }}>
      <View
        role="status"
        aria-live="polite"
        className="min-h-11 max-w-full flex-row items-center gap-2 rounded-xl bg-success px-4 py-2"
      >
        <Icon name="checkmark-circle" ink="white" />
        <Text variant="strong" ink="white" className="shrink">
          {shown.text}
        </Text>
      </View>
    </View>
  );
}
