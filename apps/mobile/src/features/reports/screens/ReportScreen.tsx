import type { Topic } from '@crm/core/reports';
import { isEditable } from '@crm/core/shifts';
import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layout';
import { ErrorNotice, IconButton, Loaded, Notice } from '@/components/ui';
import { useReadOnSight } from '@/features/notifications';
import { useAction } from '@/hooks';
import { useOnline } from '@/services/connection';
import { sharePdf } from '@/services/documents';
import { useUser } from '@/services/session';
import { DecisionBar, SubmitForOwner } from '../components/AdminActions';
import { CommentCard, FixList, SubmitBar, SwitchToBranch } from '../components/CashierActions';
import { CountSheet } from '../components/CountSheet';
import { AfterApproval, SinceRejection } from '../components/ReportChanges';
import { ReportFigures } from '../components/ReportFigures';
import { ReportHistory } from '../components/ReportHistory';
import { DecidedByAnother, FlagList, ReportHeading, SubmissionNote, TakingsHero } from '../components/ReportSummary';
import { useClosing } from '../hooks/useClosing';
import { useReportView } from '../hooks/useReportView';
import { useWording } from '../hooks/useWording';
import { printedReport } from '../printed';
import { openRecords } from '../topics';
import type { ReportView } from '../types';

function Report({ id }: { id: string }) {
  const user = useUser();
  const isOnline = useOnline();
  const { query, held, isPending } = useReportView(id);
  const view = query.data;
  const wording = useWording(view?.shift.timezone);
  const { t } = wording;
  const isCounted = !!view?.totals.countedCash;
  const closing = useClosing(id, isCounted);
  const pdf = useAction((shown: ReportView) => sharePdf(printedReport(shown, wording)), { refresh: false });
  useReadOnSight(id);

  const canWrite = !!held && isEditable(held.shift);
  const isRejected = view?.shift.status === 'rejected';
  const onOpen = (topic: Topic) => openRecords(id, topic);

  function footerFor(shown: ReportView) {
    const { shift } = shown;
    if (canWrite) return <SubmitBar closing={closing} isCounted={isCounted} />;
    if (isEditable(shift))
      return shift.userId === user.id ? <SwitchToBranch shift={shift} /> : <SubmitForOwner shiftId={id} />;
    return shift.status === 'submitted' && user.role === 'admin' && !isPending && <DecisionBar view={shown} />;
  }

  return (
    <Screen
      title={t('reports.report')}
      actions={
        view && (
          <IconButton icon="share-outline" ink="white" label={t('reports.sharePdf')} onPress={() => pdf.run(view)} />
        )
      }
      dirty={closing.comment !== ''}
      footer={view && footerFor(view)}
    >
      <ErrorNotice error={pdf.error} />
      <Loaded query={query}>
        {(shown) => (
          <>
            <ReportHeading view={shown} isPending={isPending} />
            <DecidedByAnother view={shown} />
            {isPending && !isOnline && <Notice icon="cloud-offline" text={t('reports.waitsToSync')} />}
            {isRejected && (
              <Notice tone="red" icon="arrow-undo" title={t('common.reason')} text={shown.shift.rejectReason ?? ''} />
            )}
            {isRejected && canWrite && <FixList view={shown} onOpen={onOpen} />}
            {isRejected && canWrite && <CommentCard closing={closing} />}
            <TakingsHero view={shown} onOpen={onOpen} />
            <SubmissionNote view={shown} />
            <SinceRejection view={shown} onOpen={onOpen} />
            <AfterApproval view={shown} onOpen={onOpen} />
            <FlagList view={shown} onOpen={onOpen} />
            <ReportFigures view={shown} onOpen={onOpen} />
            {!isRejected && canWrite && <CommentCard closing={closing} />}
            <ReportHistory view={shown} />
            {closing.counting && (
              <CountSheet
                expected={shown.totals.expectedCash}
                beforeSubmit={closing.counting === 'beforeSubmit'}
                onSave={closing.saveCount}
                onClose={closing.stopCount}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function ReportScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Report key={id} id={id} />;
}
