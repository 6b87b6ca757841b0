import { salesApi, type Sale } from '@crm/core/sales';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '@/components/form';
import { List, Screen } from '@/components/layout';
import { RecordPills } from '@/components/records';
import { IconTile, Row } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { useBranch, useShiftRecords, useWorkingShiftId } from '@/services/till';
import { METHOD_LOOKS } from '../constants/methods';

/** "12 7", "№12-007" and "12–7" are all receipt 12-007. The server's own numbers, which start with 0, are not padded. */
function numberIn(typed: string): string | undefined {
  const [, tillCode, count] = /^\D*(\d{1,9})\D+0*(\d{1,12})\s*$/.exec(typed) ?? [];
  return tillCode && count && `${tillCode}-${tillCode === '0' ? count : count.padStart(3, '0')}`;
}

function SaleRow({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone } = METHOD_LOOKS[sale.method];
  const methods = sale.payments.map(({ method }) => t(`common.${method}`)).join(' + ');
  return (
    <Row
      leading={<IconTile name={icon} tone={tone} />}
      title={t('sales.number', { number: sale.number })}
      caption={`${format.dateTime(sale.createdAt)} · ${methods}`}
      value={format.money(sale.total)}
      struck={!!sale.voided}
      pills={<RecordPills record={sale} />}
      onPress={() => router.push(`/sales/${sale.id}`)}
    />
  );
}

/** The shift's sales. A whole number that is not among them is looked up in the branch's history. */
export function ReceiptsScreen() {
  const { t } = useTranslation();
  const branchId = useBranch()?.id ?? '';
  const { sales } = useShiftRecords(useWorkingShiftId());
  const [typed, setTyped] = useState('');
  const number = numberIn(typed);
  const own = useMemo(
    () => sales.filter((sale) => (number ? sale.number === number : sale.number.includes(typed.trim()))).reverse(),
    [sales, number, typed],
  );
  const isEarlier = !!number && own.length === 0;
  const earlier = usePages(salesApi.find, { query: { branchId, number: number ?? '' } }, { enabled: isEarlier });

  return (
    <Screen title={t('sales.receipts')} scroll={false}>
      <SearchBox className="mx-4 mt-4" placeholder={t('sales.findReceipt')} value={typed} onChangeText={setTyped} />
      <List
        rows={isEarlier ? earlier : { items: own }}
        keyOf={(sale) => sale.id}
        row={(sale) => <SaleRow sale={sale} />}
        blank={{ icon: 'receipt-outline', hint: t(typed ? 'sales.noSuchReceipt' : 'sales.noSales') }}
      />
    </Screen>
  );
}
