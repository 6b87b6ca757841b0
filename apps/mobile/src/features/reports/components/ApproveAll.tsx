import { sum } from '@crm/core/money';
import { MAX_APPROVALS, reviewApi, type ReportRow } from '@crm/core/reports';
import type { ShiftFilter } from '@crm/core/shifts';
import { useState } from 'react';
import { Button, ErrorNotice, Figure, Notice, Sheet, toast } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { useWording } from '../hooks/useWording';

/** The rows are fixed when it opens, so exactly the versions listed are approved. */
function ApproveAllSheet({ rows, onClose }: { rows: ReportRow[]; onClose: () => void }) {
  const { t, format } = useWording();
  const [partly, setPartly] = useState<{ approved: number; skipped: number }>();
  const approve = useAction(async () => {
    const reports = rows.map(({ id, version }) => ({ id, version }));
    const { approved, skipped } = await api(reviewApi.approveUnflagged, { body: { reports } });
    if (skipped.length > 0) return setPartly({ approved: approved.length, skipped: skipped.length });
    toast(t('reports.approvedMany', { number: approved.length }));
    onClose();
  });

  const footer = partly ? (
    <>
      <Notice tone="orange" text={t('reports.skipped', partly)} />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  ) : (
    <>
      <Figure strong label={t('common.total')} value={format.money(sum(rows.map(({ takings }) => takings)))} />
      <ErrorNotice error={approve.error} />
      <Button
        kind="success"
        label={t('reports.approveThese', { number: rows.length })}
        disabled={rows.length === 0}
        busy={approve.isBusy}
        onPress={approve.run}
      />
    </>
  );

  return (
    <Sheet title={t('reports.approveAllTitle')} footer={footer} onClose={onClose}>
      {rows.map(({ id, branchName, userName, businessDay, takings }) => (
        <Figure
          key={id}
          label={`${format.day(businessDay)} · ${branchName} · ${userName}`}
          value={format.money(takings)}
        />
      ))}
    </Sheet>
  );
}

/** The button for the inbox's footer, and the sheet that outlives it once nothing is left to approve. */
export function useApproveAll(filter: ShiftFilter, count: number) {
  const { t } = useWording();
  const [rows, setRows] = useState<ReportRow[]>();
  const load = useAction(
    async () =>
      setRows((await api(reviewApi.inbox, { query: { ...filter, flagged: false, limit: MAX_APPROVALS } })).items),
    { refresh: false },
  );

  return {
    button: count > 0 && (
      <>
        <ErrorNotice error={load.error} />
        <Button
          kind="success"
          icon="checkmark-done"
          label={t('reports.approveAll', { number: count })}
          busy={load.isBusy}
          onPress={load.run}
        />
      </>
    ),
    sheet: rows && <ApproveAllSheet rows={rows} onClose={() => setRows(undefined)} />,
  };
}
