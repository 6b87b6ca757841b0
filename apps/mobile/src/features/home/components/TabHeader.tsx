import { View } from 'react-native';
import { BlueBar } from '@/components/layout';
import { Text } from '@/components/ui';
import { Bell } from '@/features/notifications';

export function TabHeader({ title }: { title: string }) {
  return (
    <View>
      <BlueBar>
        <Text variant="title" ink="white" role="heading" className="flex-1 px-3">
          {title}
        </Text>
        <Bell />
      </BlueBar>
    </View>
  );
}
