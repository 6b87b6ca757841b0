import { authApi } from '@crm/core/auth';
import { found } from '@crm/core/contract';
import type { Account } from '@/services/accounts';
import { api } from '@/services/api';
import { cache } from '@/services/cache';
import { requestJson } from '@/services/http';
import { accountOf, presentAccount, removeAccount, saveAccount, saveRoster, useSession } from '@/services/session';
import { cachePrefixOf } from '@/services/storage';
import { newPin, PIN_TRIES, pinMatches } from './pin';

const current = () => found(accountOf());

/** With no connection the token is forgotten all the same, and the server lets it expire. */
function endOnServer({ token }: Account): void {
  requestJson({ serverAddress: useSession.getState().serverAddress, token }, authApi.signOut).catch(() => undefined);
}

export async function signIn(body: { login: string; password: string }): Promise<void> {
  const { user, token, tillCode } = await api(authApi.signIn, { body });
  const replaced = accountOf(user.id);
  const account = { user, token, tillCode, pin: null, wrongPins: 0, biometrics: false };
  await saveAccount(account);
  presentAccount(account);
  if (replaced) endOnServer(replaced);
}

/** The user's unsent records stay, and go when she signs in again. */
export async function signOut(): Promise<void> {
  const account = current();
  endOnServer(account);
  await removeAccount(account.user.id);
  await cache.remove(...(await cache.keys()).filter((key) => key.startsWith(cachePrefixOf(account.user.id))));
}

export const setPin = (digits: string) => saveAccount({ ...current(), pin: newPin(digits), wrongPins: 0 });
export const setBiometrics = (biometrics: boolean) => saveAccount({ ...current(), biometrics });

/** The try is counted before it is checked, so killing the app wins no extra one. The fifth miss ends the session. */
export async function checkPin(digits: string): Promise<boolean> {
  const account = current();
  const wrongPins = account.wrongPins + 1;
  await saveAccount({ ...account, wrongPins });
  if (wrongPins <= PIN_TRIES && account.pin && pinMatches(account.pin, digits)) {
    await saveAccount({ ...current(), wrongPins: 0 });
    return true;
  }
  if (wrongPins >= PIN_TRIES) {
    endOnServer(account);
    await removeAccount(account.user.id, 'wrongPins');
  }
  return false;
}

/** Opens the app for this user, unless the phone has changed hands or the session has ended meanwhile. */
export async function enter(userId: string): Promise<void> {
  const account = accountOf();
  if (account?.user.id !== userId || useSession.getState().stage === 'signedOut') return;
  useSession.setState({ stage: 'ready' });
  await (account.wrongPins > 0 ? saveAccount({ ...account, wrongPins: 0 }) : saveRoster());
}

export function lock(): void {
  if (useSession.getState().stage === 'ready') useSession.setState({ stage: 'locked' });
}

export const showSignIn = (): void => useSession.setState({ stage: 'signedOut' });
