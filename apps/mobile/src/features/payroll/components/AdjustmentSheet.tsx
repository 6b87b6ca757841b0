import { adjustmentInput, adjustmentType, payrollApi } from '@crm/core/payroll';
import type { User } from '@crm/core/staff';
import type { Day } from '@crm/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, FormSheet, MomentField, TextField, useSchemaForm } from '@/components/form';
import { api } from '@/services/api';
import { newId } from '@/services/ids';

export function AdjustmentSheet({ person, date, onClose }: { person: User; date: Day; onClose: () => void }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const form = useSchemaForm(
    adjustmentInput,
    { id, userId: person.id, type: 'fine', amount: '', date, reason: '' },
    async (body) => {
      await api(payrollApi.adjust, { body });
      onClose();
    },
  );
  const { control } = form;
  const types = adjustmentType.options.map((value) => ({ value, label: t(`payroll.${value}`) }));

  return (
    <FormSheet title={person.name} form={form} onClose={onClose}>
      <ChoiceField control={control} name="type" label={t('payroll.type')} options={types} />
      <AmountField control={control} name="amount" label={t('common.amount')} />
      <TextField control={control} name="reason" label={t('common.reason')} />
      <MomentField control={control} name="date" label={t('common.date')} />
    </FormSheet>
  );
}
