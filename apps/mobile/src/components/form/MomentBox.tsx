import { calendar, toDay } from '@crm/core/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '@/hooks';
import { useScheme } from '@/theme';
import { Icon, Tap, Text } from '../ui';
import { boxClass, Labelled } from './Labelled';
import type { MomentBoxProps } from './moments';

export function MomentBox({ mode = 'date', value, onChange, ...labels }: MomentBoxProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const scheme = useScheme();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  // The picker works in UTC, so that the phone's own zone cannot shift the day.
  const moment = new Date(
    isDate ? `${value || format.today()}T12:00:00Z` : `${format.today()}T${value || '12:00'}:00Z`,
  );

  function pick(picked: Date) {
    // Android's dialog has closed itself; the iOS time wheel reports every turn.
    setIsOpen(Platform.OS === 'ios' && !isDate);
    onChange(isDate ? toDay(calendar(picked.toISOString())) : picked.toISOString().slice(11, 16));
  }

  return (
    <Labelled {...labels}>
      <Tap
        aria-label={labels.label}
        aria-valuetext={value}
        onPress={() => setIsOpen(!isOpen)}
        className={`flex-row items-center justify-between ${boxClass(labels.error)}`}
      >
        <Text ink={value ? 'plain' : 'grey'}>
          {(isDate && value ? format.day(value) : value) || t('common.choose')}
        </Text>
        <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={20} />
      </Tap>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={moment}
          timeZoneName="UTC"
          locale={format.language}
          themeVariant={scheme}
          is24Hour
          display={Platform.select({ ios: isDate ? 'inline' : 'spinner', default: 'default' })}
          onValueChange={(_, picked) => pick(picked)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </Labelled>
  );
}
