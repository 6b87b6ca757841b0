import { isPositive } from '@crm/core/money';
import { paymeApi, type PaymeAnalytics } from '@crm/core/payme';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '@/components/form';
import { BarChart, Blank, Card, Figure, Hero, Loaded, Row, RowGroup } from '@/components/ui';
import { Pane, useParkPeriod } from '@/features/fleet';
import { useFormat } from '@/hooks';
import { useApi } from '@/services/queries';

function Figures({ total, count, days, topDrivers }: PaymeAnalytics) {
  const { t } = useTranslation();
  const format = useFormat();
  if (count === 0) return <Blank icon="bar-chart-outline" hint={t('payme.noPayments')} />;
  const bars = days.map(({ date, amount }) => ({ label: String(Number(date.slice(8))), value: Number(amount) }));
  return (
    <>
      <Hero
        icon="card-outline"
        label={t('payme.received')}
        value={format.money(total)}
        figures={[{ label: t('payme.receipts'), value: format.number(count) }]}
      />
      <Card title={t('payme.byDay')} className="gap-1">
        <BarChart label={t('payme.byDay')} bars={bars} />
        {days
          .filter(({ amount }) => isPositive(amount))
          .map(({ date, amount }) => (
            <Figure key={date} label={format.day(date)} value={format.money(amount)} />
          ))}
      </Card>
      <RowGroup title={t('payme.topDrivers')}>
        {topDrivers.map(({ driverId, name, amount, count: payments }) => (
          <Row
            key={driverId}
            title={name ?? driverId}
            caption={t('payme.payments', { payments })}
            value={format.money(amount)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function Takings() {
  const { picker, query } = useParkPeriod(7);
  return (
    <Pane>
      <PeriodPicker {...picker} />
      <Loaded query={useApi(paymeApi.analytics, { query })}>{(figures) => <Figures {...figures} />}</Loaded>
    </Pane>
  );
}
