import type { Money } from '@crm/core/money';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useAction } from '@/hooks';
import { till, useBranch } from '@/services/till';

/** What a cashier does to finish her shift: count, comment and submit. */
export function useClosing(shiftId: string, isCounted: boolean) {
  const { t } = useTranslation();
  const mustCount = !!useBranch()?.countRequired && !isCounted;
  const [comment, setComment] = useState('');
  const [counting, setCounting] = useState<'alone' | 'beforeSubmit'>();

  async function send(countedCash?: Money) {
    await till.submitShift(shiftId, { countedCash, reason: comment.trim() || undefined });
    setComment('');
    toast(t('reports.submitted'));
  }

  return {
    comment,
    setComment,
    counting,
    startCount: () => setCounting('alone'),
    stopCount: () => setCounting(undefined),
    saveCount: (countedCash: Money) =>
      counting === 'beforeSubmit' ? send(countedCash) : till.saveCount(shiftId, { countedCash }),
    submit: useAction(() => (mustCount ? setCounting('beforeSubmit') : send()), { refresh: false }),
  };
}

export type Closing = ReturnType<typeof useClosing>;
