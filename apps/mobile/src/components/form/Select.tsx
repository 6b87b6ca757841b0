import { MATCH, matcherFor, searchKey } from '@crm/core/search';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Sheet, Tap, Text, type ChoiceProps } from '../ui';
import { boxClass, Labelled, type LabelProps } from './Labelled';
import { SearchBox } from './TextBox';

const SEARCH_FROM = 9;
const MOST_SHOWN = 60;

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { title: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const match = matcherFor(query);
  const found = options.filter((option) => query === '' || match(searchKey(option.label)) !== MATCH.none);

  return (
    <Sheet title={title} onClose={onClose}>
      {options.length >= SEARCH_FROM && <SearchBox value={query} onChangeText={setQuery} />}
      <View role="radiogroup" aria-label={title}>
        {found.slice(0, MOST_SHOWN).map((option) => (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
            className="min-h-12 flex-row items-center gap-3 border-b border-divider py-2"
          >
            {option.icon && <Icon name={option.icon} />}
            <Text className="flex-1">{option.label}</Text>
            {option.value === value && <Icon name="checkmark" ink="blue" />}
          </Tap>
        ))}
      </View>
      {found.length === 0 && <Text ink="grey">{t('common.nothingFound')}</Text>}
      {found.length > MOST_SHOWN && (
        <Text variant="caption">{t('common.searchForMore', { more: found.length - MOST_SHOWN })}</Text>
      )}
    </Sheet>
  );
}

interface SelectBoxProps extends LabelProps {
  chosen: string | undefined;
  onPress: () => void;
  /** The sheet that it opens. */
  children: ReactNode;
}

export function SelectBox({ chosen, onPress, children, ...labels }: SelectBoxProps) {
  const { t } = useTranslation();
  return (
    <Labelled {...labels}>
      <Tap
        aria-label={chosen ? `${labels.label}: ${chosen}` : labels.label}
        onPress={onPress}
        className={`flex-row items-center gap-2 ${boxClass(labels.error)}`}
      >
        <Text ink={chosen ? 'plain' : 'grey'} numberOfLines={1} className="flex-1">
          {chosen ?? t('common.choose')}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Tap>
      {children}
    </Labelled>
  );
}

export function Select<Value>({ options, value, onChange, ...labels }: ChoiceProps<Value> & LabelProps) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label;
  return (
    <SelectBox {...labels} chosen={chosen} onPress={() => setIsOpen(true)}>
      {isOpen && (
        <OptionSheet
          title={labels.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </SelectBox>
  );
}
