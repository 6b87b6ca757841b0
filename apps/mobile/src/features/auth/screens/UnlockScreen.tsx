import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipChoice } from '@/components/ui';
import { presentAccount, useSession, useUser } from '@/services/session';
import { enter, showSignIn } from '../actions';
import { Doorway } from '../components/Doorway';
import { PinCheck } from '../components/PinCheck';
import { UnsentNotice } from '../components/UnsentNotice';
import { passesBiometrics, useBiometrics } from '../hooks/useBiometrics';

async function unlockBySensor(userId: string): Promise<void> {
  if (await passesBiometrics()) await enter(userId);
}

export function UnlockScreen() {
  const { t } = useTranslation();
  const { id, name } = useUser();
  const accounts = useSession((session) => session.accounts);
  const account = accounts.find(({ user }) => user.id === id);
  const { sensor, isOn } = useBiometrics();
  useEffect(() => void (isOn && unlockBySensor(id)), [isOn, id]);

  return (
    <Doorway title={name} caption={t('auth.enterPin')}>
      {accounts.length > 1 && (
        <ChipChoice
          wrap
          options={accounts.map((one) => ({ value: one.user.id, label: one.user.name }))}
          value={id}
          onChange={(userId) => accounts.filter(({ user }) => user.id === userId).forEach(presentAccount)}
        />
      )}
      {account && <PinCheck key={id} account={account} onRight={() => enter(id)} />}
      {isOn && sensor && (
        <Button
          kind="soft"
          icon={sensor === 'faceId' ? 'scan-outline' : 'finger-print'}
          label={t(`auth.${sensor}`)}
          onPress={() => void unlockBySensor(id)}
        />
      )}
      <Button kind="link" label={t('auth.usePassword')} onPress={showSignIn} />
      <UnsentNotice />
    </Doorway>
  );
}
