import { apiUrl } from './api';
import { watchConnection } from './connection';
import { keepAppOffline } from './offlineShell';
import { loadSession, useSession } from './session';
import { startTills } from './till/running';

/** Call it once, as the app starts. */
export function startServices(): void {
  let stopWatching: (() => void) | undefined;
  useSession.subscribe((session, before) => {
    if (!session.serverAddress || (stopWatching && session.serverAddress === before.serverAddress)) return;
    stopWatching?.();
    stopWatching = watchConnection(apiUrl('/health'));
  });
  startTills();
  keepAppOffline();
  void loadSession();
}
