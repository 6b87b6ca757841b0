import { newPassword, role, staffApi, userInput, type User } from '@crm/core/staff';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChecksField, ChoiceField, FormSheet, TextField, ToggleField, useSchemaForm } from '@/components/form';
import { toast } from '@/components/ui';
import { api } from '@/services/api';
import { useBranch, useBranches } from '@/services/till';

const schemaFor = (user: User | undefined) =>
  userInput.extend({
    active: z.boolean(),
    password: newPassword.nullable().refine((password) => password !== null || user !== undefined),
  });

/** Logins and passwords are read out to their owner, so the keyboard must not alter or remember them. */
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

interface UserSheetProps {
  user?: User;
  onSaved: () => void;
  onClose: () => void;
}

export function UserSheet({ user, onSaved, onClose }: UserSheetProps) {
  const { t } = useTranslation();
  const current = useBranch();
  const branches = useBranches().map(({ id, name }) => ({ value: id, label: name }));
  const blank = {
    name: '',
    login: '',
    role: 'employee' as const,
    branchIds: current ? [current.id] : [],
    active: true,
  };

  const form = useSchemaForm(
    schemaFor(user),
    { ...(user ?? blank), password: null },
    async ({ password, ...fields }) => {
      if (user)
        await api(staffApi.update, { params: { id: user.id }, body: { ...fields, password: password ?? undefined } });
      else await api(staffApi.create, { body: { ...fields, password: password ?? '' } });
      toast(t('common.saved'));
      onSaved();
    },
  );
  const { control } = form;
  const [chosenRole, branchIds] = useWatch({ control, name: ['role', 'branchIds'] });
  const isAdmin = chosenRole === 'admin';
  const password = user ? 'newPassword' : 'password';

  return (
    <FormSheet title={user?.name ?? t('staff.new')} form={form} onClose={onClose}>
      <TextField control={control} name="name" label={t('staff.name')} autoCapitalize="words" />
      <TextField control={control} name="login" label={t('staff.login')} {...VERBATIM} />
      <TextField
        control={control}
        name="password"
        label={t(`staff.${password}`)}
        hint={t(`staff.${password}Hint`)}
        nullable
        {...VERBATIM}
      />
      <ChoiceField
        control={control}
        name="role"
        label={t('staff.role')}
        hint={isAdmin ? t('staff.adminHint') : undefined}
        options={role.options.map((value) => ({ value, label: t(`staff.${value}`) }))}
      />
      {!isAdmin && (
        <ChecksField
          control={control}
          name="branchIds"
          label={t('staff.branches')}
          hint={branchIds.length === 0 ? t('staff.noBranchHint') : undefined}
          options={branches}
        />
      )}
      {user && <ToggleField control={control} name="active" label={t('staff.active')} hint={t('staff.activeHint')} />}
    </FormSheet>
  );
}
