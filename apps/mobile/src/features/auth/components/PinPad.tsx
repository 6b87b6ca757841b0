import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton, Keypad, Text } from '@/components/ui';

interface PinPadProps {
  digits: string;
  onChange: (digits: string) => void;
  /** How many empty places show, and how many digits fit. */
  places: number;
  most?: number;
  canReveal?: boolean;
}

/** At a desk, the PIN is typed on the keyboard. */
function useTypedDigits({ digits, onChange, places, most = places }: PinPadProps): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    function onKey({ key }: KeyboardEvent) {
      if (key === 'Backspace') onChange(digits.slice(0, -1));
      else if (/^\d$/.test(key) && digits.length < most) onChange(digits + key);
    }
    addEventListener('keydown', onKey);
    return () => removeEventListener('keydown', onKey);
  }, [digits, onChange, most]);
}

export function PinPad(props: PinPadProps) {
  const { digits, onChange, places, most = places, canReveal = false } = props;
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  useTypedDigits(props);

  return (
    <View className="gap-3">
      <View className="h-11 justify-center">
        <View
          accessible
          role="status"
          aria-label={isRevealed ? [...digits].join(' ') : t('auth.digitsTyped', { typed: digits.length })}
          className="flex-row items-center justify-center gap-3"
        >
          {Array.from({ length: Math.max(places, digits.length) }, (_, index) =>
            isRevealed && digits[index] ? (
              <Text key={index} variant="heading" className="w-4 text-center">
                {digits[index]}
              </Text>
            ) : (
              <View
                key={index}
                className={`h-4 w-4 rounded-full ${digits[index] ? 'bg-ink-blue' : 'border-2 border-muted'}`}
              />
            ),
          )}
        </View>
        {canReveal && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'auth.hideDigits' : 'auth.showDigits')}
            onPress={() => setIsRevealed(!isRevealed)}
            className="absolute right-0"
          />
        )}
      </View>
      <Keypad layout="pin" onCard digits={most} value={digits} onChange={onChange} />
    </View>
  );
}
