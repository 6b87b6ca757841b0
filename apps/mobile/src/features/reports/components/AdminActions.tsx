import { reportsApi } from '@crm/core/reports';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReasonSheet } from '@/components/form';
import { Button, ErrorNotice, Notice, toast } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { nextToReview } from '../hooks/useReviewQueue';
import type { ReportView } from '../types';

/** Approval is final and brings up the next report, which the second tap of a double tap must not approve unseen. */
const ARMING_MS = 700;

function useIsArmed(version: number): boolean {
  const [armed, setArmed] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(() => setArmed(version), ARMING_MS);
    return () => clearTimeout(timer);
  }, [version]);
  return armed === version;
}

export function DecisionBar({ view }: { view: ReportView }) {
  const { t } = useTranslation();
  const { id, version } = view.shift;
  const [firstSeen] = useState(version);
  /** The version on screen when Reject was tapped: the sheet hides any later one. */
  const [rejecting, setRejecting] = useState<number>();
  const isArmed = useIsArmed(version);

  async function moveOn(said: string) {
    toast(said);
    // The decision is saved, so failing to find the next report must not read as its failure.
    const next = await nextToReview(view).catch(() => undefined);
    if (next) router.replace(`/shifts/${next}`);
  }
  const approve = useAction(async () => {
    await api(reportsApi.approve, { params: { id }, body: { version } });
    await moveOn(t('reports.approved'));
  });
  async function reject(seen: number, reason: string) {
    await api(reportsApi.reject, { params: { id }, body: { version: seen, reason } });
    await moveOn(t('reports.rejected'));
  }

  return (
    <>
      {version !== firstSeen && !approve.error && <Notice tone="orange" text={t('reports.changedMeanwhile')} />}
      <ErrorNotice error={approve.error} />
      <View className="flex-row gap-2">
        <Button
          kind="softDanger"
          icon="arrow-undo-outline"
          label={t('reports.reject')}
          className="flex-1"
          onPress={() => setRejecting(version)}
        />
        <Button
          kind="success"
          icon="checkmark"
          label={t('reports.approve')}
          className="flex-1"
          disabled={!isArmed}
          busy={approve.isBusy}
          onPress={approve.run}
        />
      </View>
      {rejecting !== undefined && (
        <ReasonSheet
          title={t('reports.rejectTitle')}
          confirmLabel={t('reports.reject')}
          suggestions={[
            t('reports.reasonRecount'),
            t('reports.reasonShortage'),
            t('reports.reasonMissing'),
            t('reports.reasonVoids'),
          ]}
          onConfirm={(reason) => reject(rejecting, reason)}
          onClose={() => setRejecting(undefined)}
        />
      )}
    </>
  );
}

export function SubmitForOwner({ shiftId }: { shiftId: string }) {
  const { t } = useTranslation();
  /** Made when the sheet opens, so that trying again after a lost reply submits once. */
  const [submissionId, setSubmissionId] = useState<string>();
  return (
    <>
      <Button kind="outline" label={t('reports.submitForOwner')} onPress={() => setSubmissionId(newId())} />
      {submissionId !== undefined && (
        <ReasonSheet
          title={t('reports.submitForOwner')}
          message={t('reports.submitForOwnerHint')}
          confirmLabel={t('reports.submit')}
          suggestions={[t('reports.leftOpen'), t('reports.phoneLost')]}
          onConfirm={(reason) =>
            api(reportsApi.submit, { params: { id: shiftId }, body: { id: submissionId, reason } })
          }
          onClose={() => setSubmissionId(undefined)}
        />
      )}
    </>
  );
}
