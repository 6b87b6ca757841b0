import type { Flag, Topic } from '@crm/core/reports';
import { isEditable } from '@crm/core/shifts';
import { View } from 'react-native';
import { Avatar, Hero, IconTile, Notice, Pill, Row, RowGroup, Tap } from '@/components/ui';
import { FLAG_LOOKS, STATUS_TONES } from '../constants/looks';
import { useWording } from '../hooks/useWording';
import type { ReportPartProps, ReportView } from '../types';

export function ReportHeading({ view: { shift }, isPending }: { view: ReportView; isPending: boolean }) {
  const { t, names, hours } = useWording(shift.timezone);
  return (
    <Row
      leading={<Avatar name={shift.userName} />}
      title={shift.userName}
      caption={`${shift.branchName}\n${hours(shift)}`}
      trailing={
        <View className="items-end gap-1">
          <Pill label={names.status[shift.status]} tone={STATUS_TONES[shift.status]} />
          {isPending && <Pill label={t('common.pending')} tone="orange" />}
        </View>
      }
    />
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

/** A flag about the count is explained by what moved the drawer; one about the shift itself, by the history. */
function evidenceFor({ code, count }: Flag, { totals }: ReportView): Topic | undefined {
  if (count !== undefined) return { flag: code };
  const isAboutCount = code === 'shortage' || code === 'surplus' || code === 'not_counted';
  return isAboutCount && totals.expectedCash !== null ? { figure: 'expectedCash' } : undefined;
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
      {flags.map((flag) => {
        const topic = evidenceFor(flag, view);
        return (
          <Row
            key={flag.code}
            leading={<IconTile {...FLAG_LOOKS[flag.code]} />}
            title={flagName(flag)}
            caption={flagSentence(flag, shift)}
            onPress={topic && (() => onOpen(topic))}
          />
        );
      })}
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
