import type { Feature } from '../platform/context.ts';
import { analytics } from './analytics/index.ts';
import { auth } from './auth/index.ts';
import { backups } from './backups/index.ts';
import { branches } from './branches/index.ts';
import { cameras } from './cameras/index.ts';
import { cash, entryPostings } from './cash/index.ts';
import { catalog } from './catalog/index.ts';
import { chat, maySeePhoto } from './chat/index.ts';
import { debts } from './debts/index.ts';
import { fleetFeature } from './fleet/index.ts';
import { mediaFeature } from './media/index.ts';
import { notifications } from './notifications/index.ts';
import { payme, receiptPostings } from './payme/index.ts';
import { payroll } from './payroll/index.ts';
import { reports } from './reports/index.ts';
import { sales } from './sales/index.ts';
import { shifts } from './shifts/index.ts';
import { staff } from './staff/index.ts';
import { syncFeature } from './sync/index.ts';
import { system } from './system/index.ts';
import { tasks } from './tasks/index.ts';

const fleet = fleetFeature({ cash: entryPostings, payme: receiptPostings });

const till = [auth, staff, branches, catalog, shifts, sales, cash, debts, reports, notifications];
const office = [tasks, payroll, analytics, chat, mediaFeature(maySeePhoto), fleet, payme, cameras];

export const features: Feature[] = [
  system,
  backups,
  ...till,
  syncFeature(till.flatMap((feature) => feature.routes)),
  ...office,
];
