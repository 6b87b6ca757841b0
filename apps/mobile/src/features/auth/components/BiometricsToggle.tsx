import { useTranslation } from 'react-i18next';
import { Toggle } from '@/components/form';
import { ErrorNotice } from '@/components/ui';
import { useAction } from '@/hooks';
import { setBiometrics } from '../actions';
import { passesBiometrics, useBiometrics } from '../hooks/useBiometrics';

/** Turning it on tries the sensor once, which is also when iOS asks for permission. */
export function BiometricsToggle({ biometrics }: { biometrics: ReturnType<typeof useBiometrics> }) {
  const { t } = useTranslation();
  const { sensor, isShared, isOn } = biometrics;
  const change = useAction(
    async (wanted: boolean) => {
      if (wanted && !(await passesBiometrics())) throw new Error(t('auth.biometricsRefused'));
      await setBiometrics(wanted);
    },
    { refresh: false },
  );

  return (
    <>
      <Toggle
        label={t(`auth.${sensor ?? 'faceId'}`)}
        hint={t(!sensor ? 'auth.noSensor' : isShared ? 'auth.sharedPhone' : 'auth.biometricsHint')}
        value={isOn}
        disabled={!sensor || isShared}
        onChange={change.run}
      />
      <ErrorNotice error={change.error} />
    </>
  );
}
