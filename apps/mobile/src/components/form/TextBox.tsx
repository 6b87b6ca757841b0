import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/theme';
import { Icon, IconButton } from '../ui';
import { boxClass, Labelled, type LabelProps } from './Labelled';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

export function BareInput({ className = '', ...props }: InputProps) {
  return (
    <TextInput
      placeholderTextColor={useColors().muted}
      className={`min-w-0 font-regular text-[16px] text-ink ${className}`}
      {...props}
    />
  );
}

export interface TextBoxProps extends LabelProps, InputProps {
  /** A button beside the input. */
  trailing?: ReactNode;
}

export function TextBox({ label, hint, error, trailing, ...input }: TextBoxProps) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View className="flex-row items-center gap-2">
        <BareInput
          aria-label={label}
          aria-invalid={!!error}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`flex-1 ${boxClass(error)} ${input.multiline ? 'h-24 py-3' : ''}`}
          {...input}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

export function SearchBox({
  className = '',
  ...input
}: InputProps & { value: string; onChangeText: (text: string) => void }) {
  const { t } = useTranslation();
  return (
    <View className={`justify-center ${className}`}>
      <BareInput
        aria-label={t('common.search')}
        placeholder={t('common.search')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        className={`${boxClass()} pl-10 pr-10`}
        {...input}
      />
      <View pointerEvents="none" className="absolute left-3">
        <Icon name="search" size={20} />
      </View>
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          onPress={() => input.onChangeText('')}
          className="absolute right-0"
        />
      )}
    </View>
  );
}
