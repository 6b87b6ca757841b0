import { useTranslation } from 'react-i18next';
import { useUser } from '@/services/session';
import { enter } from '../actions';
import { BiometricsToggle } from '../components/BiometricsToggle';
import { Doorway } from '../components/Doorway';
import { PinChoice } from '../components/PinChoice';
import { useBiometrics } from '../hooks/useBiometrics';

export function SetPinScreen() {
  const { t } = useTranslation();
  const { id } = useUser();
  const biometrics = useBiometrics();
  return (
    <Doorway title={t('auth.setPin')} caption={t('auth.setPinHint')}>
      <PinChoice onSet={() => enter(id)}>
        {biometrics.sensor && !biometrics.isShared && <BiometricsToggle biometrics={biometrics} />}
      </PinChoice>
    </Doorway>
  );
}
