import { carColors, carInput, fleetApi, type FleetCar, type FleetDriver } from '@crm/core/fleet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Button, Card, confirm, ErrorNotice, Figure, IconTile, Row, toast } from '@/components/ui';
import { useAction } from '@/hooks';
import { api } from '@/services/api';
import { useApi } from '@/services/queries';
import { useTypedSearch } from '../hooks/useTypedSearch';
import { NewCarSheet } from './NewCarSheet';
import { SearchSheet, SHOWN_AT_ONCE } from './SearchSheet';

const titleOf = (car: FleetCar) => `${car.brand} ${car.model}`;

function CarSheet({ onChoose, ...sheet }: { title: string; onChoose: (car: FleetCar) => void; onClose: () => void }) {
  const search = useTypedSearch();
  const found = useApi(fleetApi.cars, { query: { q: search.q, limit: SHOWN_AT_ONCE } });
  const row = (car: FleetCar) => (
    <Row
      key={car.id}
      leading={<IconTile name="car-outline" />}
      title={titleOf(car)}
      caption={`${car.plate} · ${car.callSign}`}
      onPress={() => onChoose(car)}
    />
  );
  return <SearchSheet {...sheet} search={search} found={found} row={row} />;
}

function CarFacts({ car }: { car: FleetCar }) {
  const { t } = useTranslation();
  const color = carInput.shape.color.options.find((name) => carColors[name] === car.color);
  return (
    <Card title={titleOf(car)}>
      <Figure label={t('fleet.plate')} value={car.plate} />
      <Figure label={t('fleet.callSign')} value={car.callSign} />
      <Figure label={t('fleet.color')} value={color ? t(`fleet.${color}`) : car.color} />
      <Figure label={t('fleet.year')} value={String(car.year ?? '—')} />
    </Card>
  );
}

/** Several calls to the park in a row, each of which may be slow. */
const LINK_TIMEOUT_MS = 90_000;

export function CarTab({ driver }: { driver: FleetDriver }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'choose' | 'add'>();
  const close = () => setSheet(undefined);
  const title = t(driver.car ? 'fleet.replaceCar' : 'fleet.linkCar');

  const link = useAction(async (car: FleetCar) => {
    const message = t('fleet.linkQuestion', { name: driver.name, car: `${titleOf(car)} ${car.plate}`, ...car });
    if (!(await confirm({ title, message, confirmLabel: title }))) return;
    close();
    const input = { params: { id: driver.driverId }, body: { carId: car.id } };
    await api(fleetApi.linkCar, input, { timeoutMs: LINK_TIMEOUT_MS });
    toast(t('fleet.car_linked'));
  });

  return (
    <>
      {driver.car ? <CarFacts car={driver.car} /> : <Blank icon="car-outline" hint={t('fleet.noCar')} />}
      <ErrorNotice error={link.error} />
      <Button label={title} icon="swap-horizontal" busy={link.isBusy} onPress={() => setSheet('choose')} />
      <Button label={t('fleet.addCar')} icon="add" kind="outline" onPress={() => setSheet('add')} />
      {sheet === 'choose' && <CarSheet title={title} onChoose={link.run} onClose={close} />}
      {sheet === 'add' && <NewCarSheet onAdded={link.run} onClose={close} />}
    </>
  );
}
