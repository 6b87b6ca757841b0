import { fleetApi, type DriverChoice } from '@crm/core/fleet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectBox, type LabelProps } from '@/components/form';
import { Avatar, Row } from '@/components/ui';
import { useApi } from '@/services/queries';
import { useTypedSearch } from '../hooks/useTypedSearch';
import { SearchSheet, SHOWN_AT_ONCE } from './SearchSheet';

interface LookupProps {
  categoryId: string;
  onChoose: (driver: DriverChoice) => void;
  onClose: () => void;
}

function Lookup({ categoryId, onChoose, onClose }: LookupProps) {
  const { t } = useTranslation();
  const search = useTypedSearch();
  const found = useApi(fleetApi.lookup, { query: { categoryId, q: search.q, limit: SHOWN_AT_ONCE } });
  const row = (driver: DriverChoice) => (
    <Row
      key={driver.id}
      leading={<Avatar name={driver.name} />}
      title={driver.name}
      caption={driver.callSign}
      onPress={() => onChoose(driver)}
    />
  );
  return <SearchSheet title={t('fleet.driver')} search={search} found={found} row={row} onClose={onClose} />;
}

interface DriverFieldProps extends LabelProps {
  categoryId: string;
  value: string | null;
  onChange: (driverId: string) => void;
}

/** The driver of a cash entry. It uses the narrow look-up, so cashiers can have it too. */
export function DriverField({ categoryId, value, onChange, ...labels }: DriverFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [last, setLast] = useState<DriverChoice>();
  function choose(driver: DriverChoice) {
    setLast(driver);
    setIsOpen(false);
    onChange(driver.id);
  }
  const chosen = last?.id === value ? [last.callSign, last.name].filter(Boolean).join(' · ') : undefined;
  return (
    <SelectBox {...labels} chosen={chosen} onPress={() => setIsOpen(true)}>
      {isOpen && <Lookup categoryId={categoryId} onChoose={choose} onClose={() => setIsOpen(false)} />}
    </SelectBox>
  );
}
