import { kpiElementInput, kpiSource, payrollApi, type KpiElement } from '@crm/core/payroll';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AmountField,
  ChoiceField,
  FormSheet,
  NumberField,
  TextField,
  ToggleField,
  useSchemaForm,
} from '@/components/form';
import { api } from '@/services/api';

const elementForm = kpiElementInput.extend({ archived: z.boolean() });

export function KpiElementSheet({ element, onClose }: { element?: KpiElement; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(
    elementForm,
    element ?? { name: '', weight: '', source: 'manual', archived: false },
    async (body) => {
      if (element) await api(payrollApi.updateElement, { params: { id: element.id }, body });
      else await api(payrollApi.createElement, { body });
      onClose();
    },
  );
  const { control } = form;
  const sources = kpiSource.options.map((value) => ({ value, label: t(`payroll.${value}`) }));

  return (
    <FormSheet title={element?.name ?? t('payroll.newElement')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('common.name')} />
      <AmountField control={control} name="weight" label={t('payroll.weight')} hint={t('payroll.weightHint')} />
      <NumberField control={control} name="target" label={t('payroll.target')} />
      <ChoiceField
        control={control}
        name="source"
        label={t('payroll.source')}
        hint={t('payroll.sourceHint')}
        options={sources}
      />
      {element && <ToggleField control={control} name="archived" label={t('common.archived')} />}
    </FormSheet>
  );
}
