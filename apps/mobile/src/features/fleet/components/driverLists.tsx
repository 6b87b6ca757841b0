import { fleetApi } from '@crm/core/fleet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layout';
import { Row } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { ORDER_STATUSES, POSTING_STATUSES } from '../constants/labels';
import type { ParkPeriod } from '../hooks/useParkPeriod';
import { SignedRow } from './SignedRow';
import { StatusPill } from './StatusPill';

interface TabProps {
  id: string;
  period: ParkPeriod;
  header: ReactNode;
}

const keyOf = ({ id }: { id: string }) => id;
const caption = (...parts: (string | null)[]) => parts.filter(Boolean).join(' · ');
/** Our id ends the description of a posting, and tells a reader nothing. */
const withoutMark = (description: string) => description.replace(/ \[[\da-f-]{36}\]$/, '');

export function Statement({ id, period, header }: TabProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <List
      rows={usePages(fleetApi.statement, { params: { id }, query: period.query })}
      header={header}
      keyOf={keyOf}
      row={({ category, at, description, amount }) => (
        <SignedRow title={category} caption={caption(format.dateTime(at), withoutMark(description))} amount={amount} />
      )}
      blank={{ icon: 'receipt-outline', hint: t('fleet.nothingInPeriod') }}
    />
  );
}

export function Orders({ id, period, header }: TabProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <List
      rows={usePages(fleetApi.orders, { params: { id }, query: period.query })}
      header={header}
      keyOf={keyOf}
      row={({ from, to, at, status, price }) => (
        <Row
          title={[from, to].filter(Boolean).join(' → ')}
          caption={format.dateTime(at)}
          pills={<StatusPill status={status} looks={ORDER_STATUSES} />}
          value={format.money(price)}
        />
      )}
      blank={{ icon: 'navigate-outline', hint: t('fleet.nothingInPeriod') }}
    />
  );
}

export function History({ id, header }: TabProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <List
      rows={usePages(fleetApi.history, { params: { id }, query: {} })}
      header={header}
      keyOf={keyOf}
      row={({ type, createdAt, userName, detail, amount, status }) => (
        <SignedRow
          title={t(`fleet.${type}`)}
          caption={caption(format.dateTime(createdAt), userName, type === 'payme' ? null : detail)}
          pills={status && <StatusPill status={status} looks={POSTING_STATUSES} />}
          struck={status === 'dropped'}
          amount={amount}
        />
      )}
      blank={{ icon: 'time-outline', hint: t('fleet.noHistory') }}
    />
  );
}
