import { Refusal, type Endpoint, type InputOf } from '@crm/core/contract';
import { setOnline } from './connection';
import { isOffline } from './errors';
import { bearer, requestBytes, requestJson, type Api, type Caller, type CallOptions } from './http';
import { accountOf, removeAccount, useSession } from './session';

export const apiUrl = (path: string): string => `${useSession.getState().serverAddress}/api${path}`;

export const authHeaders = (): Record<string, string> => bearer(accountOf()?.token);

/** Every answer also tells whether the server is reachable, and whether the session still stands. */
async function callAs<T>(userId: string | undefined, request: (caller: Caller) => Promise<T>): Promise<T> {
  const account = accountOf(userId);
  try {
    const reply = await request({ serverAddress: useSession.getState().serverAddress, token: account?.token });
    setOnline(true);
    return reply;
  } catch (error) {
    setOnline(!isOffline(error));
    const hasEnded = error instanceof Refusal && error.status === 401 && error.code !== 'wrong_credentials';
    // A slow answer to an old token must not end the session that replaced it.
    if (hasEnded && account && accountOf(account.user.id)?.token === account.token)
      await removeAccount(account.user.id, 'server');
    throw error;
  }
}

/** Calls the server as the user who holds the phone. Throws a `Refusal`; its code is "offline" when nothing answers. */
export const api: Api = (endpoint, input, options) =>
  callAs(undefined, (caller) => requestJson(caller, endpoint, input, options));

/** A queue is always sent under its author's name, whoever holds the phone. */
export const apiOf =
  (userId: string): Api =>
  (endpoint, input, options) =>
    callAs(userId, (caller) => requestJson(caller, endpoint, input, options));

export const apiBytes = <E extends Endpoint>(endpoint: E, input?: InputOf<E>, options?: CallOptions) =>
  callAs(undefined, (caller) => requestBytes(caller, endpoint, input, options));
