import { fleetApi, quickOperation } from '@crm/core/fleet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountField, ChoiceField, TextBox, TextField, useSchemaForm } from '@/components/form';
import { Button, ErrorNotice, Sheet } from '@/components/ui';
import { api } from '@/services/api';
import { isOffline } from '@/services/errors';
import { errorText } from '@/services/i18n';
import { newId } from '@/services/ids';
import { useApi } from '@/services/queries';
import { useTypedSearch } from '../hooks/useTypedSearch';
import { DriverRow } from './DriverRow';

const RECHECK_MS = 5000;
const typedPart = quickOperation.omit({ driverId: true });

export function QuickOperationSheet({ onSent, onClose }: { onSent: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  const { q, isTyping, input } = useTypedSearch();
  const match = useApi(fleetApi.match, { query: { q } }, { enabled: q !== '', pollMs: RECHECK_MS });
  // A lost connection does not unmake a match, so Send can be pressed again.
  const problem = match.data && isOffline(match.error) ? null : match.error;
  // Money goes only to a driver who is on the screen and matches the text as it now stands.
  const driver = isTyping || problem ? undefined : match.data;

  const form = useSchemaForm(typedPart, { id: newId(), type: 'credit', amount: '' }, async (values) => {
    if (!driver) return;
    await api(fleetApi.post, { body: { ...values, driverId: driver.driverId } });
    onSent();
  });
  const { control, save } = form;
  const types = [
    { value: 'credit', label: t('fleet.credit'), tone: 'green' },
    { value: 'debit', label: t('fleet.debit'), tone: 'red' },
  ] as const;

  return (
    <Sheet
      title={t('fleet.quick')}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button label={t('fleet.send')} disabled={!driver} busy={save.isBusy} onPress={save.run} />
        </>
      }
    >
      <TextBox
        {...input}
        label={t('fleet.callSignOrPhone')}
        autoCapitalize="characters"
        autoCorrect={false}
        error={problem && !isTyping ? errorText(problem) : undefined}
      />
      {driver && (
        <View aria-live="polite" className="rounded-2xl border border-border">
          <DriverRow driver={driver} />
        </View>
      )}
      <ChoiceField control={control} name="type" label={t('fleet.type')} options={types} />
      <AmountField control={control} name="amount" label={t('common.amount')} />
      <TextField control={control} name="comment" label={t('common.comment')} />
    </Sheet>
  );
}
