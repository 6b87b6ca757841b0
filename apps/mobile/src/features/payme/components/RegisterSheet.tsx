import { fillPath } from '@crm/core/contract';
import { paymeApi, registerInput, type PaymeRegister } from '@crm/core/payme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField, FormSheet, Labelled, TextField, ToggleField, useSchemaForm } from '@/components/form';
import { Text, toast } from '@/components/ui';
import { api, apiUrl } from '@/services/api';
import { newId } from '@/services/ids';

/** A stored key is never sent back, so a blank one means "keep it". */
const withOldKey = registerInput.extend({ key: registerInput.shape.key.nullish() });
const withNewKey = withOldKey.extend({ key: withOldKey.shape.key.refine(Boolean) });
const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const;

export function RegisterSheet({ register, onClose }: { register?: PaymeRegister; onClose: () => void }) {
  const { t } = useTranslation();
  const [id] = useState(() => register?.id ?? newId());
  const form = useSchemaForm(register ? withOldKey : withNewKey, register ?? {}, async ({ key, ...fields }) => {
    if (register) await api(paymeApi.updateRegister, { params: { id }, body: { ...fields, key: key ?? undefined } });
    else await api(paymeApi.createRegister, { body: { ...fields, id, key: key ?? '' } });
    toast(t('common.saved'));
    onClose();
  });
  const { control } = form;

  return (
    <FormSheet title={register?.name ?? t('payme.addRegister')} form={form} onClose={onClose}>
      {register && (
        <Labelled label={t('payme.endpoint')} hint={t('payme.endpointHint')}>
          <Text selectable variant="label" ink="blue">
            {apiUrl(fillPath(paymeApi.merchant.path, { registerId: id }))}
          </Text>
        </Labelled>
      )}
      <TextField control={control} name="name" label={t('common.name')} />
      <TextField control={control} name="merchantId" label={t('payme.merchantId')} {...EXACT} />
      <TextField
        control={control}
        name="key"
        label={t('payme.key')}
        hint={register && t('payme.keyHint')}
        nullable
        secureTextEntry
        autoComplete="new-password"
        {...EXACT}
      />
      <ToggleField control={control} name="isTest" label={t('payme.testKey')} hint={t('payme.testKeyHint')} />
      <TextField
        control={control}
        name="accountField"
        label={t('payme.accountField')}
        hint={t('payme.accountFieldHint')}
        {...EXACT}
      />
      <AmountField control={control} name="minAmount" label={t('payme.minAmount')} nullable />
      <AmountField control={control} name="maxAmount" label={t('payme.maxAmount')} nullable />
    </FormSheet>
  );
}
