import { fleetApi } from '@crm/core/fleet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Blank, Button, Loaded, Segments } from '@/components/ui';
import { useApi } from '@/services/queries';
import { DriverList } from '../components/DriverList';
import { NewCarSheet } from '../components/NewCarSheet';
import { OperationsLog } from '../components/OperationsLog';
import { Pane } from '../components/Pane';
import { QuickOperationSheet } from '../components/QuickOperationSheet';
import { Finances } from '../components/turnover';

const VIEWS = ['drivers', 'finances', 'log'] as const;
const POLL_MS = 15_000;

export function FleetScreen() {
  const { t } = useTranslation();
  const overview = useApi(fleetApi.overview, {}, { pollMs: POLL_MS });
  const [view, setView] = useState<(typeof VIEWS)[number]>('drivers');
  const [sheet, setSheet] = useState<'quick' | 'car'>();
  const close = () => setSheet(undefined);
  function showSent() {
    close();
    setView('log');
  }

  if (!overview.data?.connected) {
    return (
      <Screen title={t('home.fleet')}>
        <Loaded query={overview}>{() => <Blank icon="car-outline" hint={t('fleet.notConnected')} />}</Loaded>
      </Screen>
    );
  }

  const footer = (
    <View className="flex-row gap-2">
      <Button kind="outline" label={t('fleet.addCar')} onPress={() => setSheet('car')} />
      <Button className="flex-1" label={t('fleet.quick')} onPress={() => setSheet('quick')} />
    </View>
  );
  return (
    <Screen title={t('home.fleet')} scroll={false} footer={footer}>
      <View className="px-4 pt-3">
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`fleet.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'drivers' && <DriverList overview={overview.data} />}
      {view === 'finances' && (
        <Pane>
          <Finances />
        </Pane>
      )}
      {view === 'log' && <OperationsLog />}
      {sheet === 'quick' && <QuickOperationSheet onSent={showSent} onClose={close} />}
      {sheet === 'car' && <NewCarSheet onClose={close} />}
    </Screen>
  );
}
