import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';

interface StepperProps {
  /** What is being counted, for the buttons' names. */
  name: string;
  value: number;
  max: number;
  /** Going below one removes the line, and the button shows it. */
  removes?: boolean;
  onChange: (value: number) => void;
}

export function Stepper({ name, value, max, removes = false, onChange }: StepperProps) {
  const { t } = useTranslation();
  const isLast = removes && value === 1;
  return (
    <View className="flex-row items-center rounded-xl bg-tint-grey">
      <IconButton
        icon={isLast ? 'trash-outline' : 'remove'}
        ink={isLast ? 'red' : 'plain'}
        label={t(isLast ? 'sales.removeLine' : 'sales.fewer', { name })}
        disabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="title" testID="quantity" className="min-w-6 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        ink="plain"
        label={t('sales.more', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
