import { money } from '@crm/core/money';
import { kpiAmount, kpiEntryInput, payrollApi, type KpiElement, type PayrollLine } from '@crm/core/payroll';
import type { User } from '@crm/core/staff';
import type { Day } from '@crm/core/time';
import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField, ChoiceField, FormSheet, MomentField, NumberField, useSchemaForm } from '@/components/form';
import { Blank, LoadFailure, Sheet, Skeleton, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { api } from '@/services/api';
import { useApi } from '@/services/queries';

interface KpiEntrySheetProps {
  person: User;
  date: Day;
  /** The entry to correct. Its day and element stay, since changing them would add a second entry. */
  line?: PayrollLine;
  onClose: () => void;
}

const entryForm = kpiEntryInput.extend({ amount: money.nullable() });

/** An amount that today's formula would not give is offered again, so that saving does not change it unseen. */
function amountToKeep(line: PayrollLine | undefined, element: KpiElement | undefined) {
  return line && element && kpiAmount(element, line.value ?? 0) !== line.amount ? line.amount : null;
}

function EntryForm({ person, date, line, elements, onClose }: KpiEntrySheetProps & { elements: KpiElement[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const first = elements.find(({ source }) => source === 'manual') ?? elements[0];
  const form = useSchemaForm(
    entryForm,
    {
      userId: person.id,
      date: line?.date ?? date,
      elementId: first?.id,
      value: line?.value ?? undefined,
      amount: amountToKeep(line, first),
    },
    async ({ amount, ...entry }) => {
      await api(payrollApi.enterKpi, { body: { ...entry, amount: amount ?? undefined } });
      onClose();
    },
  );
  const { control } = form;
  const elementId = useWatch({ control, name: 'elementId' });
  const element = elements.find(({ id }) => id === elementId);
  const options = elements.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormSheet title={person.name} form={form} onClose={onClose}>
      {line ? (
        <Text variant="strong">{`${line.label} · ${format.day(line.date)}`}</Text>
      ) : (
        <>
          <ChoiceField control={control} name="elementId" label={t('payroll.element')} look="chips" options={options} />
          <MomentField control={control} name="date" label={t('common.date')} />
        </>
      )}
      <NumberField
        control={control}
        name="value"
        label={t('payroll.value')}
        hint={element && t('payroll.valueHint', { target: format.number(element.target), weight: element.weight })}
      />
      <AmountField control={control} name="amount" label={t('common.amount')} hint={t('payroll.amountHint')} nullable />
    </FormSheet>
  );
}

export function KpiEntrySheet(props: KpiEntrySheetProps) {
  const { t } = useTranslation();
  const { line, onClose } = props;
  const { data, error, refetch } = useApi(payrollApi.elements, { query: { limit: 1000 } });
  const elements = data?.items.filter(({ id, archived }) => (line ? id === line.id : !archived));
  if (elements?.length) return <EntryForm {...props} elements={elements} />;

  function defineElements() {
    onClose();
    router.push('/kpi');
  }
  const waiting = error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeleton rows={2} />;
  return (
    <Sheet title={t('payroll.enterKpi')} onClose={onClose}>
      {elements ? (
        <Blank
          icon="speedometer-outline"
          hint={t('payroll.noElements')}
          action={{ label: t('payroll.elements'), onPress: defineElements }}
        />
      ) : (
        waiting
      )}
    </Sheet>
  );
}
