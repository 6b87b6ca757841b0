import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { ChipChoice, Segments, type Option } from '../ui';
import { AmountBox, type AmountBoxProps } from './AmountBox';
import { Labelled, type LabelProps } from './Labelled';
import { MomentBox } from './MomentBox';
import type { MomentBoxProps } from './moments';
import { Select } from './Select';
import { Check, Toggle, type SwitchProps } from './Switches';
import { TextBox, type TextBoxProps } from './TextBox';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Bound<Values extends FieldValues, Output, Props> = Binding<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

/** With `nullable`, a blank field holds null. */
type Blankable = { nullable?: boolean };

function useBinding<Value, Values extends FieldValues, Output>(binding: Binding<Values, Output>, blank: Value) {
  const { field, fieldState } = useController(binding);
  return {
    value: (field.value as Value | null | undefined) ?? blank,
    onChange: field.onChange,
    error: fieldState.error?.message,
    ref: field.ref,
  };
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  ...props
}: Bound<Values, Output, TextBoxProps & Blankable>) {
  const { onChange, ...bound } = useBinding({ control, name }, '');
  return <TextBox {...bound} onChangeText={(text) => onChange(nullable && text === '' ? null : text)} {...props} />;
}

export function AmountField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  ...props
}: Bound<Values, Output, AmountBoxProps & Blankable>) {
  const { onChange, ...bound } = useBinding({ control, name }, '');
  return <AmountBox {...bound} onChange={(value) => onChange(nullable && value === '' ? null : value)} {...props} />;
}

/** Holds a number, null while blank, or NaN while the text is not one. Not for money. */
export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, TextBoxProps>) {
  const { value, onChange, ...bound } = useBinding<number | null, Values, Output>({ control, name }, null);
  const [typed, setTyped] = useState('');
  const read = (text: string) =>
    text.trim() === ''
      ? null
      : /^[1-9]\d{0,2},\d{3}$/.test(text)
        ? NaN
        : Number(text.replace(/\s/g, '').replace(',', '.'));
  return (
    <TextBox
      {...bound}
      inputMode="decimal"
      value={Object.is(read(typed), value) ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      {...props}
    />
  );
}

export function MomentField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, MomentBoxProps>) {
  const { ref, ...bound } = useBinding({ control, name }, '');
  return <MomentBox {...bound} {...props} />;
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, SwitchProps>) {
  const { value, onChange } = useBinding({ control, name }, false);
  return <Toggle value={value} onChange={onChange} {...props} />;
}

interface ChoiceFieldProps extends LabelProps {
  options: readonly Option<unknown>[];
  look?: 'segments' | 'chips' | 'select';
}

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  look = 'segments',
  ...labels
}: Bound<Values, Output, ChoiceFieldProps>) {
  const { value, onChange, error } = useBinding<unknown, Values, Output>({ control, name }, null);
  const choice = { options, value, onChange };
  if (look === 'select') return <Select {...labels} {...choice} error={error} />;
  return (
    <Labelled {...labels} error={error}>
      {look === 'chips' ? <ChipChoice wrap {...choice} /> : <Segments {...choice} />}
    </Labelled>
  );
}

/** Holds the values that are ticked. */
export function ChecksField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...labels
}: Bound<Values, Output, LabelProps & { options: readonly Option<string>[] }>) {
  const { value: ticked, onChange, error } = useBinding<string[], Values, Output>({ control, name }, []);
  return (
    <Labelled {...labels} error={error}>
      {options.map(({ value, label }) => (
        <Check
          key={value}
          label={label}
          value={ticked.includes(value)}
          onChange={(isOn) => onChange(isOn ? [...ticked, value] : ticked.filter((other) => other !== value))}
        />
      ))}
    </Labelled>
  );
}
