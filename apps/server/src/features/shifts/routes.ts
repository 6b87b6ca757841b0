import { found } from '@crm/core/contract';
import { newShift, shiftErrors, shiftsApi, type Shift, type ShiftInput } from '@crm/core/shifts';
import type { Feature } from '../../platform/context.ts';
import { route, type Actor } from '../../platform/route.ts';
import { checkBranch, lockBranch, repeatOf } from '../branches/index.ts';
import { notifyAdmins } from '../notifications/index.ts';
import { findShift, lastCountIn, toShift, toShiftColumns, visibleShift, visibleShifts } from './store.ts';

function openShift({ db, user, now }: Actor, input: ShiftInput): Promise<Shift> {
  return db.transaction().execute(async (trx) => {
    const branch = await lockBranch(trx, input.branchId);
    const stored = await findShift(trx, input.id);
    if (stored) return repeatOf(user, toShift(stored));
    checkBranch(user, input.branchId);

    const { timezone, name } = found(branch);
    const shift = newShift(input, {
      owner: user,
      timezone,
      lastCount: await lastCountIn(trx, input.branchId),
      now: now(),
    });
    // The unique index decides, because two openings may hold the locks of two branches.
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('shifts')
      .values({ ...toShiftColumns(shift), flagged: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!numInsertedOrUpdatedRows) throw shiftErrors.shift_already_open();

    await notifyAdmins(trx, user.id, {
      type: 'shift_opened',
      refId: shift.id,
      params: { user: user.name, branch: name },
      at: now(),
    });
    return shift;
  });
}

export const shifts: Feature = {
  routes: [
    route(shiftsApi.open, (call) => openShift(call, call.body)),
    route(shiftsApi.read, async (call) => toShift(await visibleShift(call, call.params.id))),

    route(shiftsApi.list, async (call) => {
      const { items, nextCursor } = await visibleShifts(call, call.query);
      return { items: items.map(toShift), nextCursor };
    }),
  ],
};
