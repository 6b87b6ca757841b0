import { ABANDONED_AFTER_HOURS, reviewApi, type PlacedShift } from '@crm/core/reports';
import type { ShiftFilter } from '@crm/core/shifts';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { List, Screen } from '@/components/layout';
import { IconTile, Row, RowGroup, Text, type BlankProps } from '@/components/ui';
import { useFormat } from '@/hooks';
import { usePages } from '@/services/queries';
import { useApproveAll } from '../components/ApproveAll';
import { ExportButton } from '../components/ExportButton';
import { ReportCard } from '../components/ReportCard';
import { isFiltered, ShiftFilters } from '../components/ShiftFilters';
import { INBOX_POLL_MS, useInboxFilter } from '../hooks/useReviewQueue';

const setFilter = (filter: ShiftFilter) => useInboxFilter.setState({ filter });

function AbandonedRow({ shift }: { shift: PlacedShift }) {
  const { t } = useTranslation();
  const time = useFormat(shift.timezone).dateTime(shift.openedAt);
  return (
    <Row
      leading={<IconTile name="hourglass-outline" tone="orange" />}
      title={shift.branchName}
      caption={t('reports.openSince', { name: shift.userName, time })}
      onPress={() => router.push(`/shifts/${shift.id}`)}
    />
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { filter } = useInboxFilter();
  useEffect(() => () => setFilter({}), []);
  const inbox = usePages(reviewApi.inbox, { query: filter }, { pollMs: INBOX_POLL_MS });
  const { waiting = 0, unflagged = 0, abandoned = [] } = inbox.firstPage ?? {};
  const approveAll = useApproveAll(filter, unflagged);

  const blank: BlankProps = isFiltered(filter)
    ? {
        icon: 'funnel-outline',
        hint: t('reports.noMatches'),
        action: { label: t('reports.clearFilters'), onPress: () => setFilter({}) },
      }
    : {
        icon: 'checkmark-done',
        tone: 'green',
        hint: t('reports.inboxEmpty'),
        action: { label: t('reports.pastShifts'), onPress: () => router.push('/shifts') },
      };
  const header = (
    <>
      <ShiftFilters isAdmin filter={filter} onChange={setFilter} />
      {abandoned.length > 0 && (
        <RowGroup title={t('reports.abandoned', { hours: ABANDONED_AFTER_HOURS })}>
          {abandoned.map((shift) => (
            <AbandonedRow key={shift.id} shift={shift} />
          ))}
        </RowGroup>
      )}
      {waiting > 0 && (
        <Text variant="label" ink="grey" role="heading" className="px-1">
          {t('reports.waiting', { number: waiting })}
        </Text>
      )}
    </>
  );

  return (
    <Screen
      title={t('reports.review')}
      actions={<ExportButton filter={filter} />}
      scroll={false}
      footer={approveAll.button}
    >
      <List rows={inbox} keyOf={({ id }) => id} row={(row) => <ReportCard row={row} />} header={header} blank={blank} />
      {approveAll.sheet}
    </Screen>
  );
}
