import { branchesApi } from '@crm/core/branches';
import type { ShiftFilter } from '@crm/core/shifts';
import { staffApi } from '@crm/core/staff';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { daysUpTo, OptionSheet, PeriodPicker } from '@/components/form';
import { Chip, ChipRow, type IconName, type Option } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useApi } from '@/services/queries';

const WHOLE_LIST = { query: { limit: 1000 } };

const optionsOf = (all: string, named: { id: string; name: string }[] = []): Option<string | undefined>[] => [
  { value: undefined, label: all },
  ...named.map(({ id, name }) => ({ value: id, label: name })),
];

export function useBranchOptions() {
  const { t } = useTranslation();
  return optionsOf(t('common.allBranches'), useApi(branchesApi.list, WHOLE_LIST).data?.items);
}

interface PickerChipProps {
  title: string;
  icon: IconName;
  options: Option<string | undefined>[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

function PickerChip({ title, icon, ...choice }: PickerChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = choice.value && choice.options.find(({ value }) => value === choice.value)?.label;
  return (
    <>
      <Chip icon={icon} label={chosen ?? title} selected={choice.value !== undefined} onPress={() => setIsOpen(true)} />
      {isOpen && <OptionSheet title={title} {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ShiftFiltersProps {
  filter: ShiftFilter;
  onChange: (filter: ShiftFilter) => void;
}

function PeopleAndPlaces({ filter, onChange }: ShiftFiltersProps) {
  const { t } = useTranslation();
  const branches = useBranchOptions();
  const staff = optionsOf(t('reports.allCashiers'), useApi(staffApi.list, WHOLE_LIST).data?.items);
  return (
    <>
      <PickerChip
        title={t('common.branch')}
        icon="storefront-outline"
        options={branches}
        value={filter.branchId}
        onChange={(branchId) => onChange({ ...filter, branchId })}
      />
      <PickerChip
        title={t('reports.cashier')}
        icon="person-outline"
        options={staff}
        value={filter.userId}
        onChange={(userId) => onChange({ ...filter, userId })}
      />
    </>
  );
}

export const isFiltered = (filter: ShiftFilter): boolean => Object.values(filter).some(Boolean);

export function ShiftFilters({ filter, onChange, isAdmin }: ShiftFiltersProps & { isAdmin: boolean }) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { from, to, ...undated } = filter;
  const period = from && to ? { from, to } : undefined;
  return (
    <>
      <ChipRow wrap>
        {isAdmin && <PeopleAndPlaces filter={filter} onChange={onChange} />}
        <Chip
          icon="calendar-outline"
          label={t('common.date')}
          selected={!!period}
          onPress={() => onChange(period ? undated : { ...filter, ...daysUpTo(today(), 1) })}
        />
      </ChipRow>
      {period && <PeriodPicker value={period} onChange={(chosen) => onChange({ ...filter, ...chosen })} />}
    </>
  );
}
