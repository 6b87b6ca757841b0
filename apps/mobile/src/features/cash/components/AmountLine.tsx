import type { EntryLayout } from '@crm/core/cash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { boxClass, OptionSheet } from '@/components/form';
import { useMethodOptions } from '@/components/records';
import { Chip, ChipRow, Icon, Tap, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { tones, useColors } from '@/theme';
import { KIND_LOOKS } from '../constants/looks';
import type { AmountInput } from '../hooks/useAmountInput';
import type { EntryForm } from '../hooks/useEntryForm';

function MethodButton({ control }: Pick<EntryForm, 'control'>) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'method' }).field;
  const options = useMethodOptions();
  const [isOpen, setIsOpen] = useState(false);
  const [title, method] = [t('common.method'), t(`common.${value}`)];
  const ink = value === 'cash' ? 'grey' : 'blue';
  return (
    <>
      <Tap
        aria-label={`${title}: ${method}`}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-1"
      >
        <Text variant="label" ink={ink}>
          {method}
        </Text>
        <Icon name="chevron-down" size={16} ink={ink} />
      </Tap>
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface AmountLineProps extends Pick<EntryForm, 'control'> {
  layout: EntryLayout;
  input: AmountInput;
  /** The keypad below does the typing, so the phone's keyboard stays away. */
  hasKeypad?: boolean;
  onSubmit?: () => void;
}

/** The amount in large figures, how it is paid, and the category's templates. */
export function AmountLine({ control, layout, input, hasKeypad = false, onSubmit }: AmountLineProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tone } = KIND_LOOKS[layout.kind];
  const size = input.text.length > 12 ? 'text-[20px]' : 'text-[28px]';

  return (
    <View className="gap-0.5">
      <View className={`flex-row items-center gap-2 ${boxClass(input.error)}`}>
        <Text aria-hidden variant="heading" ink={tone}>
          {layout.kind === 'income' ? '+' : '−'}
        </Text>
        <TextInput
          aria-label={t('common.amount')}
          aria-invalid={!!input.error}
          placeholder={t('common.amount')}
          placeholderTextColor={useColors().muted}
          inputMode={hasKeypad ? 'none' : 'decimal'}
          maxFontSizeMultiplier={1}
          value={input.text}
          onChangeText={input.type}
          onSubmitEditing={onSubmit}
          className={`h-12 min-w-0 flex-1 py-0 font-bold ${size} ${tones[tone].ink}`}
        />
        {!layout.isTransfer && <MethodButton control={control} />}
      </View>
      {!!input.error && (
        <Text variant="caption" ink="red" role="alert">
          {input.error}
        </Text>
      )}
      <ChipRow>
        {layout.templates.map((template) => (
          <Chip
            key={template}
            label={format.shortMoney(template)}
            selected={template === input.amount}
            onPress={() => input.setAmount(template)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
