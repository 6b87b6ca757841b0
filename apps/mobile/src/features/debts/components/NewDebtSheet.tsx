import { debtInput, debtTermsForm } from '@crm/core/debts';
import type { Shift } from '@crm/core/shifts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, FormSheet, ToggleField, useSchemaForm } from '@/components/form';
import { confirmOverdraft, useDrawer } from '@/components/records';
import { toast } from '@/components/ui';
import { newId } from '@/services/ids';
import { till } from '@/services/till';
import { DebtTermsFields, useBlankTerms } from './DebtTermsFields';

const schema = debtTermsForm.extend(debtInput.pick({ amount: true, cashLent: true }).shape);

export function NewDebtSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const drawer = useDrawer(shift);
  const form = useSchemaForm(schema, { ...useBlankTerms(), amount: '', cashLent: false }, async (debt) => {
    if (debt.cashLent && !(await confirmOverdraft({ kind: 'expense', method: 'cash', amount: debt.amount }, drawer)))
      return;
    await till.createDebt({ ...debt, id, shiftId: shift.id });
    toast(t('common.saved'));
    onClose();
  });

  return (
    <FormSheet title={t('debts.newDebt')} form={form} onClose={onClose}>
      <AmountField control={form.control} name="amount" label={t('common.amount')} />
      <DebtTermsFields control={form.control} />
      <ToggleField control={form.control} name="cashLent" label={t('debts.cashLent')} hint={t('debts.cashLentHint')} />
    </FormSheet>
  );
}
