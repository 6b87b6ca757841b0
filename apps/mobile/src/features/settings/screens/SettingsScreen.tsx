import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout';
import { Avatar, Button, Card, confirm, ErrorNotice, IconTile, Row, RowGroup, Segments } from '@/components/ui';
import {
  BiometricsToggle,
  ChangePinSheet,
  LanguageChoice,
  lock,
  showSignIn,
  signOut,
  useBiometrics,
} from '@/features/auth';
import { useAction } from '@/hooks';
import { usePreferences } from '@/services/preferences';
import { useSession, useUser } from '@/services/session';
import { useSyncStatus } from '@/services/till';
import { PasswordSheet } from '../components/PasswordSheet';

const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const serverAddress = useSession((session) => session.serverAddress);
  const theme = usePreferences((preferences) => preferences.theme);
  const biometrics = useBiometrics();
  const { waiting, failed } = useSyncStatus();
  const [sheet, setSheet] = useState<'pin' | 'password'>();
  const close = () => setSheet(undefined);

  const leave = useAction(
    async () => {
      const unsent = waiting + failed;
      const isSure = await confirm({
        title: t('settings.signOutTitle'),
        message: unsent > 0 ? t('settings.signOutUnsent', { unsent }) : t('settings.signOutHint'),
        confirmLabel: t('settings.signOut'),
        destructive: true,
      });
      if (isSure) await signOut();
    },
    { refresh: false },
  );

  return (
    <Screen title={t('settings.title')}>
      <Row leading={<Avatar name={user.name} />} title={user.name} caption={`${user.login} · ${serverAddress}`} />
      <RowGroup title={t('settings.sharedPhone')}>
        <Row leading={<IconTile name="swap-horizontal" tone="orange" />} title={t('settings.switch')} onPress={lock} />
        <Row
          leading={<IconTile name="person-add-outline" tone="green" />}
          title={t('settings.add')}
          onPress={showSignIn}
        />
      </RowGroup>
      <Card title={t('settings.theme')}>
        <Segments
          options={THEMES.map((value) => ({ value, label: t(`settings.${value}`) }))}
          value={theme}
          onChange={(chosen) => usePreferences.setState({ theme: chosen })}
        />
      </Card>
      <Card title={t('settings.language')}>
        <LanguageChoice />
      </Card>
      <RowGroup title={t('settings.security')}>
        <Row leading={<IconTile name="keypad-outline" />} title={t('auth.changePin')} onPress={() => setSheet('pin')} />
        <Row
          leading={<IconTile name="key-outline" tone="purple" />}
          title={t('settings.changePassword')}
          onPress={() => setSheet('password')}
        />
        <View className="gap-2 p-3">
          <BiometricsToggle biometrics={biometrics} />
        </View>
      </RowGroup>
      <ErrorNotice error={leave.error} />
      <Button kind="softDanger" icon="log-out-outline" label={t('settings.signOut')} onPress={leave.run} />
      {sheet === 'pin' && <ChangePinSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
    </Screen>
  );
}
