import type { CashOperation } from '@crm/core/cash';
import { negate, type Money } from '@crm/core/money';
import { useTranslation } from 'react-i18next';
import { RecordPills } from '@/components/records';
import { Pill, Row } from '@/components/ui';
import { useFormat } from '@/hooks';
import { toneOf } from '../constants/looks';

const FLEET_TONES = { pending: 'blue', done: 'green', failed: 'red' } as const;

export const signedAmount = ({ kind, amount }: Pick<CashOperation, 'kind' | 'amount'>): Money =>
  kind === 'income' ? amount : negate(amount);

export function EntryPills({ entry }: { entry: CashOperation }) {
  const { t } = useTranslation();
  return (
    <>
      <RecordPills record={entry} />
      {entry.method !== 'cash' && <Pill tone="purple" label={t(`common.${entry.method}`)} />}
      {entry.fleetSync !== 'none' && (
        <Pill tone={FLEET_TONES[entry.fleetSync]} label={t(`cash.fleet_${entry.fleetSync}`)} />
      )}
    </>
  );
}

interface EntryRowProps {
  entry: CashOperation;
  /** Under its category's heading an entry needs none, and is known by its time. */
  title?: string;
  onPress: () => void;
}

export function EntryRow({ entry, title, onPress }: EntryRowProps) {
  const format = useFormat();
  const time = format.time(entry.createdAt);
  return (
    <Row
      title={title ?? time}
      caption={[title && time, entry.number, entry.tariff, entry.comment].filter(Boolean).join(' · ')}
      pills={<EntryPills entry={entry} />}
      value={format.signedMoney(signedAmount(entry))}
      valueInk={toneOf(entry)}
      struck={!!entry.voided}
      onPress={onPress}
    />
  );
}
