import { money, ZERO } from '@crm/core/money';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AmountField, SaveBar, useSchemaForm } from '@/components/form';
import { useFormat } from '@/hooks';
import { till, useShifts, useTillSetup } from '@/services/till';

const opening = z.object({ openingCash: money.nullable() });

function Form({ lastCount, onOpened }: { lastCount: string | null; onOpened?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(opening, { openingCash: lastCount }, async ({ openingCash }) => {
    await till.openShift({ openingCash: openingCash ?? ZERO });
    onOpened?.();
  });
  return (
    <>
      <AmountField
        nullable
        control={form.control}
        name="openingCash"
        label={t('shifts.openingCash')}
        placeholder="0"
        hint={lastCount === null ? t('shifts.openingHint') : t('shifts.lastCount', { amount: format.money(lastCount) })}
      />
      <SaveBar form={form} saveLabel={t('shifts.open')} />
    </>
  );
}

export function OpenShiftForm({ onOpened }: { onOpened?: () => void }) {
  const setup = useTillSetup();
  const latest = useShifts().find(({ branchId }) => branchId === setup?.branch.id);
  // A count that is still in the queue is newer than any the server knows.
  const isUnsent = latest && setup?.shifts.find(({ id }) => id === latest.id)?.countedCash !== latest.countedCash;
  const lastCount = (isUnsent ? latest.countedCash : null) ?? setup?.lastCount ?? null;
  return <Form key={lastCount} lastCount={lastCount} onOpened={onOpened} />;
}
