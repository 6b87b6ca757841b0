import type { User } from '@crm/core/staff';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { eraseSecret, readAccounts, writeRoster, writeSecret, type Account } from './accounts';
import { loadClock } from './clock';
import { disk } from './disk';

export type Stage = 'loading' | 'signedOut' | 'needsPin' | 'locked' | 'ready';

interface Session {
  stage: Stage;
  /** Who holds the phone. It outlasts a sign-out, so that screens on their way out still render. */
  user?: User;
  /** Starts this user's receipt numbers. */
  tillCode: string;
  accounts: Account[];
  serverAddress: string;
  /** Why the sign-in screen is showing, when the user did not ask for it. */
  endedBy?: 'server' | 'wrongPins';
}

const ADDRESS_KEY = 'serverAddress';

/** The web build is served by its server. */
export const canSetServerAddress = Platform.OS !== 'web';

const builtInAddress = (Constants.expoConfig?.extra as { serverAddress?: string } | undefined)?.serverAddress ?? '';

export const useSession = create<Session>(() => ({
  stage: 'loading',
  tillCode: '',
  accounts: [],
  serverAddress: canSetServerAddress ? builtInAddress : location.origin,
}));

export function useUser(): User {
  const user = useSession((session) => session.user);
  if (!user) throw new Error('useUser is for signed-in screens.');
  return user;
}

export function accountOf(userId = useSession.getState().user?.id): Account | undefined {
  return useSession.getState().accounts.find((account) => account.user.id === userId);
}

export function saveRoster(): Promise<void> {
  const { accounts, user } = useSession.getState();
  return writeRoster(accounts, user?.id);
}

/** Hands the phone to an account, which must then give its PIN, or set one. */
export function presentAccount({ user, tillCode, pin }: Account): void {
  useSession.setState({ user, tillCode, stage: pin ? 'locked' : 'needsPin', endedBy: undefined });
}

export async function loadSession(): Promise<void> {
  const [stored, address] = await Promise.all([readAccounts(), disk.get(ADDRESS_KEY), loadClock()]);
  // With no PIN yet, nothing shows that whoever holds the phone now is the one who signed in.
  const accounts = stored.accounts.filter((account) => account.pin);
  for (const { user, pin } of stored.accounts) if (!pin) await eraseSecret(user.id);
  useSession.setState({ accounts, ...(address && { serverAddress: address }) });
  const account = accountOf(stored.lastUserId) ?? accounts[0];
  if (account) presentAccount(account);
  else useSession.setState({ stage: 'signedOut' });
}

export async function saveAccount(account: Account): Promise<void> {
  await writeSecret(account);
  useSession.setState(({ accounts, user }) => ({
    accounts: [...accounts.filter((other) => other.user.id !== account.user.id), account].sort((a, b) =>
      a.user.name.localeCompare(b.user.name),
    ),
    user: user?.id === account.user.id ? account.user : user,
  }));
  await saveRoster();
}

/** Follows an admin's change to a name, role or branches. */
export async function updateUser(user: User): Promise<void> {
  const account = accountOf(user.id);
  if (!account || JSON.stringify(account.user) === JSON.stringify(user)) return;
  useSession.setState((session) => ({
    accounts: session.accounts.map((other) => (other === account ? { ...account, user } : other)),
    user: session.user?.id === user.id ? user : session.user,
  }));
  await saveRoster();
}

/** Clears a token and its PIN. The user's queue is not touched. */
export async function removeAccount(userId: string, endedBy?: Session['endedBy']): Promise<void> {
  useSession.setState(({ accounts, user }) => ({
    accounts: accounts.filter((account) => account.user.id !== userId),
    ...(user?.id === userId && { stage: 'signedOut', endedBy }),
  }));
  await eraseSecret(userId);
  await saveRoster();
}

/** Signs everyone out first, so that one server's tokens never reach another. */
export async function setServerAddress(serverAddress: string): Promise<void> {
  if (serverAddress === useSession.getState().serverAddress) return;
  for (const { user } of useSession.getState().accounts) await removeAccount(user.id);
  await disk.set(ADDRESS_KEY, serverAddress);
  useSession.setState({ serverAddress });
}
