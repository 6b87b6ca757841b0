import { Refusal } from '@crm/core/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReasonSheet } from '@/components/form';
import { Button, confirm, ErrorNotice, Text } from '@/components/ui';
import { useAction } from '@/hooks';
import { till, useShifts, type Failure, type Item } from '@/services/till';
import { QueuedRow } from './QueuedRow';

export function FailedCard({ item, failure }: { item: Item; failure: Failure }) {
  const { t } = useTranslation();
  const [isGivingUp, setIsGivingUp] = useState(false);
  const repair = useAction((run: (id: string) => Promise<unknown>) => run(item.id));
  // The repairs on offer depend on which shift is open.
  const hasOpenShift = useShifts().some(({ status }) => status === 'open');
  const { moveTo, needsShift, remainder, canGiveUp } = till.repairsFor(item);
  const waitsForSubmission = hasOpenShift && failure.code === 'shift_already_open' && !moveTo;
  const refusal = new Refusal(failure.status, failure.code, failure.message, failure.params);

  async function move(id: string) {
    const label = t('sync.move');
    if (item.action !== 'opening' || (await confirm({ title: label, message: t('sync.moveAll'), confirmLabel: label })))
      await till.moveToOpenShift(id);
  }

  return (
    <View className="rounded-2xl bg-card">
      <QueuedRow item={item} isHeld={false} />
      <View className="gap-2 px-3 pb-3">
        <ErrorNotice error={refusal} />
        {needsShift && <Text variant="caption">{t('sync.openToMove')}</Text>}
        {waitsForSubmission && <Text variant="caption">{t('sync.submitOther')}</Text>}
        {failure.code === 'count_required' && <Text variant="caption">{t('sync.countFirst')}</Text>}
        {moveTo && <Button label={t('sync.move')} onPress={() => repair.run(move)} />}
        {remainder && (
          <>
            <Text variant="strong">{t('sync.remainder', remainder)}</Text>
            <Button label={t('sync.acceptRemainder')} onPress={() => repair.run(till.acceptRemainder)} />
          </>
        )}
        <View className="flex-row gap-2">
          <Button kind="outline" label={t('common.retry')} onPress={() => repair.run(till.retry)} className="flex-1" />
          {canGiveUp && (
            <Button kind="softDanger" label={t('sync.giveUp')} onPress={() => setIsGivingUp(true)} className="flex-1" />
          )}
        </View>
        <ErrorNotice error={repair.error} />
      </View>
      {isGivingUp && (
        <ReasonSheet
          title={t('sync.giveUpTitle')}
          message={t('sync.giveUpHint')}
          confirmLabel={t('sync.giveUp')}
          suggestions={[t('sync.handedBack'), t('common.enteredTwice')]}
          onConfirm={(reason) => till.giveUp(item.id, reason)}
          onClose={() => setIsGivingUp(false)}
        />
      )}
    </View>
  );
}
