import { readScan, type Scan } from '@crm/core/barcode';
import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { useIsCovered } from '@/components/ui';

const REFOCUS_MS = 400;
const UNSEEN = { position: 'absolute', width: 1, height: 1, opacity: 0 } as const;

/** A Bluetooth or USB scanner types, and a phone gives keys only to a focused input. This one is focused whenever no other is. */
export function KeyboardScanner({ onScan }: { onScan: (scan: Scan) => void }) {
  const input = useRef<TextInput>(null);
  const isCovered = useIsCovered();
  useEffect(() => {
    if (isCovered) return input.current?.blur();
    const timer = setInterval(() => TextInput.State.currentlyFocusedInput() ?? input.current?.focus(), REFOCUS_MS);
    return () => clearInterval(timer);
  }, [isCovered]);

  return (
    <TextInput
      ref={input}
      testID="keyboard-scanner"
      aria-hidden
      caretHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      style={UNSEEN}
      onSubmitEditing={({ nativeEvent }) => {
        input.current?.clear();
        const scan = readScan(nativeEvent.text);
        if (scan) onScan(scan);
      }}
    />
  );
}
