import { z } from 'zod';
import { limitUpTo, name, ourPark, valid, type Handlers, type Once } from './calls.ts';
import { ApiError, parkMoney, parkTime, type Driver, type Park } from './park.ts';

export const WORK_RULE = 'standard-rule';
const COLORS =
  'Белый Желтый Бежевый Черный Голубой Серый Красный Оранжевый Синий Зеленый Коричневый Фиолетовый Розовый';

const offset = z.int().min(0).default(0);
const driverList = z.object({
  query: z.object({ park: z.object({ id: ourPark, driver_profile: z.object({ id: z.array(name) }).optional() }) }),
  limit: limitUpTo(1000).default(1000),
  offset,
});
const newDriver = z.object({
  person: z.object({
    full_name: z.object({ first_name: name, last_name: name, middle_name: name.optional() }),
    contact_info: z.object({ phone: z.string().regex(/^\+\d{1,15}$/) }),
    driver_license: z.object({
      number: name,
      country: z.string().length(3),
      issue_date: z.iso.date(),
      expiry_date: z.iso.date(),
      birth_date: z.iso.date(),
    }),
  }),
  account: z.object({ work_rule_id: z.literal(WORK_RULE) }),
  profile: z.object({ hire_date: z.iso.date() }),
  order_provider: z.object({ platform: z.boolean(), partner: z.boolean() }),
});
const carList = z.object({
  query: z.object({ park: z.object({ id: ourPark }), text: z.string().default('') }),
  limit: limitUpTo(500),
  offset,
});
const newCar = z.object({
  vehicle_specifications: z.object({
    brand: name,
    model: name,
    color: z.enum(COLORS.split(' ')),
    year: z.int(),
    transmission: name,
  }),
  vehicle_licenses: z.object({ licence_plate_number: name }),
  park_profile: z.object({ callsign: name, fuel_type: name, status: name }),
});
const binding = z.object({ park_id: ourPark, driver_profile_id: name, car_id: name });

export function rosterHandlers(
  park: Park,
  once: Once,
  options: { bindReplaces: boolean; largestPage: number },
): Handlers {
  const present = (driver: Driver) => ({
    driver_profile: {
      id: driver.id,
      first_name: driver.firstName,
      last_name: driver.lastName,
      middle_name: driver.middleName,
      phones: [driver.phone],
      work_status: driver.workStatus,
      created_date: parkTime(driver.createdAt),
      driver_license: { number: driver.license },
    },
    accounts: [{ id: driver.id, type: 'current', balance: parkMoney(driver.balance), currency: 'UZS' }],
    current_status: { status: driver.status },
    car: driver.carId && park.cars.get(driver.carId),
  });

  function bound(query: unknown) {
    const { driver_profile_id, car_id } = valid(binding, query);
    if (!park.cars.has(car_id)) throw new ApiError(404, 'Car not found', 'car_not_found');
    return { driver: park.driver(driver_profile_id), carId: car_id };
  }

  return {
    'POST /v1/parks/driver-profiles/list'({ body }) {
      const { query, limit, offset } = valid(driverList, body);
      if (limit > options.largestPage) throw new ApiError(504, 'Gateway Timeout');
      const ids = query.park.driver_profile?.id;
      const all = [...park.drivers.values()].filter(({ id }) => !ids || ids.includes(id));
      return { total: all.length, limit, offset, driver_profiles: all.slice(offset, offset + limit).map(present) };
    },

    'POST /v2/parks/contractors/driver-profile': ({ body, token }) =>
      once(token, () => {
        const { full_name, contact_info, driver_license } = valid(newDriver, body).person;
        if ([...park.drivers.values()].some(({ license }) => license === driver_license.number))
          throw new ApiError(400, 'A driver with this licence already exists', 'duplicate_driver_license');
        const { id } = park.addDriver({
          firstName: full_name.first_name,
          lastName: full_name.last_name,
          middleName: full_name.middle_name,
          phone: contact_info.phone,
          license: driver_license.number,
          status: 'offline',
          carId: undefined,
        });
        return { contractor_profile_id: id };
      }),

    'GET /v1/parks/driver-work-rules'({ query }) {
      valid(z.object({ park_id: ourPark }), query);
      const retired = { id: 'retired-rule', name: 'Promo 1%', is_enabled: false };
      return { rules: [{ id: WORK_RULE, name: 'Standard 3%', is_enabled: true }, retired] };
    },

    'POST /v1/parks/cars/list'({ body }) {
      const { query, limit, offset } = valid(carList, body);
      const all = [...park.cars.values()].filter(({ callsign, brand, model, number }) =>
        [callsign, brand, model, number].join(' ').toLowerCase().includes(query.text.toLowerCase()),
      );
      return { total: all.length, limit, offset, cars: all.slice(offset, offset + limit) };
    },

    'POST /v2/parks/vehicles/car': ({ body, token }) =>
      once(token, () => {
        const { vehicle_specifications, vehicle_licenses, park_profile } = valid(newCar, body);
        const names = { number: vehicle_licenses.licence_plate_number, callsign: park_profile.callsign };
        return { vehicle_id: park.addCar({ ...vehicle_specifications, ...names }).id };
      }),

    'PUT /v1/parks/driver-profiles/car-bindings'({ query }) {
      const { driver, carId } = bound(query);
      if (options.bindReplaces || !driver.carId) driver.carId = carId;
      return {};
    },

    'DELETE /v1/parks/driver-profiles/car-bindings'({ query }) {
      const { driver, carId } = bound(query);
      if (driver.carId === carId) driver.carId = undefined;
      return {};
    },
  };
}
