import type { Flag } from '@crm/core/reports';
import { isEditable } from '@crm/core/shifts';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Avatar, Hero, IconTile, Notice, Pill, Row, RowGroup, Tap, Text } from '@/components/ui';
import { useUser } from '@/services/session';
import { FLAG_LOOKS, STATUS_TONES } from '../constants/looks';
import { useWording } from '../hooks/useWording';
import type { ReportPartProps, ReportView } from '../types';

export function ReportHeading({ view: { shift }, isPending }: { view: ReportView; isPending: boolean }) {
  const { t, names, hours } = useWording(shift.timezone);
  return (
    <View className="flex-row items-center gap-3 rounded-2xl bg-card p-3">
      <Avatar name={shift.userName} />
      <View className="flex-1">
        <Text variant="strong">{shift.userName}</Text>
        <View className="flex-row flex-wrap items-end justify-between gap-1">
          <Text variant="caption" className="shrink">{`${shift.branchName}\n${hours(shift)}`}</Text>
          <View className="flex-row gap-1">
            <Pill label={names.status[shift.status]} tone={STATUS_TONES[shift.status]} />
            {isPending && <Pill label={t('common.pending')} tone="orange" />}
          </View>
        </View>
      </View>
    </View>
  );
}

export function TakingsHero({ view: { totals }, onOpen }: ReportPartProps) {
  const { t, format, figure } = useWording();
  const receipts = { label: t('reports.receipts'), value: format.number(totals.salesCount) };
  return (
    <Tap onPress={() => onOpen({ figure: 'takings' })}>
      <Hero
        {...figure(totals, 'takings')}
        icon="wallet-outline"
        figures={[receipts, figure(totals, 'expectedCash'), figure(totals, 'difference')]}
      />
    </Tap>
  );
}

/** Drawer moves explain a flag about the count, and the shifts before explain an opening. The rest is in the history. */
function evidenceOpener({ code, count }: Flag, { view: { shift, totals }, onOpen }: ReportPartProps) {
  if (count !== undefined) return () => onOpen({ flag: code });
  if (code === 'opening_differs') return () => router.push(`/shifts?branchId=${shift.branchId}`);
  const isAboutCount = code === 'shortage' || code === 'surplus' || code === 'not_counted';
  return isAboutCount && totals.expectedCash !== null ? () => onOpen({ figure: 'expectedCash' }) : undefined;
}

export function FlagList({ view, onOpen }: ReportPartProps) {
  const { t, flagName, flagSentence } = useWording();
  const { shift, totals } = view;
  // While the shift is being worked, not having counted yet is no news.
  const flags = view.flags.filter(({ code }) => code !== 'not_counted' || !isEditable(shift));
  if (flags.length === 0)
    return totals.difference !== null && <Notice tone="green" icon="checkmark-circle" text={t('reports.allClear')} />;

  return (
    <RowGroup title={t('reports.flags')}>
      {flags.map((flag) => (
        <Row
          key={flag.code}
          leading={<IconTile {...FLAG_LOOKS[flag.code]} />}
          title={flagName(flag)}
          caption={flagSentence(flag, shift)}
          onPress={evidenceOpener(flag, { view, onOpen })}
        />
      ))}
    </RowGroup>
  );
}

/** What the last submission came with: the cashier's comment, or why an admin closed the shift. */
export function SubmissionNote({ view: { shift, history } }: { view: ReportView }) {
  const { t } = useWording();
  const last = history.filter(({ type }) => type === 'submitted').pop();
  if (isEditable(shift) || !last?.reason) return null;
  const title =
    last.userId === shift.userId ? t('reports.cashiersComment') : t('reports.submittedBy', { name: last.userName });
  return <Notice icon="chatbubble-ellipses" title={title} text={last.reason} />;
}

/** Also what an admin sees who was a moment too late with a decision of her own. */
export function DecidedByAnother({ view: { shift, history } }: { view: ReportView }) {
  const { t } = useWording();
  const user = useUser();
  const decision = history.filter(({ type }) => type === shift.status).pop();
  if (user.role !== 'admin' || !shift.reviewedBy || shift.reviewedBy === user.id || !decision) return null;
  return <Notice icon="person" text={t('reports.decidedBy', { name: decision.userName })} />;
}
