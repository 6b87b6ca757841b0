import { fleetApi, type Posting } from '@crm/core/fleet';
import { negate } from '@crm/core/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { List } from '@/components/layout';
import { Button, ErrorNotice, Notice, Pill } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { api } from '@/services/api';
import { usePages } from '@/services/queries';
import { POSTING_STATUSES } from '../constants/labels';
import { SignedRow } from './SignedRow';
import { StatusPill } from './StatusPill';

const POLL_MS = 3000;

function Trouble({ posting: { id, error, status, canRetry } }: { posting: Posting }) {
  const { t } = useTranslation();
  const retry = useAction(() => api(fleetApi.retry, { params: { id } }));
  return (
    <View className="gap-2 px-3 pb-3">
      {error !== null && <Notice tone={status === 'failed' ? 'red' : 'orange'} text={error} />}
      <ErrorNotice error={retry.error} />
      {canRetry && <Button kind="soft" label={t('common.retry')} busy={retry.isBusy} onPress={retry.run} />}
    </View>
  );
}

export function OperationsLog() {
  const { t } = useTranslation();
  const format = useFormat();
  const postings = usePages(fleetApi.postings, { query: {} }, { pollMs: POLL_MS });

  function row(posting: Posting) {
    const { driverName, driverId, source, createdAt, comment, type, amount, status } = posting;
    const cause = [format.dateTime(createdAt), t(`fleet.${source}`), source !== 'payme' && comment];
    return (
      <View className="rounded-2xl bg-card">
        <SignedRow
          title={driverName ?? driverId}
          caption={cause.filter(Boolean).join(' · ')}
          amount={type === 'credit' ? amount : negate(amount)}
          struck={status === 'dropped'}
          pills={
            <>
              <StatusPill status={status} looks={POSTING_STATUSES} />
              {posting.isReversal && <Pill label={t('fleet.reversal')} tone="purple" />}
            </>
          }
        />
        {posting.error !== null && <Trouble key={posting.id} posting={posting} />}
      </View>
    );
  }

  return (
    <List
      rows={postings}
      keyOf={({ id }) => id}
      row={row}
      blank={{ icon: 'swap-vertical-outline', hint: t('fleet.noPostings') }}
    />
  );
}
