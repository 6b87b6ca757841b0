import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice, Notice } from '@/components/ui';
import { useAction } from '@/hooks';
import type { Account } from '@/services/accounts';
import { checkPin } from '../actions';
import { PIN_TRIES, SHORTEST_PIN } from '../pin';
import { PinPad } from './PinPad';

/** Checks the PIN as soon as its last digit is in. */
export function PinCheck({ account, onRight }: { account: Account; onRight: () => unknown }) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const [misses, setMisses] = useState(account.wrongPins);
  const places = account.pin?.length ?? SHORTEST_PIN;
  const check = useAction(
    async (typed: string) => {
      const isRight = await checkPin(typed).finally(() => setDigits(''));
      if (isRight) await onRight();
      else setMisses(misses + 1);
    },
    { refresh: false },
  );

  function onChange(typed: string) {
    setDigits(typed);
    if (typed.length === places) check.run(typed);
  }

  return (
    <>
      <PinPad digits={digits} onChange={onChange} places={places} />
      {misses > 0 && <Notice tone="red" text={t('auth.wrongPin', { left: PIN_TRIES - misses })} />}
      <ErrorNotice error={check.error} />
    </>
  );
}
