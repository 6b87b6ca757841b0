import type { EntryLayout } from '@crm/core/cash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, ErrorNotice, Icon, Keypad, Tap, Text } from '@/components/ui';
import { useAmountInput } from '../hooks/useAmountInput';
import type { EntryForm } from '../hooks/useEntryForm';
import { AmountLine } from './AmountLine';

/** Pinned under the thumb. Save stands beside the keys, which leaves a small phone room for the categories. */
export function AmountPad({ form: { control, save }, layout }: { form: EntryForm; layout: EntryLayout }) {
  const { t } = useTranslation();
  const input = useAmountInput(control);
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  // A saved entry empties the amount, so the second tap of a double tap finds Save switched off.
  const isBlank = input.amount === '';

  return (
    <View className="gap-1">
      <ErrorNotice error={save.error} />
      <AmountLine control={control} layout={layout} input={input} hasKeypad onSubmit={save.run} />
      {isKeyboardUp ? (
        <Button label={t('common.save')} disabled={isBlank} onPress={save.run} />
      ) : (
        <View className="flex-row gap-1.5 pt-0.5">
          <View className="flex-1">
            <Keypad onCard value={input.digits} onChange={input.setDigits} />
          </View>
          <Tap
            aria-label={t('common.save')}
            disabled={isBlank}
            onPress={() => save.run()}
            className="min-w-[88px] items-center justify-center gap-1 rounded-xl bg-primary px-1.5"
          >
            <Icon name="checkmark" size={30} ink="white" />
            <Text variant="label" ink="white">
              {t('common.save')}
            </Text>
          </Tap>
        </View>
      )}
    </View>
  );
}
