import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native';
import type { Ink } from '@/theme';
import { Icon, useInkColor, type IconName } from './Icon';
import { CountBadge } from './Pill';
import { Text } from './Text';

const KINDS = {
  solid: { box: 'bg-primary', ink: 'white' },
  success: { box: 'bg-success', ink: 'white' },
  danger: { box: 'bg-danger', ink: 'white' },
  outline: { box: 'border border-border bg-card', ink: 'plain' },
  soft: { box: 'bg-tint-blue', ink: 'blue' },
  softDanger: { box: 'bg-tint-red', ink: 'red' },
  link: { box: '', ink: 'blue' },
} satisfies Record<string, { box: string; ink: Ink }>;

/** Anything that can be tapped: a button to assistive tools, dimmed while pressed. */
export function Tap({ className = '', disabled, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`${disabled ? 'opacity-40' : 'active:opacity-70'} ${className}`}
      {...props}
    />
  );
}

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button({ label, onPress, kind = 'solid', icon, disabled, busy, className = '' }: ButtonProps) {
  const { box, ink } = KINDS[kind];
  const color = useInkColor(ink);
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-3.5 py-1 ${box} ${className}`}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon name={icon} size={20} ink={ink} />}
      <Text variant="strong" ink={ink} className="shrink text-center">
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'kind' | 'busy'> {
  icon: IconName;
  ink?: Ink;
  count?: number;
}

export function IconButton({
  label,
  icon,
  onPress,
  ink = 'grey',
  count = 0,
  disabled,
  className = '',
}: IconButtonProps) {
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 items-center justify-center rounded-xl ${className}`}
    >
      <Icon name={icon} size={24} ink={ink} />
      {count > 0 && (
        <View className="absolute right-0 top-0.5">
          <CountBadge count={count} />
        </View>
      )}
    </Tap>
  );
}

/** The round button that floats over a list. */
export function AddButton({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>) {
  return (
    <Tap
      aria-label={label}
      onPress={() => onPress()}
      className="absolute bottom-4 right-4 h-14 w-14 items-center justify-center rounded-full bg-primary shadow-md"
    >
      <Icon name="add" size={30} ink="white" />
    </Tap>
  );
}
