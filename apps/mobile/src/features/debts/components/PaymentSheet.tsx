import { debtPaymentInput, type Debt } from '@crm/core/debts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, FormSheet, useSchemaForm } from '@/components/form';
import { useMethodOptions } from '@/components/records';
import { Chip, ChipRow, toast } from '@/components/ui';
import { newId } from '@/services/ids';
import { till } from '@/services/till';

const schema = debtPaymentInput.pick({ amount: true, method: true });

export function PaymentSheet({ debt, onClose }: { debt: Debt; onClose: () => void }) {
  const { t } = useTranslation();
  const [id] = useState(newId);
  const methods = useMethodOptions();
  const form = useSchemaForm(schema, { amount: '', method: 'cash' }, async (payment) => {
    await till.payDebt(debt.id, { ...payment, id });
    toast(t('debts.accepted', { sum: payment.amount }));
    onClose();
  });

  return (
    <FormSheet title={debt.debtorName} form={form} saveLabel={t('debts.acceptPayment')} onClose={onClose}>
      <AmountField control={form.control} name="amount" label={t('common.amount')} autoFocus />
      <ChipRow>
        <Chip
          label={t('debts.inFull', { sum: debt.remaining })}
          onPress={() => form.setValue('amount', debt.remaining, { shouldValidate: true })}
        />
      </ChipRow>
      <ChoiceField control={form.control} name="method" label={t('common.method')} options={methods} />
    </FormSheet>
  );
}
