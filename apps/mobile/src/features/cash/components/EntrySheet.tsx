import { cashApi, type CashOperation } from '@crm/core/cash';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCanVoid, VoidSheet } from '@/components/records';
import { Button, ErrorNotice, Figure, Notice, Sheet, Text } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { api } from '@/services/api';
import { till, usePending } from '@/services/till';
import { toneOf } from '../constants/looks';
import { EntryPills, signedAmount } from './EntryRow';

function FleetFailure({ entry }: { entry: CashOperation }) {
  const { t } = useTranslation();
  const retry = useAction(async () => {
    await api(cashApi.retry, { params: { id: entry.id } });
    await till.refresh();
  });
  return (
    <>
      {!!entry.fleetError && <Notice tone="red" text={entry.fleetError} />}
      <ErrorNotice error={retry.error} />
      <Button kind="soft" icon="refresh" label={t('common.retry')} busy={retry.isBusy} onPress={retry.run} />
    </>
  );
}

export function EntrySheet({ entry, onClose }: { entry: CashOperation; onClose: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const canVoid = useCanVoid();
  const isRefused = usePending(entry.id) === 'failed';
  const [isVoiding, setIsVoiding] = useState(false);
  const amount = format.signedMoney(signedAmount(entry));

  function showRefusal() {
    onClose();
    router.push('/sync');
  }

  if (isVoiding)
    return (
      <VoidSheet kind="cashOperations" id={entry.id} message={`${entry.categoryName}, ${amount}`} onClose={onClose} />
    );
  return (
    <Sheet
      title={entry.categoryName}
      onClose={onClose}
      footer={
        canVoid(entry) && <Button kind="softDanger" label={t('common.void')} onPress={() => setIsVoiding(true)} />
      }
    >
      <View className="items-center gap-1">
        <Text variant="hero" ink={entry.voided ? 'grey' : toneOf(entry)} className={entry.voided ? 'line-through' : ''}>
          {amount}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-1">
          <EntryPills entry={entry} />
        </View>
      </View>
      <View className="gap-1">
        <Figure label={t('cash.kind')} value={t(entry.isTransfer ? 'cash.transfer' : `cash.${entry.kind}`)} />
        <Figure label={t('cash.time')} value={format.dateTime(entry.createdAt)} />
        {(['number', 'tariff'] as const).map(
          (field) => entry[field] !== null && <Figure key={field} label={t(`cash.${field}`)} value={entry[field]} />,
        )}
      </View>
      {entry.comment !== null && <Notice tone="grey" icon="chatbox-outline" text={entry.comment} />}
      {entry.voided && <Notice tone="grey" text={t('common.voidedBecause', { reason: entry.voided.reason })} />}
      {isRefused && <Notice tone="red" text={t('cash.notTaken')} onPress={showRefusal} />}
      {entry.fleetSync === 'failed' && <FleetFailure entry={entry} />}
    </Sheet>
  );
}
