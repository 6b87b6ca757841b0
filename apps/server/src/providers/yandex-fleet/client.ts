import { carColors, type CarInput, type DriverInput } from '@crm/core/fleet';
import { isNegative, type Money } from '@crm/core/money';
import { z } from 'zod';
import { replies } from './replies.ts';
import { callPark, type ParkAccess } from './transport.ts';

export interface Span {
  from: string;
  to: string;
}

interface Listing {
  span: Span;
  limit: number;
  cursor?: string;
  language?: string;
}

const MAX_CARS = 500;
const MAX_ORDERS = 500;

/** One method for each call of the Yandex Fleet API that we use. */
export function createParkClient(access: ParkAccess) {
  const { parkId: id } = access;
  const post = <Reply extends z.ZodType>(path: string, reply: Reply, body: unknown, extra = {}) =>
    callPark(access, 'POST', path, reply, { body, ...extra });
  const get = <Reply extends z.ZodType>(path: string, reply: Reply, query: Record<string, string>) =>
    callPark(access, 'GET', path, reply, { query });
  const binding = (method: 'PUT' | 'DELETE') => (driverId: string, carId: string) =>
    callPark(access, method, '/v1/parks/driver-profiles/car-bindings', z.unknown(), {
      query: { park_id: id, driver_profile_id: driverId, car_id: carId },
    });

  return {
    drivers: (limit: number, offset: number, ids?: string[]) =>
      post('/v1/parks/driver-profiles/list', replies.drivers, {
        query: { park: { id, driver_profile: ids && { id: ids } } },
        // Oldest first, so that a driver added between two pages moves nobody.
        sort_order: [{ field: 'driver_profile.created_date', direction: 'asc' }],
        limit,
        offset,
      }),

    addDriver(driver: DriverInput, token: string) {
      const person = {
        full_name: {
          first_name: driver.firstName,
          last_name: driver.lastName,
          middle_name: driver.middleName ?? undefined,
        },
        contact_info: { phone: driver.phone },
        driver_license: {
          number: driver.licenseNumber,
          country: driver.licenseCountry,
          issue_date: driver.licenseIssued,
          expiry_date: driver.licenseExpires,
          birth_date: driver.birthDate,
        },
      };
      const body = {
        person,
        account: { work_rule_id: driver.workRuleId },
        profile: { hire_date: driver.hireDate },
        order_provider: { platform: true, partner: true },
      };
      return post('/v2/parks/contractors/driver-profile', replies.newDriver, body, { token });
    },

    workRules: () => get('/v1/parks/driver-work-rules', replies.workRules, { park_id: id }),

    cars: (limit: number, offset: number, text?: string) =>
      post('/v1/parks/cars/list', replies.cars, {
        query: { park: { id }, text: text || undefined },
        limit: Math.min(limit, MAX_CARS),
        offset,
      }),

    addCar({ brand, model, color, year, transmission, plate, callSign, fuel }: CarInput, token: string) {
      const body = {
        vehicle_specifications: { brand, model, color: carColors[color], year, transmission },
        vehicle_licenses: { licence_plate_number: plate },
        park_profile: { callsign: callSign, fuel_type: fuel, status: 'working' },
      };
      return post('/v2/parks/vehicles/car', replies.newCar, body, { token });
    },

    bindCar: binding('PUT'),
    unbindCar: binding('DELETE'),

    /** A positive amount credits the driver. */
    sendMoney(driverId: string, amount: Money, description: string, token: string) {
      const data = { kind: isNegative(amount) ? 'payout' : 'topup', fee_amount: '0.00' };
      const body = { park_id: id, contractor_profile_id: driverId, amount, description, version: 1, data };
      return post('/v3/parks/driver-profiles/transactions', replies.progress, body, { token });
    },

    progress: (driverId: string, transactionId: string) =>
      get('/v3/parks/driver-profiles/transactions/status', replies.progress, {
        park_id: id,
        contractor_profile_id: driverId,
        id: transactionId,
        version: '1',
      }),

    /** One driver's, or the whole park's. */
    transactions(driverId: string | undefined, { span, limit, cursor, language }: Listing) {
      const park = { id, driver_profile: driverId && { id: driverId }, transaction: { event_at: span } };
      const path = driverId ? '/v2/parks/driver-profiles/transactions/list' : '/v2/parks/transactions/list';
      return post(path, replies.transactions, { query: { park }, limit, cursor: cursor || undefined }, { language });
    },

    categories: (language: string) =>
      post('/v2/parks/transactions/categories/list', replies.categories, { query: { park: { id } } }, { language }),

    orders: (driverId: string, { span, limit, cursor }: Listing) =>
      post('/v1/parks/orders/list', replies.orders, {
        query: { park: { id, driver_profile: { id: driverId }, order: { booked_at: span } } },
        limit: Math.min(limit, MAX_ORDERS),
        cursor: cursor || undefined,
      }),

    hours: (driverId: string, { from, to }: Span) =>
      get('/v2/parks/contractors/supply-hours', replies.hours, {
        contractor_profile_id: driverId,
        period_from: from,
        period_to: to,
      }),
  };
}

export type ParkClient = ReturnType<typeof createParkClient>;
