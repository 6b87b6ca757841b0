import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountBadge, Icon, Tap, Text } from '@/components/ui';
import { TABS } from '../constants/tabs';

interface TabBarProps {
  current: string | undefined;
  /** Down the left side of a wide window. */
  isRail: boolean;
  badges?: Partial<Record<(typeof TABS)[number]['name'], number>>;
  onOpen: (name: string) => void;
}

export function TabBar({ current, isRail, badges, onOpen }: TabBarProps) {
  const { t } = useTranslation();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className={`border-border bg-card ${isRail ? 'border-r' : 'flex-row border-t'}`}
      style={isRail ? { paddingTop: top + 8, paddingLeft: left } : { paddingBottom: bottom }}
    >
      {TABS.map(({ name, icon }) => {
        const isCurrent = name === current;
        const ink = isCurrent ? 'blue' : 'grey';
        return (
          <Tap
            key={name}
            role="tab"
            aria-label={t(`home.${name}`)}
            aria-selected={isCurrent}
            onPress={() => onOpen(name)}
            className={`items-center justify-center gap-0.5 ${isRail ? 'h-[72px] w-[88px]' : 'h-[58px] flex-1'}`}
          >
            <View>
              <Icon name={isCurrent ? icon : `${icon}-outline`} size={26} ink={ink} />
              <View className="absolute -top-1 left-4">
                <CountBadge count={badges?.[name] ?? 0} />
              </View>
            </View>
            <Text variant="tiny" ink={ink} numberOfLines={1}>
              {t(`home.${name}`)}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
