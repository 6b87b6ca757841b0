import { commonErrors, found } from '@crm/core/contract';
import type { User } from '@crm/core/staff';
import type { Database } from '../../platform/database.ts';
import type { Actor } from '../../platform/route.ts';
import type { BranchRow } from './store.ts';

export const worksIn = (user: Pick<User, 'role' | 'branchIds'>, branchId: string): boolean =>
  user.role === 'admin' || user.branchIds.includes(branchId);

export function checkBranch(user: User, branchId: string): void {
  if (!worksIn(user, branchId)) throw commonErrors.forbidden();
}

/** Shifts and payroll are seen by the person they belong to, and by admins. */
export function checkOwner(user: User, ownerId: string): void {
  if (user.role !== 'admin' && user.id !== ownerId) throw commonErrors.forbidden();
}

/** A repeated id answers with what is stored, but only to the user who stored it. */
export function repeatOf<T extends { userId: string }>(user: User, stored: T): T {
  if (stored.userId !== user.id) throw commonErrors.id_taken();
  return stored;
}

export async function readBranch(db: Database, branchId: string): Promise<BranchRow> {
  return found(await db.selectFrom('branches').selectAll().where('id', '=', branchId).executeTakeFirst());
}

export function visibleBranch({ db, user }: Actor, branchId: string): Promise<BranchRow> {
  checkBranch(user, branchId);
  return readBranch(db, branchId);
}
