import { Refusal } from '@crm/core/contract';

/** Refusals that only the phone raises. They never cross the wire, so they have no HTTP status. */
const local = (code: string, message: string) => () => new Refusal(0, code, message);

export const phoneErrors = {
  offline: local('offline', 'No connection'),
  not_saved: local('not_saved', 'The phone could not save this. Free some space and try again.'),
  other_tab: local('other_tab', 'The app is open in another tab.'),
  no_shift: local('no_shift', 'Open a shift first.'),
  no_branch: local('no_branch', 'Connect once to load the branch.'),
};

export const isOffline = (error: unknown): boolean => error instanceof Refusal && error.code === 'offline';
