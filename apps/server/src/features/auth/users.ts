import type { Role, User } from '@crm/core/staff';
import { fromJson, type Bit } from '../../platform/database.ts';

export interface UserRow {
  id: string;
  login: string;
  passwordHash: string;
  name: string;
  role: Role;
  branchIds: string;
  active: Bit;
}

declare module '../../platform/database.ts' {
  interface Tables {
    users: UserRow;
  }
}

export function toUser({ id, login, name, role, branchIds, active }: UserRow): User {
  return { id, login, name, role, branchIds: fromJson(branchIds), active: !!active };
}
