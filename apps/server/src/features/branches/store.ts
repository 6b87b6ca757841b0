import type { Branch } from '@crm/core/branches';
import { fromMinorOrNull } from '@crm/core/money';
import type { Bit } from '../../platform/database.ts';

export interface BranchRow {
  id: string;
  name: string;
  timezone: string;
  countRequired: Bit;
  blindCount: Bit;
  roundingStep: number | null;
  discountCeiling: number;
  cashiersAddProducts: Bit;
  /** When that permission was last withdrawn; what a till queued before then still counts. */
  cashiersAddedUntil: string | null;
  scalePrefix: string | null;
  /** Changes when the database is restored, which voids the cursors that phones hold. */
  epoch: string;
  /** The number of the branch's latest write. */
  seq: number;
}

declare module '../../platform/database.ts' {
  interface Tables {
    branches: BranchRow;
  }
}

export function toBranch(row: BranchRow): Branch {
  return {
    id: row.id,
    name: row.name,
    timezone: row.timezone,
    countRequired: !!row.countRequired,
    blindCount: !!row.blindCount,
    roundingStep: fromMinorOrNull(row.roundingStep),
    discountCeiling: row.discountCeiling,
    cashiersAddProducts: !!row.cashiersAddProducts,
    scalePrefix: row.scalePrefix,
  };
}
