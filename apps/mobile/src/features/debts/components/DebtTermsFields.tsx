import { priority } from '@crm/core/debts';
import { addDays } from '@crm/core/time';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceField, MomentField } from '@/components/form';
import { ChipChoice } from '@/components/ui';
import { useFormat } from '@/hooks';
import { DebtorPicker, type TermsControl, type TermsValues } from './DebtorPicker';

const USUAL_DAYS = 7;
const OFFERED_DAYS = [3, USUAL_DAYS, 30];

export function useBlankTerms(): TermsValues {
  const dueDate = addDays(useFormat().today(), USUAL_DAYS);
  return { debtorId: null, debtorName: '', phone: '', dueDate, priority: 'normal' };
}

/** Who owes and by when, for any form whose schema extends `debtTermsForm`. */
export function DebtTermsFields<Values extends TermsValues, Output>(props: {
  control: Control<Values, unknown, Output>;
}) {
  const { t } = useTranslation();
  const today = useFormat().today();
  // A Control is invariant in its values, though these fields touch only their own.
  const control = props.control as unknown as TermsControl;
  const dueDate = useController({ control, name: 'dueDate' }).field;
  const terms = OFFERED_DAYS.map((days) => ({ value: addDays(today, days), label: t('debts.inDays', { days }) }));
  const priorities = priority.options.map((value) => ({ value, label: t(`debts.${value}`) }));

  return (
    <>
      <DebtorPicker control={control} />
      <View className="gap-1">
        <MomentField control={control} name="dueDate" label={t('debts.dueDate')} />
        <ChipChoice options={terms} value={dueDate.value} onChange={dueDate.onChange} />
      </View>
      <ChoiceField control={control} name="priority" label={t('debts.priority')} options={priorities} />
    </>
  );
}
