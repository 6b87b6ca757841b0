import type { Shift } from '@crm/core/shifts';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Sheet } from '@/components/ui';
import { useBranch, useWorkingShift } from '@/services/till';

interface InShiftProps {
  title: string;
  onClose: () => void;
  children: (shift: Shift) => ReactElement;
}

/** Stands in for a sheet that writes to a shift while there is none, before anything is typed. */
export function InShift({ title, onClose, children }: InShiftProps) {
  const { t } = useTranslation();
  const shift = useWorkingShift();
  const branch = useBranch();
  if (shift && shift.branchId === branch?.id) return children(shift);

  function leave() {
    onClose();
    router.navigate('/cash');
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Blank
        icon="time-outline"
        tone="orange"
        hint={t('debts.needsShift')}
        action={{ label: t('debts.toCashDesk'), onPress: leave }}
      />
    </Sheet>
  );
}
