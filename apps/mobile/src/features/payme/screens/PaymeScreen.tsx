import { fleetApi } from '@crm/core/fleet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Notice, Segments } from '@/components/ui';
import { useApi } from '@/services/queries';
import { Receipts } from '../components/Receipts';
import { Registers } from '../components/Registers';
import { Takings } from '../components/Takings';

const VIEWS = { receipts: Receipts, analytics: Takings, registers: Registers };
type Name = keyof typeof VIEWS;

export function PaymeScreen() {
  const { t } = useTranslation();
  const [name, setName] = useState<Name>('receipts');
  const park = useApi(fleetApi.overview, {});
  const options = (Object.keys(VIEWS) as Name[]).map((value) => ({ value, label: t(`payme.${value}`) }));
  const Chosen = VIEWS[name];
  return (
    <Screen title={t('home.payme')} scroll={false}>
      <View className="gap-3 px-4 pt-3">
        <Segments options={options} value={name} onChange={setName} />
        {park.data?.connected === false && <Notice tone="orange" text={t('fleet.notConnected')} />}
      </View>
      <Chosen />
    </Screen>
  );
}
