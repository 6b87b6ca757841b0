import {
  categoryKey,
  ledgerTotal,
  recordsBehind,
  reportsApi,
  voidOf,
  type LedgerLine,
  type Topic,
} from '@crm/core/reports';
import { isEditable } from '@crm/core/shifts';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { List, Screen } from '@/components/layout';
import { VoidSheet } from '@/components/records';
import { Button, Card, Figure } from '@/components/ui';
import { useApi } from '@/services/queries';
import type { VoidableKind } from '@/services/till';
import { LedgerRow, LedgerSheet } from '../components/LedgerRow';
import { useReportView } from '../hooks/useReportView';
import { useWording, type Wording } from '../hooks/useWording';
import { describeEntry } from '../ledgerWording';
import { topicInAddress } from '../topics';
import type { ReportView } from '../types';

function titleOf(topic: Topic, view: ReportView | undefined, { t, names }: Wording): string {
  if ('figure' in topic) return names.figure[topic.figure];
  if ('flag' in topic) return names.flag[topic.flag];
  if ('since' in topic) return t('reports.sinceRejection');
  const category =
    'category' in topic ? view?.totals.byCategory.find((one) => categoryKey(one) === topic.category) : undefined;
  return category?.name ?? t('reports.allRecords');
}

/** A sale's debt falls only with its sale. */
function voidableKind(line: LedgerLine): VoidableKind | undefined {
  const { kind, record } = line;
  const isFixed = kind === 'failed' || kind === 'cartRemovals' || voidOf(line) || (kind === 'debts' && record.saleId);
  return isFixed ? undefined : kind;
}

function LedgerTotal({ topic, lines, view }: { topic: Topic; lines: LedgerLine[]; view: ReportView }) {
  const { t, format, figure } = useWording();
  const { totals, revised } = view;
  const label = t('reports.recordCount', { number: lines.length });
  const isDrawer = 'figure' in topic && topic.figure === 'expectedCash';
  // Other lists mix money in with money out, and their sum would mean nothing.
  if (!('figure' in topic || 'category' in topic)) return null;
  return (
    <Card className="gap-1">
      {isDrawer && <Figure {...figure(totals, 'openingCash')} />}
      <Figure
        strong={!isDrawer}
        label={label}
        value={(isDrawer ? format.signedMoney : format.money)(ledgerTotal(lines))}
      />
      {isDrawer && <Figure strong {...figure(revised ?? totals, 'expectedCash')} />}
    </Card>
  );
}

export function RecordsScreen() {
  const { id, figure, flag, category, since } = useLocalSearchParams<{ id: string } & Record<string, string>>();
  const topic = useMemo(() => topicInAddress.parse({ figure, flag, category, since }), [figure, flag, category, since]);
  const { query, held } = useReportView(id);
  const view = query.data;
  const fetched = useApi(reportsApi.records, { params: { id } }, { enabled: !held });
  const records = held?.records ?? fetched.data;
  const lines = useMemo(() => records && recordsBehind(records, topic), [records, topic]);

  const wording = useWording(view?.shift.timezone);
  const { t, format } = wording;
  const [opened, setOpened] = useState<{ line: LedgerLine; voiding?: VoidableKind }>();
  const close = () => setOpened(undefined);
  function leaveFor(href: string) {
    close();
    router.push(href);
  }

  function actionsFor(line: LedgerLine) {
    const { link } = describeEntry(line, wording);
    const voiding = held && isEditable(held.shift) && voidableKind(line);
    const buttons = [
      link && <Button key="link" kind="outline" label={link.label} onPress={() => leaveFor(link.href)} />,
      held && line.kind === 'failed' && !line.record.settledReason && (
        <Button key="repair" label={t('reports.repair')} onPress={() => leaveFor('/sync')} />
      ),
      voiding && (
        <Button key="void" kind="softDanger" label={t('common.void')} onPress={() => setOpened({ line, voiding })} />
      ),
    ].filter(Boolean);
    return buttons.length > 0 && buttons;
  }

  return (
    <Screen title={titleOf(topic, view, wording)} scroll={false}>
      <List
        rows={held ? { items: lines } : { items: lines, error: fetched.error, reload: fetched.refetch }}
        keyOf={({ kind, record }) => `${kind} ${record.id}`}
        row={(line) => <LedgerRow line={line} timezone={format.timezone} onPress={() => setOpened({ line })} />}
        header={view && !!lines?.length && <LedgerTotal topic={topic} lines={lines} view={view} />}
        blank={{ icon: 'receipt-outline', hint: t('reports.noRecords') }}
      />
      {opened && !opened.voiding && (
        <LedgerSheet line={opened.line} timezone={format.timezone} footer={actionsFor(opened.line)} onClose={close} />
      )}
      {opened?.voiding && (
        <VoidSheet
          kind={opened.voiding}
          id={opened.line.record.id}
          message={describeEntry(opened.line, wording).title}
          onClose={close}
        />
      )}
    </Screen>
  );
}
