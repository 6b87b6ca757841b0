import { isEditable } from '@crm/core/shifts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { goBack, Screen } from '@/components/layout';
import { Blank, Skeleton } from '@/components/ui';
import { ShiftGate } from '@/features/shifts';
import { selectBranch, useBranch, useShifts, useTillReady, useWorkingShift } from '@/services/till';
import { Desk } from '../components/Desk';

export function CashScreen() {
  const shift = useWorkingShift();
  return <ShiftGate>{shift && <Desk key={shift.id} shift={shift} />}</ShiftGate>;
}

/** The desk for a rejected shift, which the Cash tab no longer writes to once a newer one is open. */
export function ForgottenEntryScreen() {
  const { t } = useTranslation();
  const { shiftId } = useLocalSearchParams<{ shiftId?: string }>();
  const shift = useShifts().find((one) => one.id === shiftId && isEditable(one));
  const branch = useBranch();
  const isReady = useTillReady();
  const title = t('cash.forgotten');

  if (shift && shift.branchId === branch?.id) return <Desk shift={shift} title={title} onSaved={goBack} />;
  const action = shift && { label: t('cash.switchBranch'), onPress: () => void selectBranch(shift.branchId) };
  return (
    <Screen title={title}>
      {isReady ? (
        <Blank icon="lock-closed-outline" hint={t(shift ? 'cash.inOtherBranch' : 'cash.notEditable')} action={action} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
