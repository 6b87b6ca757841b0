import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useOpenTapped } from '@/features/notifications';
import { useWaitingCount } from '@/features/reports';
import { useIsWide } from '@/hooks';
import { useUser } from '@/services/session';
import { TabBar } from '../components/TabBar';
import { TabHeader } from '../components/TabHeader';
import { TABS } from '../constants/tabs';

/** A cashier starts at the till, and an admin at the chain's day. */
const useStartingTab = () => (useUser().role === 'admin' ? 'more' : 'sales');

export function HomeTabs() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const waiting = useWaitingCount();
  useOpenTapped();
  return (
    <Tabs
      initialRouteName={useStartingTab()}
      backBehavior="history"
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index]?.name}
          isRail={isWide}
          badges={{ more: waiting }}
          onOpen={(name) => navigation.navigate(name)}
        />
      )}
      screenOptions={{
        tabBarPosition: isWide ? 'left' : 'bottom',
        header: ({ options }) => <TabHeader title={options.title ?? ''} />,
      }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} options={{ title: t(`home.${name}`) }} />
      ))}
    </Tabs>
  );
}

export function StartingTab() {
  return <Redirect href={`/${useStartingTab()}`} />;
}
