import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout';
import { Avatar, CountBadge, IconTile, Row, RowGroup } from '@/components/ui';
import { useUnreadMessages } from '@/features/chat';
import { TodayByBranch, useWaitingCount } from '@/features/reports';
import { SetupGuide } from '@/features/setup';
import { ShiftCard } from '@/features/shifts';
import { useUser } from '@/services/session';
import { MENU } from '../constants/menu';

export function MenuScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const isAdmin = user.role === 'admin';
  const counts: Record<string, number> = { '/review': useWaitingCount(), '/chat': useUnreadMessages() };

  return (
    <Screen>
      <Row leading={<Avatar name={user.name} />} title={user.name} caption={t(`home.${user.role}`)} />
      {isAdmin && <SetupGuide />}
      {isAdmin && <TodayByBranch />}
      {!isAdmin && <ShiftCard />}
      {MENU.filter((section) => isAdmin || !section.forAdmins).map(({ title, entries }) => (
        <RowGroup key={title} title={t(`home.${title}`)}>
          {entries.map(({ path, label, icon, tone }) => (
            <Row
              key={path}
              leading={<IconTile name={icon} tone={tone} />}
              title={t(`home.${label}`)}
              trailing={!!counts[path] && <CountBadge count={counts[path]} />}
              onPress={() => router.push(path)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
