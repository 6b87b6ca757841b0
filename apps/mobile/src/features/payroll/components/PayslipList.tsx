import { isNegative, negate } from '@crm/core/money';
import { adjustmentLine, type PayrollLine, type Payslip } from '@crm/core/payroll';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layout';
import { Card, ChipChoice, Figure, Hero, Pill, Row, type RowProps } from '@/components/ui';
import { useFormat } from '@/hooks';

const VIEWS = ['lines', 'byDay', 'byElement'] as const;

interface PayslipListProps {
  query: UseQueryResult<Payslip>;
  filters: ReactNode;
  onOpenLine?: (line: PayrollLine) => void;
}

function Totals({ payslip: { net, kpi, bonuses, fines, advances } }: { payslip: Payslip }) {
  const { t } = useTranslation();
  const { money, signedMoney } = useFormat();
  return (
    <>
      <Hero label={t('payroll.net')} value={money(net)} icon="wallet-outline" fill={isNegative(net) ? 'red' : 'blue'} />
      <Card className="gap-0.5">
        <Figure label={t('payroll.kpi')} value={signedMoney(kpi)} />
        <Figure label={t('payroll.bonuses')} value={signedMoney(bonuses)} />
        <Figure label={t('payroll.fines')} value={money(negate(fines))} />
        <Figure label={t('payroll.advances')} value={money(negate(advances))} />
      </Card>
    </>
  );
}

export function PayslipList({ query: { data: payslip, error, refetch }, filters, onOpenLine }: PayslipListProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [view, setView] = useState<(typeof VIEWS)[number]>('lines');

  function lineRow({ id, type, date, label, amount, value, target }: PayrollLine) {
    const progress =
      value !== null &&
      target !== null &&
      t('payroll.ofTarget', { value: format.number(value), target: format.number(target) });
    return {
      id: `${id} ${date}`,
      title: label,
      caption: [t(`payroll.${type}`), format.day(date), progress].filter(Boolean).join(' · '),
      value: format.signedMoney(amount),
      valueInk: isNegative(amount) ? ('red' as const) : ('green' as const),
    };
  }

  function rowsOf({ lines, voided, kpiByDay, kpiByElement }: Payslip): (RowProps & { id: string })[] {
    if (view === 'byDay')
      return kpiByDay.map(({ date, amount }) => ({ id: date, title: format.day(date), value: format.money(amount) }));
    if (view === 'byElement')
      return kpiByElement.map(({ elementId, name, days, amount }) => ({
        id: elementId,
        title: name,
        caption: t('payroll.days', { days }),
        value: format.money(amount),
      }));
    return [
      ...lines.map((line) => ({ ...lineRow(line), onPress: onOpenLine && (() => onOpenLine(line)) })),
      ...voided.map((adjustment) => {
        const row = lineRow(adjustmentLine(adjustment));
        return {
          ...row,
          caption: `${row.caption}\n${adjustment.voided?.reason}`,
          struck: true,
          pills: <Pill label={t('common.voided')} />,
        };
      }),
    ];
  }

  return (
    <List
      rows={{ items: payslip && rowsOf(payslip), error, reload: refetch }}
      keyOf={({ id }) => id}
      row={({ id, ...row }) => <Row {...row} />}
      blank={{ icon: 'cash-outline', hint: t(view === 'lines' ? 'payroll.nothing' : 'payroll.noKpi') }}
      header={
        <>
          {filters}
          {payslip && <Totals payslip={payslip} />}
          <ChipChoice
            options={VIEWS.map((value) => ({ value, label: t(`payroll.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    />
  );
}
