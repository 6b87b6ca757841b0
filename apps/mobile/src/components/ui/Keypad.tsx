import { decimalMark } from '@crm/core/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks';
import { Tap } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const BACKSPACE = 'backspace';

const LAYOUTS = {
  pin: ['1 2 3', '4 5 6', '7 8 9', ` 0 ${BACKSPACE}`],
  whole: ['1 2 3', '4 5 6', '7 8 9', `000 0 ${BACKSPACE}`],
  decimal: ['1 2 3', '4 5 6', '7 8 9', `. 0 000 ${BACKSPACE}`],
};

interface KeypadProps {
  /** Plain digits with an optional point, such as "12500.5". */
  value: string;
  onChange: (value: string) => void;
  layout?: keyof typeof LAYOUTS;
  decimals?: number;
  /** Digits before the point. */
  digits?: number;
  /** Keys that sit on a white card or sheet are grey. */
  onCard?: boolean;
}

function typedAfter(key: string, { value, layout, decimals = 2, digits = 11 }: KeypadProps): string {
  if (key === BACKSPACE) return value.slice(0, -1);
  const next = layout === 'pin' ? value + key : (value + key).replace(/^0+(?=\d)/, '').replace(/^\./, '0.');
  return new RegExp(`^\\d{0,${digits}}(\\.\\d{0,${decimals}})?$`).test(next) ? next : value;
}

/** Holding backspace clears it all. */
export function Keypad(props: KeypadProps) {
  const { layout = 'decimal', onChange, onCard } = props;
  const { t } = useTranslation();
  const { language } = useFormat();
  const names: Record<string, string> = { [BACKSPACE]: t('common.backspace'), '.': t('common.decimalPoint') };

  return (
    <View className="gap-1.5">
      {LAYOUTS[layout].map((row) => (
        <View key={row} className="flex-row gap-1.5">
          {row.split(' ').map((key) =>
            key === '' ? (
              <View key={key} className="flex-1" />
            ) : (
              <Tap
                key={key}
                aria-label={names[key] ?? key}
                onPress={() => onChange(typedAfter(key, props))}
                onLongPress={key === BACKSPACE ? () => onChange('') : undefined}
                className={`flex-1 items-center justify-center rounded-xl ${layout === 'pin' ? 'h-14' : 'h-12'} ${onCard ? 'bg-tint-grey' : 'bg-card'}`}
              >
                {key === BACKSPACE ? (
                  <Icon name="backspace-outline" size={26} ink="plain" />
                ) : (
                  <Text variant="heading">{key === '.' ? decimalMark(language) : key}</Text>
                )}
              </Tap>
            ),
          )}
        </View>
      ))}
    </View>
  );
}
