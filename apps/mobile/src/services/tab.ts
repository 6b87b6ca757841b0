import { create } from 'zustand';

/** A phone runs one copy of the app, so it is always the active one. */
export const useActiveTab = create(() => ({ isActive: true }));

export const checkActiveTab = (): void => undefined;
export const reclaimTab = (): void => undefined;
