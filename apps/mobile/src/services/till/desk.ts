import { commonErrors, fillPath, Refusal, type Endpoint } from '@crm/core/contract';
import { isEditable, shiftErrors, type Shift, type ShiftRecord } from '@crm/core/shifts';
import type { z } from 'zod';
import { phoneErrors } from '../errors';
import type { Books } from './books';
import type { NewItem } from './item';
import type { View } from './view';

/** A request as a screen gives it: the till fills in the time, and the id and shift unless they are named. */
export type Asked<Schema extends z.ZodType> = Omit<z.input<Schema>, 'id' | 'shiftId' | 'branchId' | 'createdAt'> & {
  id?: string;
  shiftId?: string;
};

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const detail = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
  throw commonErrors.invalid_input({ detail });
}

export const pathOf = (endpoint: Endpoint, id?: string) => fillPath(endpoint.path, { id });

export const stockChanges = (lines: { productId: string; qty: number }[], sign: 1 | -1) =>
  lines.map(({ productId, qty }): [string, number] => [productId, sign * qty]);

type Queued = Omit<NewItem, 'id' | 'needs' | 'branchId' | 'shiftId' | 'createdAt'> & {
  needs?: (string | null | undefined)[];
};

/** The steps that every action shares. */
export function deskOf(books: Books, view: View, onSaved: () => void) {
  const { outbox, world } = books;

  function setup() {
    const known = view.setup();
    if (!known) throw phoneErrors.no_branch();
    return known;
  }

  function editableShift(shiftId = view.workingShift()?.id): Shift {
    if (!shiftId) throw phoneErrors.no_shift();
    const shift = view.shifts().find(({ id }) => id === shiftId);
    if (!shift) throw shiftErrors.shift_unknown();
    if (!isEditable(shift)) throw shiftErrors.shift_closed();
    if (shift.branchId !== books.place.branchId) throw shiftErrors.other_branch();
    return shift;
  }

  async function store(item: NewItem): Promise<void> {
    try {
      await outbox.add(item);
    } catch (error) {
      if (error instanceof Refusal) throw error;
      // On a phone the catalog shares the queue's disk, and only the catalog can be fetched again.
      await world.catalogs.evict();
      await outbox.add(item);
    }
  }

  return {
    setup,
    editableShift,

    /** Runs after earlier actions have been saved, and tells the screens and the courier afterwards. */
    act<T>(action: () => Promise<T>): Promise<T> {
      return books.inTurn(async () => {
        await books.loaded;
        await books.ledger?.loaded;
        try {
          return await action();
        } finally {
          books.announce();
          onSaved();
        }
      });
    },

    newRecord(asked: { id?: string; shiftId?: string }) {
      const shift = editableShift(asked.shiftId);
      const stamp = { id: asked.id ?? world.newId(), shiftId: shift.id, createdAt: world.now().toISOString() };
      const base: ShiftRecord = { ...stamp, userId: world.userId, marks: [], voided: null };
      return { shift, stamp, base };
    },

    async queue(shift: Pick<Shift, 'branchId'> & { id?: string }, { needs = [], ...fields }: Queued): Promise<void> {
      const { id } = fields.body;
      const queued = [shift.id, ...needs].filter((one): one is string => !!one && one !== id && !!outbox.get(one));
      const place = { branchId: shift.branchId, shiftId: shift.id, createdAt: world.now().toISOString() };
      await store({ ...fields, ...place, id, needs: [...new Set(queued)] }).catch((error: unknown) => {
        throw error instanceof Refusal ? error : phoneErrors.not_saved();
      });
    },
  };
}

export type Desk = ReturnType<typeof deskOf>;
