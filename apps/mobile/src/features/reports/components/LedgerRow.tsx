import { voidOf, type LedgerLine } from '@crm/core/reports';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RecordPills } from '@/components/records';
import { Figure, IconTile, Pill, Row, Sheet, Text } from '@/components/ui';
import { useWording } from '../hooks/useWording';
import { describeEntry } from '../ledgerWording';

interface LedgerProps {
  line: LedgerLine;
  timezone: string;
}

export function LedgerRow({ line, timezone, onPress }: LedgerProps & { onPress: () => void }) {
  const wording = useWording(timezone);
  const { t, format } = wording;
  const { look, title, notes } = describeEntry(line, wording);
  const voided = voidOf(line);
  const pills = line.kind !== 'failed' && (
    <>
      <RecordPills record={line.record} />
      {[...new Set(line.record.marks)].map((mark) => (
        <Pill key={mark} tone="orange" label={t(`reports.mark_${mark}`)} />
      ))}
    </>
  );

  return (
    <Row
      leading={<IconTile {...look} />}
      title={title}
      caption={[format.time(line.record.createdAt), ...(voided ? [voided.reason] : notes)].filter(Boolean).join(' · ')}
      value={line.amount === null ? '—' : format.money(line.amount)}
      struck={!!voided}
      pills={pills}
      onPress={onPress}
    />
  );
}

const MOST_LINES = 30;

/** One record in full. A changed price stands beside the catalog's, and comes first. */
export function LedgerSheet({
  line,
  timezone,
  footer,
  onClose,
}: LedgerProps & { footer: ReactNode; onClose: () => void }) {
  const wording = useWording(timezone);
  const { t, format } = wording;
  const { title, notes } = describeEntry(line, wording);
  const { record } = line;
  const voided = voidOf(line);
  const total = 'total' in record ? record.total : record.amount;
  const goods = ('lines' in record ? record.lines : [])
    .map((item) => ({
      ...item,
      wasListed: 'listPrice' in item && item.listPrice !== item.price ? item.listPrice : undefined,
    }))
    .sort((a, b) => Number(!a.wasListed) - Number(!b.wasListed));

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {total !== null && <Figure strong label={t('common.amount')} value={format.money(total)} />}
      <Figure label={t('reports.time')} value={format.dateTime(record.createdAt)} />
      {notes.some(Boolean) && <Text>{notes.filter(Boolean).join(' · ')}</Text>}
      {voided && <Text ink="red">{`${t('common.voided')}, ${format.dateTime(voided.at)}: ${voided.reason}`}</Text>}
      {goods.slice(0, MOST_LINES).map(({ name, qty, unit, price, wasListed }, index) => (
        <View key={index} className="border-t border-divider pt-2">
          <Text variant="strong">{name}</Text>
          <Text variant="caption" ink={wasListed ? 'orange' : 'grey'}>
            {`${format.quantity(qty, unit)} × ${format.money(price)}`}
            {wasListed && `, ${t('reports.inCatalog', { price: wasListed })}`}
          </Text>
        </View>
      ))}
      {goods.length > MOST_LINES && <Text variant="caption">{`+${goods.length - MOST_LINES}`}</Text>}
    </Sheet>
  );
}
