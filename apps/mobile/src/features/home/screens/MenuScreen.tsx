import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { Avatar, IconTile, Row, RowGroup } from '@/components/ui';
import { useUser } from '@/services/session';
import { MENU } from '../constants/menu';

export function MenuScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const isAdmin = user.role === 'admin';

  return (
    <Screen>
      <Row leading={<Avatar name={user.name} />} title={user.name} caption={t(`home.${user.role}`)} />
      {MENU.filter((section) => isAdmin || !section.forAdmins).map(({ title, entries }) => (
        <RowGroup key={title} title={t(`home.${title}`)}>
          {entries.map(({ path, label, icon, tone }) => (
            <Row
              key={path}
              leading={<IconTile name={icon} tone={tone} />}
              title={t(`home.${label}`)}
              onPress={() => router.push(path)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
