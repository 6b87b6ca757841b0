import { View } from 'react-native';
import { Icon, Tap, Text } from '../ui';

export interface SwitchProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

function Caption({ label, hint }: Pick<SwitchProps, 'label' | 'hint'>) {
  return (
    <View className="flex-1">
      <Text>{label}</Text>
      {!!hint && <Text variant="caption">{hint}</Text>}
    </View>
  );
}

/** The whole line is the control, which a bare native switch is too small to be. */
export function Toggle({ value, onChange, disabled, ...caption }: SwitchProps) {
  return (
    <Tap
      role="switch"
      aria-label={caption.label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Caption {...caption} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? 'items-end bg-primary' : 'items-start bg-muted/60'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Tap>
  );
}

export function Check({ value, onChange, disabled, ...caption }: SwitchProps) {
  return (
    <Tap
      role="checkbox"
      aria-label={caption.label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={26} ink={value ? 'blue' : 'grey'} />
      <Caption {...caption} />
    </Tap>
  );
}
