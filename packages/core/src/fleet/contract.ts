import { z } from 'zod';
import { branchInput } from '../branches/index.ts';
import { byId, defineErrors, endpoint, id, pageOf, pageQuery, period, requiredText, text } from '../contract/index.ts';
import { amount, languages } from '../money/index.ts';
import { addDays } from '../time/index.ts';
import {
  carInput,
  driverChoice,
  driverEvent,
  driverFilter,
  driverInput,
  fleetCar,
  fleetDriver,
  fleetOrder,
  fleetOverview,
  parkId,
  posting,
  quickOperation,
  statementLine,
  turnover,
} from './records.ts';

export const fleetErrors = defineErrors({
  fleet_not_connected: [409, 'No taxi park is connected to this server.'],
  fleet_refused: [409, 'Yandex Fleet refused: {{detail}}'],
  fleet_unavailable: [424, 'Yandex Fleet did not answer properly: {{detail}}'],
  driver_unknown: [404, 'No driver of the park matches this.'],
  driver_ambiguous: [409, 'Several drivers match: {{names}}. Use the phone number.'],
  driver_phone_invalid: [400, 'Write a full phone number, such as +998 90 123 45 67.'],
  car_not_linked: [409, 'The park did not link this car to the driver.'],
  posting_not_failed: [409, 'Only a failed posting can be retried.'],
});

/** A park belongs to no branch, so the caller says whose midnight divides the days. */
export const parkPeriod = period
  .safeExtend({ timezone: branchInput.shape.timezone.default('Asia/Tashkent') })
  .refine(({ from, to }) => to <= addDays(from, 365), 'A period is at most a year');
export type ParkPeriod = z.output<typeof parkPeriod>;

const inLanguage = parkPeriod.safeExtend({ language: z.enum(languages).default('en') });
export type ParkQuery = z.output<typeof inLanguage>;
const pagedPeriod = inLanguage.safeExtend(pageQuery.shape);
const search = pageQuery.extend({ q: text(100).optional() });
const byDriver = z.object({ id: parkId });

const read = { method: 'GET', access: 'admin' } as const;
const write = { method: 'POST', access: 'admin' } as const;

export const fleetApi = {
  overview: endpoint({ ...read, path: '/fleet/overview', summary: 'Driver counts', reply: fleetOverview }),
  drivers: endpoint({
    ...read,
    path: '/fleet/drivers',
    summary: 'Search the cached drivers by name, call sign or phone',
    query: search.extend({ filter: driverFilter.optional() }),
    reply: pageOf(fleetDriver),
  }),
  lookup: endpoint({
    method: 'GET',
    access: 'staff',
    path: '/fleet/driver-lookup',
    summary: 'Drivers to choose from in a fleet cash category',
    query: search.extend({ categoryId: id }),
    reply: pageOf(driverChoice),
  }),
  match: endpoint({
    ...read,
    path: '/fleet/driver-match',
    summary: 'The one driver with exactly this call sign or phone',
    query: z.object({ q: requiredText(100) }),
    reply: fleetDriver,
  }),
  driver: endpoint({ ...read, path: '/fleet/drivers/:id', summary: 'A driver', params: byDriver, reply: fleetDriver }),
  earnings: endpoint({
    ...read,
    path: '/fleet/drivers/:id/earnings',
    summary: "A driver's earnings and time on line",
    params: byDriver,
    query: inLanguage,
    reply: turnover.extend({ total: amount, secondsOnLine: z.number() }),
  }),
  statement: endpoint({
    ...read,
    path: '/fleet/drivers/:id/statement',
    summary: "A driver's transactions in the park",
    params: byDriver,
    query: pagedPeriod,
    reply: pageOf(statementLine),
  }),
  orders: endpoint({
    ...read,
    path: '/fleet/drivers/:id/orders',
    summary: "A driver's orders",
    params: byDriver,
    query: pagedPeriod,
    reply: pageOf(fleetOrder),
  }),
  history: endpoint({
    ...read,
    path: '/fleet/drivers/:id/history',
    summary: 'What was done to a driver from here, newest first',
    params: byDriver,
    query: pageQuery,
    reply: pageOf(driverEvent),
  }),
  addDriver: endpoint({
    ...write,
    path: '/fleet/drivers',
    summary: 'Add a driver to the park',
    body: driverInput,
    reply: fleetDriver,
  }),
  workRules: endpoint({
    ...read,
    path: '/fleet/work-rules',
    summary: 'The terms on which a driver may be added',
    reply: pageOf(z.object({ id: z.string(), name: z.string() })),
  }),
  cars: endpoint({ ...read, path: '/fleet/cars', summary: "The park's cars", query: search, reply: pageOf(fleetCar) }),
  addCar: endpoint({
    ...write,
    path: '/fleet/cars',
    summary: 'Add a car to the park',
    body: carInput,
    reply: fleetCar,
  }),
  linkCar: endpoint({
    ...write,
    path: '/fleet/drivers/:id/car',
    summary: 'Link a car to a driver, in place of any other',
    params: byDriver,
    body: z.object({ carId: parkId }),
    reply: fleetDriver,
  }),
  finances: endpoint({
    ...read,
    path: '/fleet/finances',
    summary: "Drivers' balances now, and the park's turnover in a period",
    query: inLanguage,
    reply: turnover.extend({ owedToDrivers: amount, owedByDrivers: amount }),
  }),
  postings: endpoint({
    ...read,
    path: '/fleet/transactions',
    summary: 'The operations log, newest first',
    query: pageQuery,
    reply: pageOf(posting),
  }),
  post: endpoint({
    ...write,
    path: '/fleet/transactions',
    summary: "Queue a credit or debit of a driver's balance",
    body: quickOperation,
    reply: posting,
  }),
  retry: endpoint({
    ...write,
    path: '/fleet/transactions/:id/retry',
    summary: 'Queue a failed posting again',
    params: byId,
    reply: posting,
  }),
};
