import { randomUUID } from 'node:crypto';
import { requestJson } from '../../http';
import { Catalogs } from '../catalog';
import { createEngine } from '../engine';

const VALUE_LIMIT = 1_000_000;

/** A disk like Android's: it refuses large values. `write` wraps each change, so that a test can fail it. */
export function memoryStorage(values = new Map<string, string>(), write = (change: () => void, _key) => change()) {
  return {
    get: async (key) => values.get(key) ?? null,
    async set(key, value) {
      if (Buffer.byteLength(value) > VALUE_LIMIT) throw new Error('Row too big to fit into CursorWindow');
      write(() => values.set(key, value), key);
    },
    async remove(...keys) {
      for (const key of keys) write(() => values.delete(key), '');
    },
    keys: async () => [...values.keys()],
    entries: async (prefix) => [...values].filter(([key]) => key.startsWith(prefix)).reverse(),
  };
}

export const direct = (send: () => Promise<any>, _request: { endpoint: any; input: any }) => send();

/** The app's real till and HTTP client on a pretend phone, whose disk, link and clock a test controls. */
export class Phone {
  values = new Map<string, string>();
  link = direct;
  write = (change: () => void, _key: string): void => change();
  /** How far the phone's own clock is from the truth, and what it has learned of that from the server. */
  driftMs = 0;
  offsetMs = 0;
  engine!: ReturnType<typeof createEngine>;
  private life = { isOver: false };

  constructor(
    public client: { url: string; token: string; user: { id: string } },
    private readonly newId: () => string = randomUUID,
  ) {}

  get till() {
    return this.engine.actions;
  }
  get view() {
    return this.engine.view;
  }
  get outbox() {
    return this.engine.books.outbox;
  }
  get shelf() {
    return this.engine.books.catalog!.shelf;
  }
  get isDead() {
    return this.life.isOver;
  }

  sync = () => this.engine.courier.sync();

  /** Nothing that the running app does from now on reaches the disk or the network. */
  kill() {
    this.life.isOver = true;
  }

  /** A cold start from what is on the disk. */
  async launch(onSaved?: () => void) {
    this.kill();
    const life = (this.life = { isOver: false });
    const checkAlive = () => {
      if (life.isOver) throw new Error('The app was killed');
    };
    const storage = memoryStorage(this.values, (change, key) => {
      checkAlive();
      this.write(change, key);
    });
    const api = async (endpoint, input) => {
      checkAlive();
      const { url: serverAddress, token } = this.client;
      return this.link((sent = input) => requestJson({ serverAddress, token }, endpoint, sent), { endpoint, input });
    };
    this.engine = createEngine(
      {
        userId: this.client.user.id,
        disk: storage,
        cache: storage,
        catalogs: new Catalogs(storage, true),
        api,
        now: () => new Date(Date.now() + this.driftMs + this.offsetMs),
        newId: this.newId,
        onServerTime: (time) => (this.offsetMs = Date.parse(time) - Date.now() - this.driftMs),
        onUser: () => undefined,
      },
      onSaved,
    );
    await this.engine.books.setAtCounter(true);
    return this;
  }

  sell(product: { id: string; price: string }, { qty = 1, ...fields }: Record<string, any> = {}) {
    const lines = [{ productId: product.id, qty, price: product.price }];
    return this.till.sell({ lines, ...(!fields.payments && { method: 'cash' }), ...fields });
  }

  sellOnDebt(product: { id: string; price: string }, fields = {}) {
    const debt = { id: this.newId(), debtorName: 'Test Buyer', dueDate: '2030-01-01' };
    return this.sell(product, { method: 'debt', debt, ...fields });
  }
}

export async function syncedPhone(client, newId?: () => string) {
  const phone = await new Phone(client, newId).launch();
  if (!(await phone.sync())) throw phone.engine.courier.problem;
  return phone;
}
