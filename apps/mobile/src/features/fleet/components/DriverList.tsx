import { fleetApi, type DriverFilter, type FleetOverview } from '@crm/core/fleet';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '@/components/form';
import { List } from '@/components/layout';
import { Chip, ChipRow, Counters, Notice, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { useTypedSearch } from '../hooks/useTypedSearch';
import { DriverRow } from './DriverRow';
import { NewDriverSheet } from './NewDriverSheet';

const COUNTS = [
  { filter: 'onLine', icon: 'radio-outline', tone: 'blue' },
  { filter: 'free', icon: 'checkmark-circle-outline', tone: 'green' },
  { filter: 'busy', icon: 'car-outline', tone: 'orange' },
  { filter: 'inDebt', icon: 'trending-down-outline', tone: 'red' },
] as const;

const POLL_MS = 15_000;

const open = (driverId: string) => router.push(`/fleet/${encodeURIComponent(driverId)}`);

export function DriverList({ overview }: { overview: FleetOverview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const search = useTypedSearch();
  const [filter, setFilter] = useState<DriverFilter>();
  const [isAdding, setIsAdding] = useState(false);
  const drivers = usePages(fleetApi.drivers, { query: { q: search.q, filter } }, { pollMs: POLL_MS });
  const { fetchedAt, error } = overview;

  const header = (
    <>
      <Counters
        items={COUNTS.map(({ filter: own, ...look }) => ({
          ...look,
          label: t(`fleet.${own}Count`),
          value: format.number(overview[own]),
          onPress: () => setFilter(own === filter ? undefined : own),
        }))}
      />
      <SearchBox {...search.input} placeholder={t('fleet.searchHint')} />
      {filter && (
        <ChipRow>
          <Chip selected icon="close" label={t(`fleet.${filter}Count`)} onPress={() => setFilter(undefined)} />
        </ChipRow>
      )}
      {error !== null && <Notice tone="orange" title={t('fleet.readingFailed')} text={error} />}
      <Text variant="caption">
        {fetchedAt
          ? t('fleet.updated', { total: format.number(overview.total), time: format.dateTime(fetchedAt) })
          : t('fleet.notReadYet')}
      </Text>
    </>
  );

  return (
    <>
      <List
        rows={drivers}
        header={header}
        keyOf={(driver) => driver.driverId}
        row={(driver) => <DriverRow driver={driver} onPress={() => open(driver.driverId)} />}
        blank={{ icon: 'people-outline', hint: t(search.q || filter ? 'fleet.noMatch' : 'fleet.noDrivers') }}
        add={{ label: t('fleet.addDriver'), onPress: () => setIsAdding(true) }}
      />
      {isAdding && <NewDriverSheet onAdded={open} onClose={() => setIsAdding(false)} />}
    </>
  );
}
