import type { Storage } from '@/services/storage';

/**
 * The server gives each sign-in a till code of its own, so counting up under it is unique with no network.
 * A number is on disk before it is used: a failure may skip one, and never repeats one.
 */
export async function nextReceiptNumber(disk: Storage, userId: string, tillCode: string): Promise<string> {
  const key = `receipts:${userId}`;
  const [lastCode, lastCount] = (await disk.get(key))?.split('-') ?? [];
  const count = lastCode === tillCode ? Number(lastCount) + 1 : 1;
  const number = `${tillCode}-${String(count).padStart(3, '0')}`;
  await disk.set(key, number);
  return number;
}
