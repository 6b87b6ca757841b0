import { found } from '@crm/core/contract';
import { fromMinorOrNull, toMinorOrNull } from '@crm/core/money';
import { paymeErrors, type PaymeRegister, type RegisterInput } from '@crm/core/payme';
import { createHash, randomUUID, timingSafeEqual } from 'node:crypto';
import { bit, nextValue, type Bit, type Database, type Trx } from '../../platform/database.ts';

export interface RegisterRow {
  id: string;
  name: string;
  merchantId: string;
  login: string;
  keyHash: string;
  accountField: string;
  minAmount: number | null;
  maxAmount: number | null;
  isTest: Bit;
}

declare module '../../platform/database.ts' {
  interface Tables {
    payme_registers: RegisterRow;
  }
}

/** Payments are few and quick to store, so one lock puts all of Payme's writes in order. */
export const lockPayme = (trx: Trx) => nextValue(trx, 'payme');

/** A key is 36 random characters and is only ever compared, so a fast hash is all that is kept. */
export const hashKey = (key: string): string => createHash('sha256').update(key).digest('hex');

export function toRegister({ keyHash, ...row }: RegisterRow): PaymeRegister {
  const { minAmount, maxAmount, isTest } = row;
  return { ...row, minAmount: fromMinorOrNull(minAmount), maxAmount: fromMinorOrNull(maxAmount), isTest: !!isTest };
}

function toRow(register: PaymeRegister, keyHash: string): RegisterRow {
  const [minAmount, maxAmount] = [toMinorOrNull(register.minAmount), toMinorOrNull(register.maxAmount)];
  if (minAmount && maxAmount && minAmount > maxAmount) throw paymeErrors.register_limits();
  return { ...register, keyHash, minAmount, maxAmount, isTest: bit(register.isTest) };
}

const findRegister = (db: Database, id: string) =>
  db.selectFrom('payme_registers').selectAll().where('id', '=', id).executeTakeFirst();

const DEFAULTS = { login: 'Paycom', minAmount: null, maxAmount: null, isTest: false };

export async function createRegister(db: Database, { key, ...input }: RegisterInput & { id?: string }) {
  const row = toRow({ id: randomUUID(), ...DEFAULTS, ...input }, hashKey(key));
  await db
    .insertInto('payme_registers')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  return toRegister(found(await findRegister(db, row.id)));
}

export function updateRegister(db: Database, id: string, { key, ...change }: Partial<RegisterInput>) {
  return db.transaction().execute(async (trx) => {
    await lockPayme(trx);
    const before = found(await findRegister(trx, id));
    const row = toRow({ ...toRegister(before), ...change }, key ? hashKey(key) : before.keyHash);
    // The sandbox's key on a live register would give credits for nothing.
    if (row.isTest !== before.isTest && row.keyHash === before.keyHash) throw paymeErrors.register_needs_key();
    await trx.updateTable('payme_registers').set(row).where('id', '=', id).execute();
    return toRegister(row);
  });
}

/** The register, if the header holds its login and key. */
export async function authorizedRegister(db: Database, id: string, header = ''): Promise<RegisterRow | undefined> {
  const credentials = Buffer.from(/^Basic +(\S+)$/i.exec(header)?.[1] ?? '', 'base64').toString();
  const [login, ...key] = credentials.split(':');
  const register = await findRegister(db, id);
  if (!register || register.login !== login) return undefined;
  return timingSafeEqual(Buffer.from(hashKey(key.join(':'))), Buffer.from(register.keyHash)) ? register : undefined;
}
