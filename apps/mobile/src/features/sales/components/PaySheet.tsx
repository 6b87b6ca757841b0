import { debtTermsForm } from '@crm/core/debts';
import { isNegative, negate, subtract, ZERO, type Money } from '@crm/core/money';
import { BANKNOTES, cashDue, likelyTenders, partOf, roundingFor, type Method, type Sale } from '@crm/core/sales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountBox, FormSheet, isAmount, useSchemaForm } from '@/components/form';
import { Button, ChipChoice, ErrorNotice, Figure, Sheet, Text } from '@/components/ui';
import { DebtTermsFields, useBlankTerms } from '@/features/debts';
import { useAction, useFormat } from '@/hooks';
import { newId } from '@/services/ids';
import type { Terms } from '../cart/register';
import { METHODS } from '../constants/methods';
import { useRegister } from '../hooks/useRegister';
import { SplitSheet } from './SplitSheet';

type Payments = Sale['payments'];

interface PaySheetProps {
  total: Money;
  step: Money | null;
  onClose: () => void;
}

function OnDebtSheet({
  amount,
  onConfirm,
  onClose,
}: {
  amount: Money;
  onConfirm: (debt: Terms['debt']) => unknown;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(debtTermsForm, useBlankTerms(), (terms) => onConfirm({ ...terms, id: newId() }));
  return (
    <FormSheet title={t('sales.onDebt', { amount })} form={form} saveLabel={t('sales.confirm')} onClose={onClose}>
      <DebtTermsFields control={form.control} />
    </FormSheet>
  );
}

interface MethodSheetProps extends PaySheetProps {
  onChoose: (payments: Payments, change?: Money) => unknown;
  onSplit: () => void;
}

function MethodSheet({ total, step, onChoose, onSplit, onClose }: MethodSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [received, setReceived] = useState('');
  const due = cashDue(total, step);
  const change = isAmount(received) ? subtract(received, due) : undefined;
  const isShort = !!change && isNegative(change);
  const choose = useAction(
    (method: Method) => onChoose([{ method, amount: total }], method === 'cash' ? change : undefined),
    { refresh: false },
  );
  const isBarred = {
    cash: isShort || (received !== '' && !change),
    card: false,
    terminal: false,
    debt: total === ZERO,
  };

  // In the footer they lie over the disabled pay bar and the tabs, so a double tap cannot reach a tile.
  const methods = (
    <>
      <ErrorNotice error={choose.error} />
      <View className="flex-row flex-wrap gap-2">
        {METHODS.map(({ method, icon }) => (
          <Button
            key={method}
            kind={method === 'cash' ? 'success' : 'soft'}
            icon={icon}
            label={t(`common.${method}`)}
            disabled={isBarred[method]}
            onPress={() => choose.run(method)}
            className="h-14 grow basis-2/5"
          />
        ))}
      </View>
    </>
  );

  return (
    <Sheet title={t('sales.payment')} onClose={onClose} footer={methods}>
      <View className="items-center">
        <Text variant="caption">{t('common.total')}</Text>
        <Text variant="hero">{format.money(total)}</Text>
      </View>
      {due !== total && <Figure label={t('sales.dueInCash')} value={format.money(due)} />}
      <View>
        <AmountBox
          label={t('sales.received')}
          placeholder={t('sales.optional')}
          value={received}
          onChange={setReceived}
        />
        <ChipChoice
          options={likelyTenders(due, BANKNOTES.length).map((value) => ({ value, label: format.shortMoney(value) }))}
          value={received}
          onChange={setReceived}
        />
      </View>
      {change && (
        <View role="status" className={`items-center rounded-2xl py-2 ${isShort ? 'bg-tint-red' : 'bg-tint-green'}`}>
          <Text variant="label" ink={isShort ? 'red' : 'green'}>
            {t(isShort ? 'sales.short' : 'sales.change')}
          </Text>
          <Text variant="hero" ink={isShort ? 'red' : 'green'}>
            {format.money(isShort ? negate(change) : change)}
          </Text>
        </View>
      )}
      {total !== ZERO && <Button kind="link" icon="git-branch-outline" label={t('sales.split')} onPress={onSplit} />}
    </Sheet>
  );
}

/** The method, then the parts if it is split, then the debtor if any part is on debt. */
export function PaySheet({ total, step, onClose }: PaySheetProps) {
  const register = useRegister();
  const [isSplitting, setIsSplitting] = useState(false);
  const [owed, setOwed] = useState<Payments>();

  async function pay(payments: Payments, change?: Money, debt?: Terms['debt']) {
    if (!debt && partOf({ payments }, 'debt') !== ZERO) return setOwed(payments);
    const paid = payments.length === 1 ? { method: payments[0]?.method } : { payments };
    await register.pay({ ...paid, debt, rounding: roundingFor(partOf({ payments }, 'cash'), step) }, change);
    onClose();
  }

  if (owed)
    return (
      <OnDebtSheet
        amount={partOf({ payments: owed }, 'debt')}
        onConfirm={(debt) => pay(owed, undefined, debt)}
        onClose={onClose}
      />
    );
  if (isSplitting) return <SplitSheet total={total} step={step} onConfirm={pay} onClose={onClose} />;
  return (
    <MethodSheet total={total} step={step} onChoose={pay} onSplit={() => setIsSplitting(true)} onClose={onClose} />
  );
}
