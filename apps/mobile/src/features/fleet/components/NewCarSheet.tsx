import { carInput, fleetApi, type FleetCar } from '@crm/core/fleet';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FormSheet, NumberField, TextField, useSchemaForm } from '@/components/form';
import { toast } from '@/components/ui';
import { api } from '@/services/api';
import { newId } from '@/services/ids';

export function NewCarSheet({ onAdded, onClose }: { onAdded?: (car: FleetCar) => void; onClose: () => void }) {
  const { t } = useTranslation();
  const blank = { id: newId(), color: 'white', transmission: 'mechanical', fuel: 'petrol' } as const;
  const form = useSchemaForm(carInput, blank, async (body) => {
    const car = await api(fleetApi.addCar, { body });
    toast(t('fleet.carAdded'));
    onClose();
    onAdded?.(car);
  });
  const { control } = form;
  const choice = (name: 'color' | 'transmission' | 'fuel') => ({
    control,
    name,
    label: t(`fleet.${name}`),
    options: carInput.shape[name].options.map((value) => ({ value, label: t(`fleet.${value}`) })),
  });

  return (
    <FormSheet title={t('fleet.addCar')} form={form} onClose={onClose}>
      <TextField control={control} name="brand" label={t('fleet.brand')} />
      <TextField control={control} name="model" label={t('fleet.model')} />
      <NumberField control={control} name="year" label={t('fleet.year')} inputMode="numeric" />
      <TextField control={control} name="plate" label={t('fleet.plate')} autoCapitalize="characters" />
      <TextField control={control} name="callSign" label={t('fleet.callSign')} autoCapitalize="characters" />
      <ChoiceField {...choice('color')} look="select" />
      <ChoiceField {...choice('transmission')} look="chips" />
      <ChoiceField {...choice('fuel')} look="chips" />
    </FormSheet>
  );
}
