import { found } from '@crm/core/contract';
import { count, reportErrors, reportsApi, submission } from '@crm/core/reports';
import { newShift, shiftErrors, shiftInput, shiftsApi, submitted, type Shift } from '@crm/core/shifts';
import type { Books } from './books';
import { parse, pathOf, type Asked, type Desk } from './desk';
import type { View } from './view';

export function shiftActions({ outbox, world }: Books, view: View, desk: Desk) {
  const shiftOf = (shiftId?: string) => view.shifts().find(({ id }) => id === shiftId);

  return {
    openShift: ({ id = world.newId(), openingCash }: Asked<typeof shiftInput> = {}): Promise<Shift> =>
      desk.act(async () => {
        const repeated = shiftOf(id);
        if (repeated) return repeated;
        if (view.shifts().some(({ status }) => status === 'open')) throw shiftErrors.shift_already_open();

        const { user: owner, branch, lastCount } = desk.setup();
        const now = world.now();
        const body = parse(shiftInput, { id, branchId: branch.id, openingCash, openedAt: now.toISOString() });
        const shift = newShift(body, { owner, timezone: branch.timezone, lastCount, now });
        const needs = outbox.overlay.shiftSteps.filter(({ action }) => action === 'submission').map((step) => step.id);
        await desk.queue(shift, { action: 'opening', path: pathOf(shiftsApi.open), body, needs, draft: { shift } });
        return shift;
      }),

    saveCount: (shiftId: string, { id = world.newId(), countedCash }: Asked<typeof count>): Promise<Shift> =>
      desk.act(async () => {
        if (outbox.knows(id)) return found(shiftOf(shiftId));
        const body = parse(count, { id, countedCash, createdAt: world.now().toISOString() });
        const shift = { ...desk.editableShift(shiftId), countedCash: body.countedCash };
        await desk.queue(shift, { action: 'count', path: pathOf(reportsApi.count, shiftId), body, draft: { shift } });
        return shift;
      }),

    submitShift: (shiftId: string, asked: Asked<typeof submission> = {}): Promise<Shift> =>
      desk.act(async () => {
        // Taking the place of a refused submission frees whatever waits for that one.
        const refused = outbox.overlay.failed.find((item) => item.action === 'submission' && item.shiftId === shiftId);
        const id = refused?.id ?? asked.id ?? world.newId();
        if (!refused && outbox.knows(id)) return found(shiftOf(shiftId));

        const now = world.now();
        const body = parse(submission, { ...asked, id, closedAt: now.toISOString() });
        const shift = submitted(desk.editableShift(shiftId), { ...body, forOwner: false }, now);
        if (desk.setup().branch.countRequired && shift.countedCash === null) throw reportErrors.count_required();
        const path = pathOf(reportsApi.submit, shiftId);
        await desk.queue(shift, { action: 'submission', path, body, draft: { shift } });
        return shift;
      }),
  };
}
