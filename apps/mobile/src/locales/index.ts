import * as analytics from './analytics';
import * as auth from './auth';
import * as branches from './branches';
import * as cameras from './cameras';
import * as cash from './cash';
import * as catalog from './catalog';
import * as chat from './chat';
import * as common from './common';
import * as debts from './debts';
import * as fleet from './fleet';
import * as home from './home';
import * as notifications from './notifications';
import * as payme from './payme';
import * as payroll from './payroll';
import * as reports from './reports';
import * as sales from './sales';
import * as settings from './settings';
import * as setup from './setup';
import * as shifts from './shifts';
import * as staff from './staff';
import * as sync from './sync';
import * as tasks from './tasks';
import type { ErrorTexts, Texts } from './types';

const areas = {
  analytics,
  auth,
  branches,
  cameras,
  cash,
  catalog,
  chat,
  common,
  debts,
  fleet,
  home,
  notifications,
  payme,
  payroll,
  reports,
  sales,
  settings,
  setup,
  shifts,
  staff,
  sync,
  tasks,
};

export const texts = Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area.texts])) as {
  [Name in keyof typeof areas]: (typeof areas)[Name]['texts'];
};

type AnyErrors = Partial<ErrorTexts<Record<string, unknown>>>;

export const errorTexts: AnyErrors = Object.fromEntries(
  Object.values<{ texts: Texts; errors?: AnyErrors }>(areas).flatMap((area) => Object.entries(area.errors ?? {})),
);
