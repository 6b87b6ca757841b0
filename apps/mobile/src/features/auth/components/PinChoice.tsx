import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice } from '@/components/ui';
import { useAction } from '@/hooks';
import { setPin } from '../actions';
import { LONGEST_PIN, SHORTEST_PIN } from '../pin';
import { PinPad } from './PinPad';

/** A new PIN is typed once. It can be shown instead, and a mistyped one costs only a sign-in. */
export function PinChoice({ onSet, children }: { onSet: () => unknown; children?: ReactNode }) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const save = useAction(() => setPin(digits).then(onSet), { refresh: false });
  return (
    <>
      <PinPad digits={digits} onChange={setDigits} places={SHORTEST_PIN} most={LONGEST_PIN} canReveal />
      {children}
      <ErrorNotice error={save.error} />
      <Button
        label={t('auth.continue')}
        disabled={digits.length < SHORTEST_PIN}
        busy={save.isBusy}
        onPress={save.run}
      />
    </>
  );
}
