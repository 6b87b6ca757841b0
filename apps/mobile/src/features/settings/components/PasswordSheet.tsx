import { authApi, passwordChange } from '@crm/core/auth';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField, useSchemaForm } from '@/components/form';
import { toast } from '@/components/ui';
import { api } from '@/services/api';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChange, { currentPassword: '', newPassword: '' }, async (body) => {
    await api(authApi.changePassword, { body });
    toast(t('settings.passwordChanged'));
    onClose();
  });
  const secret = { control: form.control, secureTextEntry: true, autoCapitalize: 'none' } as const;

  return (
    <FormSheet title={t('settings.changePassword')} form={form} onClose={onClose}>
      <TextField
        {...secret}
        name="currentPassword"
        label={t('settings.currentPassword')}
        autoComplete="current-password"
      />
      <TextField
        {...secret}
        name="newPassword"
        label={t('settings.newPassword')}
        hint={t('settings.newPasswordHint')}
        autoComplete="new-password"
      />
    </FormSheet>
  );
}
