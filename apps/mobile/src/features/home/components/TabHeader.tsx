import { View } from 'react-native';
import { BlueBar } from '@/components/layout';
import { BranchTitle, ShiftChip } from '@/features/shifts';
import { Bell } from '@/features/notifications';
import { SyncStatusLine } from '@/features/sync';

export function TabHeader({ title }: { title: string }) {
  return (
    <View>
      <BlueBar>
        <BranchTitle title={title} />
        <ShiftChip />
        <Bell />
      </BlueBar>
      <SyncStatusLine />
    </View>
  );
}
