import { Stack } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { Blank } from '@/components/ui';
import { useOpenedAddress } from '@/features/auth';
import { TimezoneContext } from '@/hooks';
import { useUser } from '@/services/session';
import { useBranch } from '@/services/till';

const OWN_HEADERS = { headerShown: false };

export function SignedInStack() {
  useOpenedAddress();
  return (
    <TimezoneContext value={useBranch()?.timezone ?? 'UTC'}>
      <Stack screenOptions={OWN_HEADERS} />
    </TimezoneContext>
  );
}

/** The server refuses these screens' requests too; this only says so plainly. */
export function AdminStack() {
  const { t } = useTranslation();
  if (useUser().role === 'admin') return <Stack screenOptions={OWN_HEADERS} />;
  return (
    <Screen title={t('common.refused')}>
      <Blank icon="lock-closed-outline" tone="red" hint={t('common.adminsOnly')} />
    </Screen>
  );
}

export function NoSuchPage() {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.appName')}>
      <Blank icon="compass-outline" hint={t('common.noSuchPage')} />
    </Screen>
  );
}
