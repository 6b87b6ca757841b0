import { changesBetween, type Totals } from '@crm/core/reports';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '@/components/ui';
import { differenceTone, useWording } from '../hooks/useWording';
import type { ReportPartProps } from '../types';

function ChangeLines({ before, after }: { before: Totals; after: Totals }) {
  const { t, names, amount } = useWording();
  const changes = changesBetween(before, after);
  if (changes.length === 0) return <Text variant="strong">{t('reports.nothingChanged')}</Text>;

  return changes.map(({ figure, from, to }) => (
    <View key={figure} className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text ink="grey">{names.figure[figure]}</Text>
      <View className="shrink grow flex-row flex-wrap items-center justify-end gap-x-1.5">
        <Text variant="caption" className={`${from ? 'line-through' : ''}`}>
          {amount(figure, from)}
        </Text>
        <Icon name="arrow-forward" size={14} />
        <Text variant="strong" ink={figure === 'difference' && to ? differenceTone(to) : 'plain'}>
          {amount(figure, to)}
        </Text>
      </View>
    </View>
  ));
}

/** Spares the admin reading a resubmitted report afresh. */
export function SinceRejection({ view: { shift, totals, history }, onOpen }: ReportPartProps) {
  const { t } = useWording();
  const rejection = history.filter(({ type }) => type === 'rejected').pop();
  if (!rejection?.totals || shift.status === 'approved') return null;
  const changes = changesBetween(rejection.totals, totals);
  if (shift.status === 'rejected' && changes.length === 0) return null;

  return (
    <Card title={t('reports.sinceRejection')} className="gap-2">
      {shift.status === 'submitted' && (
        <Text variant="caption">{t('reports.sentBackFor', { reason: rejection.reason })}</Text>
      )}
      <ChangeLines before={rejection.totals} after={totals} />
      {changes.some(({ figure }) => !['countedCash', 'difference', 'expectedCash'].includes(figure)) && (
        <Button kind="soft" label={t('reports.changedRecords')} onPress={() => onOpen({ since: rejection.at })} />
      )}
    </Card>
  );
}

export function AfterApproval({ view: { totals, revised, flags }, onOpen }: ReportPartProps) {
  const { t, names } = useWording();
  if (!revised) return null;
  return (
    <Card title={t('reports.afterApproval')} className="gap-2">
      <Text variant="caption">{t('reports.afterApprovalHint')}</Text>
      <ChangeLines before={totals} after={revised} />
      {flags.some(({ code, count }) => code === 'late_records' && count) && (
        <Button kind="soft" label={names.flag.late_records} onPress={() => onOpen({ flag: 'late_records' })} />
      )}
    </Card>
  );
}
