import { reportsApi, shiftFlags, shiftTotals, totalsFor, type Report } from '@crm/core/reports';
import { useEffect, useMemo } from 'react';
import { useApi } from '@/services/queries';
import { useUser } from '@/services/session';
import { till, useBranch, useShiftRecords, useShifts, useUnsent } from '@/services/till';
import type { ReportView } from '../types';

const POLL_MS = 15_000;

const viewOf = (report: Report): ReportView => {
  const { flags, revised, history } = report;
  return { shift: report, totals: report, flags, revised, history };
};

/** The report of one of the user's own unapproved shifts, from the till's records. It needs no connection. */
export function useHeldReport(id: string) {
  const user = useUser();
  const branch = useBranch();
  const shift = useShifts().find((own) => own.id === id && own.branchId === branch?.id);
  const records = useShiftRecords(shift?.id);

  return useMemo(() => {
    if (!shift || !branch) return undefined;
    const totals = shiftTotals(shift, records);
    return {
      shift: { ...shift, branchName: branch.name, timezone: branch.timezone },
      totals: totalsFor(user, branch, totals),
      flags: shiftFlags(shift, records, totals),
      records,
    };
  }, [user, shift, branch, records]);
}

/** The till works out its own shifts' reports, queue included. Any other report, and all history, is the server's. */
export function useReportView(id: string) {
  const user = useUser();
  const held = useHeldReport(id);
  const isPending = useUnsent().some(({ item }) => item.shiftId === id && !item.failure);
  const {
    data: report,
    error,
    refetch,
  } = useApi(reportsApi.read, { params: { id } }, { enabled: !isPending, pollMs: POLL_MS });

  // Whichever of the two hears of a decision first tells the other.
  const isOutOfStep = !isPending && report?.userId === user.id && report.status !== (held?.shift.status ?? 'approved');
  useEffect(() => {
    if (isOutOfStep) void Promise.all([till.refresh(), refetch()]);
  }, [isOutOfStep, refetch]);

  const view = held ? { ...held, revised: null, history: report?.history ?? [] } : report && viewOf(report);
  return { query: { data: view, error: held ? undefined : error, refetch }, held, isPending };
}
