import type { FleetDriver } from '@crm/core/fleet';
import { isNegative } from '@crm/core/money';
import { View } from 'react-native';
import { Avatar, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks';
import { DRIVER_STATUSES } from '../constants/labels';
import { StatusPill } from './StatusPill';

export function DriverRow({ driver, onPress }: { driver: FleetDriver; onPress?: () => void }) {
  const format = useFormat();
  const { name, callSign, phone, status, workStatus, balance } = driver;
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      caption={[callSign, phone].filter(Boolean).join(' · ')}
      // The balance shares the pill's line, which leaves the width to a name of three words.
      pills={
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <StatusPill status={workStatus in DRIVER_STATUSES ? workStatus : status} looks={DRIVER_STATUSES} />
          <Text variant="title" ink={isNegative(balance) ? 'red' : 'plain'} className="tabular-nums">
            {format.money(balance)}
          </Text>
        </View>
      }
      onPress={onPress}
    />
  );
}
