import { fromMinor } from '@crm/core/money';
import { randomBytes } from 'node:crypto';

export interface Car {
  id: string;
  callsign: string;
  brand: string;
  model: string;
  color: string;
  year: number;
  number: string;
}

export interface Driver {
  id: string;
  firstName: string;
  lastName: string;
  middleName?: string;
  phone: string;
  license: string;
  status: string;
  workStatus: string;
  /** In tiyin. */
  balance: number;
  carId?: string;
  createdAt: number;
}

export interface Entry {
  id: string;
  driverId: string;
  at: number;
  category: Category;
  amount: number;
  description: string;
}

export interface Order {
  id: string;
  driverId: string;
  at: number;
  status: string;
  from: string;
  to: string;
  price: number;
}

/** An answer other than 200, in the API's own shape. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly code = String(status),
  ) {
    super(message);
  }
}

/** Each category's group, and its English and Russian names. */
export const CATEGORIES = {
  cash_collected: ['cash_collected', 'Cash', 'Наличные'],
  card: ['platform_card', 'Card payment', 'Оплата картой'],
  tip: ['platform_tip', 'Tip', 'Чаевые'],
  platform_ride_fee: ['platform_fees', 'Service fee', 'Комиссия сервиса'],
  partner_ride_fee: ['partner_fees', 'Park fee', 'Комиссия парка'],
  partner_service_external_event_topup: ['partner_other', 'Top-up', 'Пополнение'],
  partner_service_external_event_payout: ['partner_other', 'Payout', 'Выплата'],
} as const;
export type Category = keyof typeof CATEGORIES;

export const newId = () => randomBytes(16).toString('hex');
/** The older of the API's two ways to write a time. */
export const parkTime = (ms: number) => new Date(ms).toISOString().replace('Z', '+0000');
export const parkMoney = (tiyin: number) => `${fromMinor(tiyin)}00`;

const FIRST_NAMES = 'Aziz Bobur Jasur Sardor Otabek Rustam Sherzod Тимур Сергей Ulugʻbek Farrux'.split(' ');
const LAST_NAMES =
  'Aliyev Karimov Rahimov Yusupov Toshmatov Ergashev Ким Nazarov Qodirov Umarov Saidov Иванов Mirzayev';
const STATUSES = ['free', 'in_order_busy', 'offline', 'busy', 'offline', 'in_order_free', 'free'];
const MODELS = ['Cobalt', 'Nexia', 'Lacetti', 'Spark', 'Onix'];
const PLACES = ['Chilonzor, 9', 'Amir Temur, 107', 'Chorsu', 'Yunusobod, 4', 'Aeroport', 'Sergeli, 7', 'Navoiy, 30'];
const pick = (list: string[], index: number) => list[index % list.length] ?? '';
const HOUR_MS = 3_600_000;

export class Park {
  readonly drivers = new Map<string, Driver>();
  readonly cars = new Map<string, Car>();
  readonly entries: Entry[] = [];
  readonly orders: Order[] = [];

  driver(id: string): Driver {
    const driver = this.drivers.get(id);
    if (!driver) throw new ApiError(404, 'Driver not found', 'driver_not_found');
    return driver;
  }

  addCar(fields: Partial<Car> = {}): Car {
    const n = this.cars.size;
    const made = { brand: 'Chevrolet', model: pick(MODELS, n), color: 'Белый', year: 2018 + (n % 7) };
    const car = { id: newId(), callsign: String(1001 + n), number: `01A${100 + n}BC`, ...made, ...fields };
    this.cars.set(car.id, car);
    return car;
  }

  /** The nth driver has the phone +99890 followed by 1000000 + n, and by default a car of their own. */
  addDriver(fields: Partial<Driver> = {}): Driver {
    const n = this.drivers.size;
    const driver = {
      id: newId(),
      firstName: pick(FIRST_NAMES, n),
      lastName: pick(LAST_NAMES.split(' '), n),
      phone: `+99890${1_000_000 + n}`,
      license: `AF${1_000_000 + n}`,
      status: pick(STATUSES, n),
      workStatus: 'working',
      balance: 0,
      carId: 'carId' in fields ? undefined : this.addCar().id,
      createdAt: Date.now(),
      ...fields,
    };
    this.drivers.set(driver.id, driver);
    return driver;
  }

  book(driverId: string, category: Category, amount: number, description = '', at = Date.now()): void {
    this.entries.push({ id: newId(), driverId, at, category, amount, description });
    if (category !== 'cash_collected') this.driver(driverId).balance += amount;
  }

  /** A finished ride, with the service's 12% and the park's 3% taken from the balance. */
  addRide(driverId: string, price: number, paid: 'card' | 'cash_collected', at = Date.now()): void {
    const n = this.orders.length;
    const route = { from: pick(PLACES, n), to: pick(PLACES, n + 3) };
    this.orders.push({ id: newId(), driverId, at, status: 'complete', price, ...route });
    this.book(driverId, paid, price, route.to, at);
    this.book(driverId, 'platform_ride_fee', -Math.round(price * 0.12), '', at);
    this.book(driverId, 'partner_ride_fee', -Math.round(price * 0.03), '', at);
  }

  /** Drivers with rides over the last few days. Every third is paid only in cash, and so is in debt. */
  populate(drivers: number, ridesEach: number): void {
    for (let n = 0; n < drivers; n++) {
      const { id } = this.addDriver();
      for (let ride = ridesEach - 1; ride >= 0; ride--) {
        const price = (12 + ((n * 7 + ride * 11) % 40)) * 100_000;
        const paid = n % 3 === 1 || ride % 2 ? 'cash_collected' : 'card';
        this.addRide(id, price, paid, Date.now() - ride * 7 * HOUR_MS);
      }
    }
  }
}
