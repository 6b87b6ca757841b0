import type { Money } from '@crm/core/money';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { asTyped, readTyped } from '@/components/form';
import { useFormat } from '@/hooks';
import { errorText } from '@/services/i18n';
import type { EntryForm } from './useEntryForm';

/** One amount, set by the keypad, a template, a hardware keyboard or a paste. */
export function useAmountInput(control: EntryForm['control']) {
  const { language } = useFormat();
  const { field, fieldState } = useController({ control, name: 'amount' });
  const [typed, setTyped] = useState('');
  const { amount, problem } = readTyped(typed);
  const isTyped = amount === field.value;

  function type(text: string) {
    setTyped(text);
    field.onChange(readTyped(text).amount);
  }

  return {
    amount: field.value,
    text: isTyped ? typed : asTyped(field.value.replace(/\.00$/, ''), language),
    error: fieldState.error && (isTyped && problem ? errorText(problem) : fieldState.error.message),
    type,
    /** After a template, the next key starts a new amount instead of adding a digit to it. */
    digits: isTyped ? typed.replace(/\s/g, '').replace(',', '.') : '',
    setDigits: (digits: string) => type(asTyped(digits, language)),
    setAmount(template: Money) {
      setTyped('');
      field.onChange(template);
    },
  };
}

export type AmountInput = ReturnType<typeof useAmountInput>;
