import { useTranslation } from 'react-i18next';
import { IconTile, Pill, Row, type IconName } from '@/components/ui';
import { useFormat } from '@/hooks';
import type { Action, Item } from '@/services/till';

const ICONS: Record<Action, IconName> = {
  opening: 'play-outline',
  sale: 'cart-outline',
  product: 'cube-outline',
  removal: 'remove-circle-outline',
  return: 'return-down-back-outline',
  cash: 'wallet-outline',
  debt: 'book-outline',
  payment: 'cash-outline',
  void: 'ban-outline',
  count: 'calculator-outline',
  submission: 'paper-plane-outline',
  settlement: 'checkmark-done-outline',
};

function subjectOf({ draft: { records = {}, product } }: Item): string | undefined {
  return (
    records.sales?.[0]?.number ??
    records.returns?.[0]?.saleNumber ??
    records.cashOperations?.[0]?.categoryName ??
    (records.debts?.[0] ?? records.debtPayments?.[0])?.debtorName ??
    records.cartRemovals?.[0]?.name ??
    product?.[1]
  );
}

export function QueuedRow({ item, isHeld }: { item: Item; isHeld: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = item.failure ? 'red' : isHeld ? 'grey' : 'orange';
  return (
    <Row
      leading={<IconTile name={ICONS[item.action]} tone={tone} />}
      title={t(`sync.${item.action}`)}
      caption={[format.dateTime(item.createdAt), subjectOf(item)].filter(Boolean).join('\n')}
      value={item.amount && format.money(item.amount)}
      pills={<Pill tone={tone} label={t(item.failure ? 'common.failed' : isHeld ? 'sync.held' : 'common.pending')} />}
    />
  );
}
