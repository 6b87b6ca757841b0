import { create } from 'zustand';
import { phoneErrors } from './errors';
import { newId } from './ids';

const KEY = 'activeTab';
const thisTab = newId();

/** Tabs share one queue but not their memory, so only the newest may write. */
export const useActiveTab = create(() => ({ isActive: true }));

function noticeTakeover(): void {
  if ((localStorage.getItem(KEY) ?? thisTab) !== thisTab) useActiveTab.setState({ isActive: false });
}

localStorage.setItem(KEY, thisTab);
addEventListener('storage', noticeTakeover);
addEventListener('pageshow', noticeTakeover);

export function checkActiveTab(): void {
  noticeTakeover();
  if (!useActiveTab.getState().isActive) throw phoneErrors.other_tab();
}

/** Starts afresh, because what this tab remembers is out of date. */
export const reclaimTab = (): void => location.reload();
