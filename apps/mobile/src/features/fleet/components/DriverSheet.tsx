import { fleetApi, type FleetDriver } from '@crm/core/fleet';
import { useApi } from '@/services/queries';
import { useTypedSearch } from '../hooks/useTypedSearch';
import { DriverRow } from './DriverRow';
import { SearchSheet, SHOWN_AT_ONCE } from './SearchSheet';

interface DriverSheetProps {
  title: string;
  onChoose: (driver: FleetDriver) => void;
  onClose: () => void;
}

export function DriverSheet({ onChoose, ...sheet }: DriverSheetProps) {
  const search = useTypedSearch();
  const found = useApi(fleetApi.drivers, { query: { q: search.q, limit: SHOWN_AT_ONCE } });
  return (
    <SearchSheet
      {...sheet}
      search={search}
      found={found}
      row={(driver) => <DriverRow key={driver.driverId} driver={driver} onPress={() => onChoose(driver)} />}
    />
  );
}
