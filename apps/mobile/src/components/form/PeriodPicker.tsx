import { period as periodSchema } from '@crm/core/contract';
import { addDays, calendar, toDay, type Day } from '@crm/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks';
import { Chip, ChipRow, Icon, IconButton, Tap, Text } from '../ui';
import { MomentField } from './fields';
import { FormSheet } from './FormSheet';
import { useSchemaForm } from './useSchemaForm';

export interface Period {
  from: Day;
  to: Day;
}

export const monthOf = (day: Day): Period => ({
  from: toDay(calendar(day).startOf('month')),
  to: toDay(calendar(day).endOf('month')),
});
export const daysUpTo = (to: Day, days: number): Period => ({ from: addDays(to, 1 - days), to });

const isMonth = ({ from, to }: Period) => monthOf(from).from === from && monthOf(from).to === to;

/** A month moves by a month, and any other period by its own length. */
function moved(period: Period, direction: 1 | -1): Period {
  if (isMonth(period)) return monthOf(toDay(calendar(period.from).add(direction, 'month')));
  const days = direction * (calendar(period.to).diff(calendar(period.from), 'day') + 1);
  return { from: addDays(period.from, days), to: addDays(period.to, days) };
}

interface PeriodPickerProps {
  value: Period;
  onChange: (period: Period) => void;
}

function PeriodSheet({ value, onChange, onClose }: PeriodPickerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const today = useFormat().today();
  function choose(period: Period) {
    onChange(period);
    onClose();
  }
  const form = useSchemaForm(periodSchema, value, choose);
  return (
    <FormSheet title={t('common.period')} form={form} saveLabel={t('common.done')} onClose={onClose}>
      <ChipRow wrap>
        <Chip label={t('common.day')} onPress={() => choose(daysUpTo(today, 1))} />
        <Chip label={t('common.week')} onPress={() => choose(daysUpTo(today, 7))} />
        <Chip label={t('common.month')} onPress={() => choose(monthOf(today))} />
      </ChipRow>
      <MomentField control={form.control} name="from" label={t('common.from')} />
      <MomentField control={form.control} name="to" label={t('common.to')} />
    </FormSheet>
  );
}

export function PeriodPicker({ value, onChange }: PeriodPickerProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const label = isMonth(value)
    ? format.month(value.from)
    : [...new Set([value.from, value.to])].map(format.day).join(' – ');
  return (
    <View className="flex-row items-center rounded-2xl bg-card px-1">
      <IconButton icon="chevron-back" label={t('common.earlier')} onPress={() => onChange(moved(value, -1))} />
      <Tap
        aria-label={`${t('common.period')}: ${label}`}
        onPress={() => setIsOpen(true)}
        className="min-h-12 flex-1 flex-row items-center justify-center gap-2"
      >
        <Icon name="calendar-outline" size={18} ink="blue" />
        <Text variant="strong" className="shrink">
          {label}
        </Text>
      </Tap>
      <IconButton icon="chevron-forward" label={t('common.later')} onPress={() => onChange(moved(value, 1))} />
      {isOpen && <PeriodSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </View>
  );
}
