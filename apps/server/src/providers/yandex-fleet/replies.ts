import { z } from 'zod';

const words = z
  .string()
  .nullish()
  .transform((value) => value ?? '');
/** Major units with up to four decimals. */
const decimal = z.string().regex(/^-?\d+(\.\d+)?$/);
/** The park writes zones both as +03:00 and as +0000. */
const time = z.coerce.date().transform((date) => date.toISOString());
const listOf = <Item extends z.ZodType>(item: Item) =>
  z
    .array(item)
    .nullish()
    .transform((items) => items ?? []);

const car = z.object({
  id: words,
  callsign: words,
  brand: words,
  model: words,
  color: words,
  number: words,
  year: z.number().nullish(),
});
export type ParkCar = z.output<typeof car>;

const driver = z.object({
  driver_profile: z.object({
    id: z.string(),
    first_name: words,
    last_name: words,
    middle_name: words,
    phones: listOf(z.string()),
    work_status: words,
    created_date: time.nullish(),
    driver_license: z.object({ number: words }).nullish(),
  }),
  accounts: listOf(z.object({ balance: decimal })),
  current_status: z.object({ status: words }).nullish(),
  car: car.nullish(),
});
export type ParkDriver = z.output<typeof driver>;

const transaction = z.object({
  id: z.string(),
  event_at: time,
  category_id: words,
  category_name: words,
  amount: decimal,
  description: words,
});
export type ParkTransaction = z.output<typeof transaction>;

const place = z.object({ address: words });
const order = z.object({
  id: z.string(),
  status: words,
  booked_at: time,
  price: decimal.nullish(),
  address_from: place.nullish(),
  route_points: listOf(place),
});

const progress = z.object({ status: words, status_description: words });

export const replies = {
  drivers: z.object({ total: z.number(), driver_profiles: z.array(driver) }),
  newDriver: z.object({ contractor_profile_id: z.string() }),
  workRules: z.object({ rules: z.array(z.object({ id: z.string(), name: words, is_enabled: z.boolean() })) }),
  cars: z.object({ total: z.number(), cars: z.array(car) }),
  newCar: z.object({ vehicle_id: z.string() }),
  transactions: z.object({ transactions: z.array(transaction), cursor: words }),
  categories: z.object({ categories: z.array(z.object({ id: z.string(), group_id: words, group_name: words })) }),
  orders: z.object({ orders: z.array(order), cursor: words }),
  hours: z.object({ supply_duration_seconds: z.number() }),
  /** Where a new transaction's status comes, if at all, is not documented, so both places are read. */
  progress: progress
    .extend({ id: words, version_info: progress.nullish() })
    .transform(({ id, version_info, ...top }) => ({ id, ...(version_info ?? top) })),
};
