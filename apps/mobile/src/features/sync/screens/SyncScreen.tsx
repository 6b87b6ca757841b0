import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { List, Screen } from '@/components/layout';
import { Button, Card, ErrorNotice, Figure, Notice, ProgressBar } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { till, useSyncStatus, useUnsent } from '@/services/till';
import { FailedCard } from '../components/FailedCard';
import { QueuedRow } from '../components/QueuedRow';

function Summary() {
  const { t } = useTranslation();
  const format = useFormat();
  const { waiting, failed, sent, unreadable, problem, syncedAt } = useSyncStatus();
  const sync = useAction(() => till.retry().then(() => till.refresh()));

  return (
    <Card className="gap-2">
      <Figure label={t('sync.waiting')} value={format.number(waiting)} />
      <Figure label={t('sync.refused')} value={format.number(failed)} ink={failed > 0 ? 'red' : undefined} />
      <Figure label={t('sync.lastSynced')} value={syncedAt ? format.dateTime(syncedAt) : t('sync.never')} />
      {sent > 0 && waiting > 0 && (
        <ProgressBar label={t('sync.progress', { sent, all: sent + waiting })} share={sent / (sent + waiting)} />
      )}
      <ErrorNotice error={sync.error ?? problem} />
      {unreadable > 0 && <Notice tone="orange" text={t('sync.unreadable', { unreadable })} />}
      <Button
        kind="soft"
        icon="sync"
        label={t(failed > 0 ? 'sync.retryAll' : 'sync.syncNow')}
        busy={sync.isBusy}
        onPress={sync.run}
      />
    </Card>
  );
}

export function SyncScreen() {
  const { t } = useTranslation();
  const unsent = useUnsent();
  const items = useMemo(
    () => [...unsent.filter(({ item }) => item.failure), ...unsent.filter(({ item }) => !item.failure)],
    [unsent],
  );

  return (
    <Screen title={t('sync.title')} scroll={false}>
      <List
        rows={{ items }}
        header={<Summary />}
        keyOf={({ item }) => item.id}
        getItemType={({ item }) => (item.failure ? 'failed' : 'waiting')}
        row={({ item, isHeld }) =>
          item.failure ? (
            <FailedCard key={item.id} item={item} failure={item.failure} />
          ) : (
            <QueuedRow item={item} isHeld={isHeld} />
          )
        }
        blank={{ icon: 'cloud-done-outline', tone: 'green', hint: t('sync.allSent') }}
      />
    </Screen>
  );
}
