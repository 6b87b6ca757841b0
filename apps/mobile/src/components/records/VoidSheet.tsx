import { isEditable, isLive, type ShiftRecord } from '@crm/core/shifts';
import { useTranslation } from 'react-i18next';
import { till, useShifts, type VoidableKind } from '@/services/till';
import { ReasonSheet } from '../form';

/** A record can be voided by its author while its shift is open or rejected. */
export function useCanVoid() {
  const shifts = useShifts();
  return (record: Pick<ShiftRecord, 'shiftId' | 'voided'>): boolean =>
    isLive(record) && shifts.some((shift) => shift.id === record.shiftId && isEditable(shift));
}

interface VoidSheetProps {
  kind: VoidableKind;
  id: string;
  /** Says which record this is. */
  message: string;
  onClose: () => void;
}

export function VoidSheet({ kind, id, message, onClose }: VoidSheetProps) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      title={t('common.voidTitle')}
      message={message}
      confirmLabel={t('common.void')}
      suggestions={[t('common.wrongAmount'), t('common.enteredTwice'), t('common.enteredByMistake')]}
      onConfirm={(reason) => till.voidRecord(kind, id, reason)}
      onClose={onClose}
    />
  );
}
