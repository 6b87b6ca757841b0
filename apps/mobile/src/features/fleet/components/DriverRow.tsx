import type { FleetDriver } from '@crm/core/fleet';
import { isNegative } from '@crm/core/money';
import { Avatar, Row } from '@/components/ui';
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
      pills={<StatusPill status={workStatus in DRIVER_STATUSES ? workStatus : status} looks={DRIVER_STATUSES} />}
      value={format.money(balance)}
      valueInk={isNegative(balance) ? 'red' : 'plain'}
      onPress={onPress}
    />
  );
}
