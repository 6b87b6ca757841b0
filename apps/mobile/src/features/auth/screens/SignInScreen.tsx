import { credentials } from '@crm/core/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SaveBar, TextField, useSchemaForm } from '@/components/form';
import { Button, IconButton, Notice, Text } from '@/components/ui';
import { accountOf, canSetServerAddress, presentAccount, setServerAddress, useSession } from '@/services/session';
import { signIn } from '../actions';
import { Doorway } from '../components/Doorway';
import { LanguageChoice } from '../components/LanguageChoice';
import { UnsentNotice } from '../components/UnsentNotice';
import { serverAddress } from '../serverAddress';

const signInForm = credentials.extend({ address: canSetServerAddress ? serverAddress : z.string() });
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const [isRevealed, setIsRevealed] = useState(false);
  const login = session.endedBy ? (session.user?.login ?? '') : '';
  const form = useSchemaForm(signInForm, { login, password: '', address: session.serverAddress }, async (values) => {
    await setServerAddress(values.address);
    await signIn({ login: values.login, password: values.password });
  });
  const other = accountOf() ?? session.accounts[0];

  return (
    <Doorway title={t('home.appName')} caption={t('auth.tagline')}>
      {session.endedBy && <Notice tone="orange" text={t(`auth.endedBy_${session.endedBy}`)} />}
      {canSetServerAddress && (
        <TextField
          {...AS_TYPED}
          control={form.control}
          name="address"
          label={t('auth.serverAddress')}
          hint={other && t('auth.addressSignsOut')}
          placeholder="https://shop.example.com"
          inputMode="url"
        />
      )}
      <TextField
        {...AS_TYPED}
        control={form.control}
        name="login"
        label={t('auth.login')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        {...AS_TYPED}
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        secureTextEntry={!isRevealed}
        enterKeyHint="go"
        onSubmitEditing={() => form.save.run()}
        trailing={
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'auth.hideTyped' : 'auth.showTyped')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        }
      />
      <SaveBar form={form} saveLabel={t('auth.signIn')} />
      {other && <Button kind="soft" label={t('auth.backToPin')} onPress={() => presentAccount(other)} />}
      <Text variant="caption" className="text-center">
        {t('auth.askAdmin')}
      </Text>
      <UnsentNotice />
      <LanguageChoice />
    </Doorway>
  );
}
