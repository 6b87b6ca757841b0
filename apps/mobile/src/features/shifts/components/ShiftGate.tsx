import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Blank, Button, Card, Hero, LoadFailure, Sheet, Skeleton } from '@/components/ui';
import { useUser } from '@/services/session';
import {
  selectBranch,
  till,
  useBranch,
  useShifts,
  useSyncStatus,
  useTillReady,
  useWorkingShift,
} from '@/services/till';
import { OpenShiftForm } from './OpenShiftForm';
import { RejectionBanners } from './ShiftStatus';

function Connecting() {
  const { problem } = useSyncStatus();
  return problem ? <LoadFailure error={problem} onRetry={() => till.refresh()} /> : <Skeleton rows={3} />;
}

function Closed() {
  const { t } = useTranslation();
  const isAdmin = useUser().role === 'admin';
  const branch = useBranch();
  const shifts = useShifts();
  const elsewhere = shifts.find(({ status }) => status === 'open');

  if (!branch) {
    const action = isAdmin && { label: t('shifts.firstBranch'), onPress: () => router.push('/branches') };
    return (
      <Blank icon="storefront-outline" hint={t(isAdmin ? 'shifts.noBranches' : 'shifts.notAssigned')} action={action} />
    );
  }
  if (elsewhere) {
    const action = { label: t('shifts.goThere'), onPress: () => void selectBranch(elsewhere.branchId) };
    return <Blank icon="storefront-outline" hint={t('shifts.openElsewhere')} action={action} />;
  }
  const last = shifts[0];
  return (
    <>
      <Hero
        label={branch.name}
        value={t('shifts.none')}
        icon="time-outline"
        figures={last && [{ label: t('shifts.lastShift'), value: t('shifts.awaitingReview') }]}
      />
      <Card>
        <OpenShiftForm />
      </Card>
    </>
  );
}

function NextShift() {
  const { t } = useTranslation();
  const [isOpening, setIsOpening] = useState(false);
  const close = () => setIsOpening(false);
  return (
    <>
      <Button kind="link" label={t('shifts.next')} onPress={() => setIsOpening(true)} />
      {isOpening && (
        <Sheet title={t('shifts.next')} onClose={close}>
          <OpenShiftForm onOpened={close} />
        </Sheet>
      )}
    </>
  );
}

/** Shows its children only while the user has a shift to write to, and otherwise the way to open one. */
export function ShiftGate({ children }: { children: ReactNode }) {
  const isReady = useTillReady();
  const shift = useWorkingShift();
  const hasRejected = useShifts().some(({ status }) => status === 'rejected');

  if (!isReady || !shift) return <Screen>{isReady ? <Closed /> : <Connecting />}</Screen>;
  return (
    <View className="flex-1 bg-page">
      {hasRejected && (
        <View className="flex-row items-center px-3 pt-2">
          <View className="flex-1 gap-2">
            <RejectionBanners />
          </View>
          {shift.status === 'rejected' && <NextShift />}
        </View>
      )}
      {children}
    </View>
  );
}
