import { reviewApi, type ReportRow } from '@crm/core/reports';
import type { Shift, ShiftFilter } from '@crm/core/shifts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { List, Screen } from '@/components/layout';
import type { BlankProps } from '@/components/ui';
import { usePages } from '@/services/queries';
import { useUser } from '@/services/session';
import { useBranch, useShifts } from '@/services/till';
import { ExportButton } from '../components/ExportButton';
import { ReportCard } from '../components/ReportCard';
import { isFiltered, ShiftFilters } from '../components/ShiftFilters';
import { useHeldReport } from '../hooks/useReportView';

function HeldCard({ id }: { id: string }) {
  const held = useHeldReport(id);
  if (!held) return null;
  const { shift, totals, flags } = held;
  return <ReportCard withStatus row={{ ...shift, takings: totals.takings, difference: totals.difference, flags }} />;
}

export function ShiftsScreen() {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const { branchId } = useLocalSearchParams<{ branchId?: string }>();
  const [filter, setFilter] = useState<ShiftFilter>({ branchId });
  const pages = usePages(reviewApi.list, { query: filter });

  // The till's own shifts come first: they are there without a connection, and ahead of the server.
  const here = useBranch()?.id;
  const held = useShifts().filter((shift) => shift.branchId === here && !isFiltered(filter));
  const fetched = pages.items?.filter((row) => !held.some(({ id }) => id === row.id));
  const items: (Shift | ReportRow)[] | undefined = held.length > 0 ? [...held, ...(fetched ?? [])] : fetched;

  const blank: BlankProps = isFiltered(filter)
    ? {
        icon: 'funnel-outline',
        hint: t('reports.noMatches'),
        action: { label: t('reports.clearFilters'), onPress: () => setFilter({}) },
      }
    : { icon: 'document-text-outline', hint: t('reports.noShifts') };

  return (
    <Screen title={t('reports.shifts')} actions={isAdmin && <ExportButton filter={filter} />} scroll={false}>
      <List
        rows={{ ...pages, items }}
        keyOf={({ id }) => id}
        row={(row) => ('takings' in row ? <ReportCard withStatus row={row} /> : <HeldCard id={row.id} />)}
        header={<ShiftFilters isAdmin={isAdmin} filter={filter} onChange={setFilter} />}
        blank={blank}
      />
    </Screen>
  );
}
