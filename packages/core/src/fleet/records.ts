import { z } from 'zod';
import { day, id, optionalText, requiredText } from '../contract/index.ts';
import { amount, positiveMoney } from '../money/index.ts';

/** Drivers and cars keep the ids that the park gave them. */
export const parkId = requiredText(100);

export const fleetCar = z.object({
  id: z.string(),
  callSign: z.string(),
  brand: z.string(),
  model: z.string(),
  color: z.string(),
  year: z.number().nullable(),
  plate: z.string(),
});
export type FleetCar = z.output<typeof fleetCar>;

export const driverChoice = z.object({ id: z.string(), name: z.string(), callSign: z.string() });
export type DriverChoice = z.output<typeof driverChoice>;

export const fleetDriver = z.object({
  driverId: z.string(),
  callSign: z.string().describe("The car's; empty without a car"),
  name: z.string(),
  phone: z.string(),
  status: z.string().describe('offline, free, busy, in_order_free or in_order_busy'),
  workStatus: z.string().describe('working, not_working or fired'),
  balance: amount,
  carId: z.string().nullable(),
  car: fleetCar.nullable(),
  license: z.string(),
  addedAt: z.string().nullable(),
  fetchedAt: z.string(),
});
export type FleetDriver = z.output<typeof fleetDriver>;

export const driverFilter = z.enum(['onLine', 'free', 'busy', 'inDebt']);
export type DriverFilter = z.output<typeof driverFilter>;

export const fleetOverview = z.object({
  connected: z.boolean().describe('Whether the server has a park in its settings'),
  fetchedAt: z.string().nullable().describe('When the whole driver list was last read'),
  error: z.string().nullable().describe('Why the latest reading failed'),
  total: z.int(),
  onLine: z.int(),
  free: z.int(),
  busy: z.int().describe('On a ride, or on line and not taking orders'),
  inDebt: z.int(),
});
export type FleetOverview = z.output<typeof fleetOverview>;

export const postingSource = z.enum(['cash', 'quick', 'payme']);
export type PostingSource = z.output<typeof postingSource>;

export const postingStatus = z.enum(['pending', 'done', 'failed', 'dropped']);
export type PostingStatus = z.output<typeof postingStatus>;

const postingType = z.enum(['credit', 'debit']);

export const posting = z.object({
  id: z.string(),
  source: postingSource,
  refId: z.string().describe('The cash entry or receipt that caused it'),
  isReversal: z.boolean(),
  driverId: z.string(),
  driverName: z.string().nullable(),
  type: postingType,
  amount,
  comment: z.string().nullable(),
  status: postingStatus.describe('"dropped" was called off before it reached the park'),
  error: z.string().nullable().describe("The provider's own words"),
  canRetry: z.boolean(),
  createdAt: z.string(),
});
export type Posting = z.output<typeof posting>;

export const quickOperation = z.object({
  id,
  driverId: parkId,
  amount: positiveMoney,
  type: postingType,
  comment: optionalText(150),
});
export type QuickOperation = z.output<typeof quickOperation>;

export const driverEvent = z.object({
  id: z.string(),
  type: z.enum([...postingSource.options, 'driver_added', 'car_linked', 'car_replaced']),
  detail: z.string().nullable(),
  amount: amount.nullable().describe('Below zero for a debit'),
  status: postingStatus.nullable(),
  userName: z.string().nullable(),
  createdAt: z.string(),
});
export type DriverEvent = z.output<typeof driverEvent>;

export const statementLine = z.object({
  id: z.string(),
  at: z.string(),
  category: z.string(),
  description: z.string(),
  amount,
});
export type StatementLine = z.output<typeof statementLine>;

export const fleetOrder = z.object({
  id: z.string(),
  at: z.string(),
  status: z.string(),
  from: z.string(),
  to: z.string(),
  price: amount,
});
export type FleetOrder = z.output<typeof fleetOrder>;

export const turnover = z.object({
  groups: z.array(z.object({ id: z.string(), name: z.string(), amount })),
  complete: z.boolean().describe('False when the period holds more transactions than are read at once'),
});
export type Turnover = z.output<typeof turnover>;

export const driverInput = z.object({
  id,
  lastName: requiredText(80),
  firstName: requiredText(80),
  middleName: optionalText(80),
  phone: requiredText(32),
  birthDate: day,
  licenseNumber: requiredText(32),
  licenseCountry: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[a-z]{3}$/, 'Give three letters, such as uzb'),
  licenseIssued: day,
  licenseExpires: day,
  hireDate: day,
  workRuleId: parkId,
});
export type DriverInput = z.output<typeof driverInput>;

/** The park takes colours only by these Russian names. */
export const carColors = {
  white: 'Белый',
  yellow: 'Желтый',
  beige: 'Бежевый',
  black: 'Черный',
  lightBlue: 'Голубой',
  grey: 'Серый',
  red: 'Красный',
  orange: 'Оранжевый',
  blue: 'Синий',
  green: 'Зеленый',
  brown: 'Коричневый',
  violet: 'Фиолетовый',
  pink: 'Розовый',
};
export type CarColor = keyof typeof carColors;

export const carInput = z.object({
  id,
  brand: requiredText(60),
  model: requiredText(60),
  color: z.enum(Object.keys(carColors) as CarColor[]),
  year: z.int().min(1970).max(2100),
  plate: requiredText(20),
  callSign: requiredText(32),
  transmission: z.enum(['mechanical', 'automatic', 'robotic', 'variator']),
  fuel: z.enum(['petrol', 'methane', 'propane', 'electricity']),
});
export type CarInput = z.output<typeof carInput>;
