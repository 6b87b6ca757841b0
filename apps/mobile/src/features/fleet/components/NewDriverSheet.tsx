import { driverInput, fleetApi } from '@crm/core/fleet';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormSheet, MomentField, TextField, useSchemaForm } from '@/components/form';
import { ErrorNotice } from '@/components/ui';
import { useFormat } from '@/hooks';
import { api } from '@/services/api';
import { newId } from '@/services/ids';
import { useApi } from '@/services/queries';

const NAMES = ['lastName', 'firstName', 'middleName'] as const;
const DATES = ['licenseIssued', 'licenseExpires', 'birthDate', 'hireDate'] as const;

export function NewDriverSheet({ onAdded, onClose }: { onAdded: (driverId: string) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const rules = useApi(fleetApi.workRules, {});
  const blank = { id: newId(), licenseCountry: 'UZB', hireDate: useFormat().today() };
  const form = useSchemaForm(driverInput, blank, async (body) => {
    const { driverId } = await api(fleetApi.addDriver, { body });
    onClose();
    onAdded(driverId);
  });
  const { control } = form;

  return (
    <FormSheet title={t('fleet.addDriver')} form={form} onClose={onClose}>
      {NAMES.map((name) => (
        <TextField key={name} control={control} name={name} label={t(`fleet.${name}`)} autoCapitalize="words" />
      ))}
      <TextField control={control} name="phone" label={t('common.phone')} inputMode="tel" />
      <TextField control={control} name="licenseNumber" label={t('fleet.license')} autoCapitalize="characters" />
      <TextField
        control={control}
        name="licenseCountry"
        label={t('fleet.licenseCountry')}
        autoCapitalize="characters"
        maxLength={3}
      />
      {DATES.map((name) => (
        <MomentField key={name} control={control} name={name} label={t(`fleet.${name}`)} />
      ))}
      <ChoiceField
        control={control}
        name="workRuleId"
        look="chips"
        label={t('fleet.workRule')}
        options={rules.data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? []}
      />
      <ErrorNotice error={rules.error} />
    </FormSheet>
  );
}
