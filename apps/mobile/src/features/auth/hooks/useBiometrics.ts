import * as LocalAuthentication from 'expo-local-authentication';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { i18n } from '@/services/i18n';
import { useSession } from '@/services/session';

type Sensor = 'faceId' | 'fingerprint';

async function findSensor(): Promise<Sensor | undefined> {
  if (!(await LocalAuthentication.hasHardwareAsync()) || !(await LocalAuthentication.isEnrolledAsync())) return;
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  const hasFace = types.includes(LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION);
  return hasFace && Platform.OS === 'ios' ? 'faceId' : 'fingerprint';
}

/** The phone's own passcode is no substitute: on a shop's phone everybody knows it. */
export async function passesBiometrics(): Promise<boolean> {
  const { success } = await LocalAuthentication.authenticateAsync({
    promptMessage: i18n.t('auth.unlock'),
    cancelLabel: i18n.t('auth.usePin'),
    fallbackLabel: '',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
  });
  return success;
}

/** A sensor cannot tell whose finger it knows, so it is not used while a phone has several accounts. */
export function useBiometrics() {
  const [sensor, setSensor] = useState<Sensor>();
  useEffect(() => void findSensor().then(setSensor), []);
  const isShared = useSession(({ accounts }) => accounts.length > 1);
  const isChosen = useSession(({ accounts }) => !!accounts[0]?.biometrics);
  return { sensor, isShared, isOn: !!sensor && !isShared && isChosen };
}
