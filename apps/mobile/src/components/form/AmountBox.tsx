import { decimalMark, readAmount, type Language, type Money } from '@crm/core/money';
import { useState } from 'react';
import { useFormat } from '@/hooks';
import { errorText } from '@/services/i18n';
import { TextBox, type TextBoxProps } from './TextBox';

/** The value that a form holds for this text, and why it is no amount, if it is not. */
export function readTyped(text: string): { amount: string; problem?: unknown } {
  try {
    return { amount: text.trim() === '' ? '' : readAmount(text) };
  } catch (problem) {
    return { amount: text, problem };
  }
}

/** Spaces group in every language here, because "1,250" would be refused as unclear once edited. */
export const asTyped = (digits: string, language: Language): string =>
  digits.replace(/\B(?=(\d{3})+(?!\d))/g, ' ').replace('.', decimalMark(language));

export const isAmount = (value: string): value is Money => /^\d{1,11}\.\d\d$/.test(value);

export interface AmountBoxProps extends Omit<TextBoxProps, 'value' | 'onChange' | 'onChangeText'> {
  /** Money when what is typed reads as an amount, "" when blank, and otherwise the text itself, which no schema accepts. */
  value: string;
  onChange: (value: string) => void;
}

/** Takes amounts as people type or paste them. What cannot be read stays in the field, with the reason. */
export function AmountBox({ value, onChange, error, ...props }: AmountBoxProps) {
  const { language } = useFormat();
  const [typed, setTyped] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const { amount, problem } = readTyped(typed);
  const shown = asTyped(value.replace(/\.00$/, ''), language);

  return (
    <TextBox
      inputMode="decimal"
      selectTextOnFocus
      value={amount === value ? typed : shown}
      error={problem && amount === value && (error || !isFocused) ? errorText(problem) : error}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readTyped(text).amount);
      }}
      {...props}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
