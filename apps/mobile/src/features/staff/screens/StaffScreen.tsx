import { staffApi, type User } from '@crm/core/staff';
import { useTranslation } from 'react-i18next';
import { List, Screen, useEditor } from '@/components/layout';
import { Avatar, Pill, Row } from '@/components/ui';
import { usePages } from '@/services/queries';
import { useBranches } from '@/services/till';
import { UserSheet } from '../components/UserSheet';

function UserRow({ user, onPress }: { user: User; onPress: () => void }) {
  const { t } = useTranslation();
  const isAdmin = user.role === 'admin';
  const places = useBranches().flatMap(({ id, name }) => (!isAdmin && user.branchIds.includes(id) ? name : []));
  return (
    <Row
      leading={<Avatar name={user.name} />}
      title={user.name}
      caption={[user.login, ...places].join(' · ')}
      pills={
        <>
          {isAdmin && <Pill tone="purple" label={t('staff.admin')} />}
          {!isAdmin && user.branchIds.length === 0 && <Pill tone="orange" label={t('staff.noBranch')} />}
          {!user.active && <Pill label={t('staff.inactive')} />}
        </>
      }
      onPress={onPress}
    />
  );
}

export function StaffScreen() {
  const { t } = useTranslation();
  const editor = useEditor<User>();
  return (
    <Screen title={t('staff.title')} scroll={false}>
      <List
        rows={usePages(staffApi.list, { query: {} })}
        keyOf={({ id }) => id}
        row={(user) => <UserRow user={user} onPress={() => editor.open(user)} />}
        blank={{ icon: 'id-card-outline', hint: t('staff.none') }}
        add={{ label: t('staff.new'), onPress: editor.open }}
      />
      {editor.isOpen && <UserSheet user={editor.item} onSaved={editor.finish} onClose={editor.close} />}
    </Screen>
  );
}
