import { View } from 'react-native';
import { tones, type Tone } from '@/theme';
import { Text } from './Text';

export function Pill({ label, tone = 'grey' }: { label: string; tone?: Tone }) {
  return (
    <View className={`max-w-full rounded-full px-2.5 py-1 ${tones[tone].tint}`}>
      <Text variant="tiny" ink={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <View className="h-5 min-w-5 items-center justify-center rounded-full bg-danger px-1">
      <Text variant="tiny" ink="white">
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
