import type { FleetDriver } from '@crm/core/fleet';
import { paymeApi, receiptAllows, type PaymeReceipt } from '@crm/core/payme';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, Card, confirm, ErrorNotice, Figure, Loaded, Notice, Text } from '@/components/ui';
import { DriverSheet } from '@/features/fleet';
import { useAction, useFormat } from '@/hooks';
import { api } from '@/services/api';
import { useApi } from '@/services/queries';
import { ReceiptPills } from '../components/ReceiptPills';

const POLL_MS = 2000;

function Facts({ receipt }: { receipt: PaymeReceipt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { driverId, creditError, creditPending, creditStatus } = receipt;
  return (
    <>
      <Card className="items-center gap-2">
        <Text variant="hero">{format.money(receipt.amount)}</Text>
        <View role="status" className="flex-row flex-wrap justify-center gap-1">
          <ReceiptPills receipt={receipt} />
        </View>
      </Card>
      {creditError !== null && (
        <Notice
          tone={creditPending ? 'orange' : 'red'}
          title={t(
            creditPending
              ? 'payme.stillTrying'
              : creditStatus === 'credited'
                ? 'payme.notTakenBack'
                : 'payme.notCredited',
          )}
          text={creditError}
        />
      )}
      {creditStatus === 'cancelled' && receiptAllows(receipt).assign && <Notice text={t('payme.notRefunded')} />}
      <Card className="gap-1">
        <Figure
          label={t('fleet.driver')}
          value={receipt.driverName ?? driverId}
          onPress={() => router.push(`/fleet/${encodeURIComponent(driverId)}`)}
        />
        <Figure label={t('payme.account')} value={receipt.account} />
        <Figure label={t('payme.register')} value={receipt.registerName} />
        {(['createTime', 'performTime', 'cancelTime'] as const).map(
          (name) =>
            receipt[name] && <Figure key={name} label={t(`payme.${name}`)} value={format.dateTime(receipt[name])} />,
        )}
        <Text variant="caption" selectable className="pt-2">
          {t('payme.receiptId', { id: receipt.id })}
        </Text>
      </Card>
    </>
  );
}

function Actions({ receipt }: { receipt: PaymeReceipt }) {
  const { t } = useTranslation();
  const amount = useFormat().money(receipt.amount);
  const [isChoosing, setIsChoosing] = useState(false);
  const action = useAction((work: () => Promise<unknown>) => work());
  const allows = receiptAllows(receipt);
  const params = { id: receipt.id };

  async function cancel() {
    const message = t('payme.cancelQuestion', { amount, name: receipt.driverName ?? receipt.driverId });
    const title = t('payme.cancel');
    if (await confirm({ title, message, confirmLabel: t('payme.takeBack'), destructive: true }))
      await api(paymeApi.cancel, { params });
  }
  async function assign({ driverId, name }: FleetDriver) {
    const message = t('payme.assignQuestion', { amount, name });
    if (!(await confirm({ title: t('payme.assign'), message, confirmLabel: t('fleet.credit') }))) return;
    setIsChoosing(false);
    await api(paymeApi.assign, { params, body: { driverId } });
  }
  const button = (work: () => Promise<unknown>) => ({ busy: action.isBusy, onPress: () => action.run(work) });

  return (
    <>
      <ErrorNotice error={action.error} />
      {allows.retry && <Button label={t('common.retry')} {...button(() => api(paymeApi.retry, { params }))} />}
      {allows.assign && <Button label={t('payme.assign')} kind="outline" onPress={() => setIsChoosing(true)} />}
      {allows.cancel && <Button label={t('payme.cancel')} kind="softDanger" {...button(cancel)} />}
      {isChoosing && (
        <DriverSheet
          title={t('payme.assign')}
          onChoose={(driver) => action.run(() => assign(driver))}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

export function PaymeReceiptScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const receipt = useApi(paymeApi.receipt, { params: { id } }, { pollMs: POLL_MS });
  const { data } = receipt;
  const hasActions = data && Object.values(receiptAllows(data)).includes(true);
  return (
    <Screen title={t('payme.receipt')} footer={hasActions && <Actions receipt={data} />}>
      <Loaded query={receipt}>{(loaded) => <Facts receipt={loaded} />}</Loaded>
    </Screen>
  );
}
