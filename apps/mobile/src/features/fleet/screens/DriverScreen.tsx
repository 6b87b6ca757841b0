import { fleetApi, type FleetDriver } from '@crm/core/fleet';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '@/components/form';
import { Screen } from '@/components/layout';
import { Card, ChipChoice, Figure, Loaded } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useApi } from '@/services/queries';
import { CarTab } from '../components/CarTab';
import { History, Orders, Statement } from '../components/driverLists';
import { DriverRow } from '../components/DriverRow';
import { Pane } from '../components/Pane';
import { Earnings } from '../components/turnover';
import { useParkPeriod } from '../hooks/useParkPeriod';

const TABS = ['details', 'car', 'earnings', 'statement', 'orders', 'history'] as const;
type Tab = (typeof TABS)[number];
const DATED: Tab[] = ['earnings', 'statement', 'orders'];
const LISTS: Partial<Record<Tab, typeof History>> = { statement: Statement, orders: Orders, history: History };

function Details({ driver }: { driver: FleetDriver }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = {
    [t('fleet.fullName')]: driver.name,
    [t('common.phone')]: driver.phone,
    [t('fleet.callSign')]: driver.callSign,
    [t('fleet.license')]: driver.license,
    [t('fleet.balance')]: format.money(driver.balance),
    [t('fleet.addedAt')]: driver.addedAt && format.dateTime(driver.addedAt),
    [t('fleet.fetchedAt')]: format.dateTime(driver.fetchedAt),
  };
  return (
    <Card>
      {Object.entries(facts).map(([label, value]) => (
        <Figure key={label} label={label} value={value || '—'} />
      ))}
    </Card>
  );
}

function DriverCard({ driver }: { driver: FleetDriver }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('details');
  const period = useParkPeriod(7);
  const header = (
    <>
      <DriverRow driver={driver} />
      <ChipChoice
        wrap
        options={TABS.map((value) => ({ value, label: t(`fleet.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {DATED.includes(tab) && <PeriodPicker {...period.picker} />}
    </>
  );

  const TabList = LISTS[tab];
  if (TabList) return <TabList id={driver.driverId} period={period} header={header} />;
  return (
    <Pane>
      {header}
      {tab === 'details' && <Details driver={driver} />}
      {tab === 'car' && <CarTab driver={driver} />}
      {tab === 'earnings' && <Earnings id={driver.driverId} period={period} />}
    </Pane>
  );
}

export function DriverScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const driver = useApi(fleetApi.driver, { params: { id } });
  return (
    <Screen title={t('fleet.driver')} scroll={!driver.data}>
      <Loaded query={driver}>{(loaded) => <DriverCard driver={loaded} />}</Loaded>
    </Screen>
  );
}
