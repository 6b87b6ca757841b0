import type { ShiftRecord } from '@crm/core/shifts';
import { useTranslation } from 'react-i18next';
import { usePending } from '@/services/till';
import { Pill } from '../ui';

/** Whether a money record is voided, and whether the server has it yet. */
export function RecordPills({ record }: { record: Pick<ShiftRecord, 'id' | 'voided'> }) {
  const { t } = useTranslation();
  const pending = usePending(record.id);
  return (
    <>
      {record.voided && <Pill label={t('common.voided')} />}
      {pending === 'waiting' && <Pill tone="orange" label={t('common.pending')} />}
      {pending === 'failed' && <Pill tone="red" label={t('common.failed')} />}
    </>
  );
}
