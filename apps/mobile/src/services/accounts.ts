import type { User } from '@crm/core/staff';
import { disk } from './disk';
import { secrets } from './secrets';

export interface Pin {
  salt: string;
  hash: string;
  rounds: number;
  length: number;
}

/** One person signed in on this phone. */
export interface Account {
  user: User;
  token: string;
  tillCode: string;
  pin: Pin | null;
  wrongPins: number;
  biometrics: boolean;
}

/** Kept outside the keychain, which limits a value's size and, on iOS, outlives the app. */
interface Roster {
  format: 1;
  users: User[];
  lastUserId?: string;
}

const ROSTER = 'accounts';
const secretKey = (userId: string) => `account.${userId}`;

export async function readAccounts(): Promise<{ accounts: Account[]; lastUserId?: string }> {
  const { users = [], lastUserId } = JSON.parse((await disk.get(ROSTER)) ?? '{}') as Partial<Roster>;
  const accounts: Account[] = [];
  for (const user of users) {
    // A keychain entry that cannot be decrypted, as after a restore to another phone, means signing in again.
    const secret = await secrets.get(secretKey(user.id)).catch(() => null);
    if (secret) accounts.push({ ...(JSON.parse(secret) as Omit<Account, 'user'>), user });
  }
  return { accounts, lastUserId };
}

export function writeRoster(accounts: Account[], lastUserId: string | undefined): Promise<void> {
  const roster: Roster = { format: 1, users: accounts.map((account) => account.user), lastUserId };
  return disk.set(ROSTER, JSON.stringify(roster));
}

export const writeSecret = ({ user, ...secret }: Account): Promise<void> =>
  secrets.set(secretKey(user.id), JSON.stringify({ format: 1, ...secret }));

export const eraseSecret = (userId: string): Promise<void> => secrets.remove(secretKey(userId));
