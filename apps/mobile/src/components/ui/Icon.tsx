import Ionicons from '@expo/vector-icons/Ionicons';
import { Text as Glyph, View } from 'react-native';
import { tones, useColors, type Ink, type Tone } from '@/theme';
import { Text } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function useInkColor(ink: Ink): string {
  const colors = useColors();
  return ink === 'white' ? '#FFFFFF' : colors[ink === 'plain' ? 'ink' : tones[ink].color];
}

/**
 * Hidden from screen readers: the control around it has the name. It draws the glyph itself, since the
 * root has loaded the font and the library's component would check that again for every icon.
 */
export function Icon({ name, size = 22, ink = 'grey' }: { name: IconName; size?: number; ink?: Ink }) {
  const style = { fontFamily: Ionicons.getFontFamily(), fontSize: size, color: useInkColor(ink) };
  return (
    <Glyph aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Glyph>
  );
}

export function IconTile({ name, tone = 'blue', round = false }: { name: IconName; tone?: Tone; round?: boolean }) {
  return (
    <View
      className={`h-11 w-11 items-center justify-center ${round ? 'rounded-full' : 'rounded-xl'} ${tones[tone].tint}`}
    >
      <Icon name={name} ink={tone} />
    </View>
  );
}

const NAME_TONES: Tone[] = ['blue', 'green', 'orange', 'purple', 'red'];

/** The same name always gets the same tone. */
export const toneFor = (name: string): Tone =>
  NAME_TONES[[...name].reduce((total, letter) => total + letter.charCodeAt(0), 0) % NAME_TONES.length] ?? 'blue';

export function Avatar({ name }: { name: string }) {
  const initials = name
    .trim()
    .split(/\s+/, 2)
    .map((word) => [...word][0]);
  return (
    <View aria-hidden className={`h-11 w-11 items-center justify-center rounded-full ${tones[toneFor(name)].tint}`}>
      <Text variant="title" ink={toneFor(name)}>
        {initials.join('').toUpperCase()}
      </Text>
    </View>
  );
}
