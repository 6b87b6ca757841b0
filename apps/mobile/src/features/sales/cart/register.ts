import { Refusal } from '@crm/core/contract';
import { compare, MAX_MONEY, type Money } from '@crm/core/money';
import { addToCart, cartTotal, changeLine, type CartLine, type CartProduct, type Sale } from '@crm/core/sales';
import { createStore } from 'zustand/vanilla';
import { phoneErrors } from '../../../services/errors';
import type { Storage } from '@/services/storage';
import type { Engine } from '@/services/till/engine';

type Actions = Engine['actions'];
export type Terms = Pick<Parameters<Actions['sell']>[0], 'method' | 'payments' | 'rounding' | 'debt'>;

export interface ParkedCart {
  id: string;
  parkedAt: string;
  lines: CartLine[];
}

/** Taken off the till, and not yet reported because it can still be undone. */
interface Removal {
  id: string;
  kind: 'line' | 'cart';
  lines: CartLine[];
}

interface Stored {
  format: 1;
  lines: CartLine[];
  parked: ParkedCart[];
  removal?: Removal;
  /** The sale being saved. After a kill it tells whether these lines were paid for. */
  payingId?: string;
}

export interface RegisterState extends Stored {
  lastProductId?: string;
  lastSale?: { sale: Sale; change?: Money };
  /** Why the last change or payment did not go through. */
  error?: unknown;
}

export interface RegisterWorld {
  key: string;
  disk: Storage;
  till: Pick<Actions, 'sell' | 'noteRemoval' | 'hasRecord'>;
  nextNumber: () => Promise<string>;
  newId: () => string;
  now: () => Date;
}

const LONGEST_NAME = 255;

/** One cashier's cart in one branch. Every change is written to disk, so it outlives the app. */
export function createRegister({ key, disk, till, nextNumber, newId, now }: RegisterWorld) {
  const store = createStore<RegisterState>(() => ({ format: 1, lines: [], parked: [] }));

  function save(): Promise<void> {
    const { format, lines, parked, removal, payingId } = store.getState();
    return disk.set(key, JSON.stringify({ format, lines, parked, removal, payingId } satisfies Stored));
  }

  async function load(): Promise<void> {
    const text = await disk.get(key);
    if (!text) return;
    const { payingId, ...stored } = JSON.parse(text) as Stored;
    const wasPaid = !!payingId && (await till.hasRecord(payingId));
    store.setState({ ...stored, lines: wasPaid ? [] : stored.lines });
    if (payingId) await save();
  }

  let busy: Promise<unknown> | undefined;

  function occupy<T>(work: Promise<T>): Promise<T> {
    busy = work.catch((error: unknown) => store.setState({ error })).finally(() => (busy = undefined));
    return work;
  }
  const loaded = occupy(load());

  /** An item scanned while a sale is being saved waits, and starts the next cart. */
  function change(update: (state: RegisterState) => Partial<RegisterState>): void {
    if (busy) return void busy.then(() => change(update));
    try {
      store.setState((state) => ({ error: undefined, ...update(state) }));
      // A cart that cannot be kept on disk is still on screen. Paying does insist on the disk.
      save().catch(() => undefined);
    } catch (error) {
      store.setState({ error });
    }
  }

  function report({ id, kind, lines }: Removal): void {
    const name = lines
      .map((line) => line.name)
      .join(', ')
      .slice(0, LONGEST_NAME);
    const total = cartTotal(lines);
    // It only informs the report, so a shift that has closed meanwhile is no reason to bother the cashier.
    till
      .noteRemoval({ id, kind, name, amount: compare(total, MAX_MONEY) > 0 ? MAX_MONEY : total })
      .catch(() => undefined);
  }

  function takeOff({ lines, removal }: RegisterState, kind: Removal['kind'], isTaken: (line: CartLine) => boolean) {
    if (!lines.some(isTaken)) return {};
    if (removal) report(removal);
    return {
      lines: lines.filter((line) => !isTaken(line)),
      removal: { id: newId(), kind, lines: lines.filter(isTaken) },
    };
  }

  const parkedWith = ({ lines, parked }: RegisterState) =>
    lines.length > 0 ? [...parked, { id: newId(), parkedAt: now().toISOString(), lines }] : parked;

  async function sell(lines: CartLine[], terms: Terms, change?: Money): Promise<Sale> {
    const id = newId();
    store.setState({ payingId: id, error: undefined });
    try {
      const [number] = await Promise.all([nextNumber(), save()]).catch((error: unknown) => {
        throw error instanceof Refusal ? error : phoneErrors.not_saved();
      });
      const sale = await till.sell({ id, number, lines, ...terms });
      store.setState({ lines: [], payingId: undefined, lastSale: { sale, change } });
      return sale;
    } finally {
      if (store.getState().payingId) store.setState({ payingId: undefined });
      save().catch(() => undefined);
    }
  }

  return {
    store,
    loaded,

    add: (product: CartProduct, qty: number, serial?: string) =>
      change(({ lines }) => ({
        lines: addToCart(lines, product, qty, serial),
        lastProductId: product.id,
        lastSale: undefined,
      })),

    edit: (productId: string, fields: Partial<Pick<CartLine, 'qty' | 'price'>>) =>
      change(({ lines }) => ({ lines: changeLine(lines, productId, fields) })),

    remove: (productId: string) => change((state) => takeOff(state, 'line', (line) => line.productId === productId)),

    clear: () => change((state) => takeOff(state, 'cart', () => true)),

    undoRemoval: () =>
      change(({ lines, removal }) => {
        const back =
          removal?.lines.filter(({ productId }) => !lines.some((line) => line.productId === productId)) ?? [];
        return { lines: [...lines, ...back], removal: undefined };
      }),

    /** Ends the chance to undo. */
    settleRemoval: () =>
      change(({ removal, error }) => {
        if (removal) report(removal);
        return { removal: undefined, error };
      }),

    park: () => change((state) => ({ lines: [], parked: parkedWith(state) })),

    /** What is in the cart now is parked in its place. */
    resume: (id: string) =>
      change((state) => {
        const cart = state.parked.find((other) => other.id === id);
        return cart
          ? { lines: cart.lines, parked: parkedWith(state).filter((other) => other !== cart), lastSale: undefined }
          : {};
      }),

    /** Resolves once the sale is on disk. A second tap finds the register busy or the cart empty, and gets nothing. */
    async pay(terms: Terms, change?: Money): Promise<Sale | undefined> {
      const { lines } = store.getState();
      return busy || lines.length === 0 ? undefined : occupy(sell(lines, terms, change));
    },
  };
}

export type Register = ReturnType<typeof createRegister>;
