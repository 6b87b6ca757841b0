import { absolute, add, isNegative, isPositive, subtract, sum, ZERO, type Money } from '@crm/core/money';
import { cashDue, type Method, type Sale } from '@crm/core/sales';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountBox, isAmount } from '@/components/form';
import { Button, ErrorNotice, Figure, IconButton, Sheet } from '@/components/ui';
import { useAction, useFormat } from '@/hooks';
import { METHODS } from '../constants/methods';

interface SplitSheetProps {
  total: Money;
  step: Money | null;
  onConfirm: (payments: Sale['payments']) => unknown;
  onClose: () => void;
}

export function SplitSheet({ total, step, onConfirm, onClose }: SplitSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [typed, setTyped] = useState<Record<Method, string>>({ cash: '', card: '', terminal: '', debt: '' });
  const partOf = (method: Method) => (isAmount(typed[method]) ? typed[method] : ZERO);
  const payments = METHODS.map(({ method }) => ({ method, amount: partOf(method) })).filter(({ amount }) =>
    isPositive(amount),
  );
  const left = subtract(total, sum(payments.map(({ amount }) => amount)));
  const isReadable = Object.values(typed).every((text) => text === '' || isAmount(text));
  const due = cashDue(partOf('cash'), step);
  const confirm = useAction(() => onConfirm(payments), { refresh: false });

  const footer = (
    <>
      <ErrorNotice error={confirm.error} />
      <Figure
        strong
        label={t(isNegative(left) ? 'sales.over' : 'sales.left')}
        value={format.money(absolute(left))}
        ink={left === ZERO ? 'green' : 'red'}
      />
      <Button label={t('sales.confirm')} disabled={left !== ZERO || !isReadable} onPress={confirm.run} />
    </>
  );

  return (
    <Sheet title={t('sales.split')} dirty={payments.length > 0} footer={footer} onClose={onClose}>
      <Figure label={t('common.total')} value={format.money(total)} />
      {METHODS.map(({ method }) => {
        const label = t(`common.${method}`);
        const set = (text: string) => setTyped({ ...typed, [method]: text });
        return (
          <AmountBox
            key={method}
            label={label}
            value={typed[method]}
            onChange={set}
            hint={
              method === 'cash' && due !== partOf('cash') ? `${t('sales.dueInCash')}: ${format.money(due)}` : undefined
            }
            trailing={
              <IconButton
                icon="add-circle-outline"
                ink="blue"
                label={t('sales.restBy', { method: label })}
                disabled={!isPositive(left)}
                onPress={() => set(add(partOf(method), left))}
                className="h-12 w-12 bg-tint-blue"
              />
            }
          />
        );
      })}
    </Sheet>
  );
}
