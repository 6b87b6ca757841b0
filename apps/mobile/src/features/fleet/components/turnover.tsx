import { fleetApi, type Turnover } from '@crm/core/fleet';
import { isNegative } from '@crm/core/money';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '@/components/form';
import { Blank, Card, Figure, Hero, Loaded, Notice } from '@/components/ui';
import { useFormat } from '@/hooks';
import { useApi } from '@/services/queries';
import { useParkPeriod, type ParkPeriod } from '../hooks/useParkPeriod';

/** The server adds up as many as ten pages of the park's transactions. */
const SLOW = { timeoutMs: 90_000 };

function Groups({ groups, complete }: Turnover) {
  const { t } = useTranslation();
  const format = useFormat();
  if (groups.length === 0) return <Blank icon="receipt-outline" hint={t('fleet.nothingInPeriod')} />;
  return (
    <Card title={t('fleet.turnover')}>
      {!complete && <Notice tone="orange" text={t('fleet.incomplete')} />}
      {groups.map(({ id, name, amount }) => (
        <Figure key={id} label={name} value={format.money(amount)} ink={isNegative(amount) ? 'red' : 'plain'} />
      ))}
    </Card>
  );
}

export function Finances() {
  const { t } = useTranslation();
  const format = useFormat();
  const { picker, query } = useParkPeriod(1);
  return (
    <>
      <PeriodPicker {...picker} />
      <Loaded query={useApi(fleetApi.finances, { query }, SLOW)}>
        {(finances) => (
          <>
            <Hero
              icon="wallet-outline"
              label={t('fleet.owedToDrivers')}
              value={format.money(finances.owedToDrivers)}
              figures={[{ label: t('fleet.owedByDrivers'), value: format.money(finances.owedByDrivers) }]}
            />
            <Groups {...finances} />
          </>
        )}
      </Loaded>
    </>
  );
}

export function Earnings({ id, period }: { id: string; period: ParkPeriod }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Loaded query={useApi(fleetApi.earnings, { params: { id }, query: period.query }, SLOW)}>
      {(earnings) => (
        <>
          <Hero
            icon="cash-outline"
            label={t('fleet.earned')}
            value={format.money(earnings.total)}
            figures={[
              { label: t('fleet.hoursOnLine'), value: format.number((earnings.secondsOnLine / 3600).toFixed(1)) },
            ]}
          />
          <Groups {...earnings} />
        </>
      )}
    </Loaded>
  );
}
