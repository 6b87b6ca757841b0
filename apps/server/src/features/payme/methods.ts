import { requiredText } from '@crm/core/contract';
import type { FleetDriver } from '@crm/core/fleet';
import { MAX_MONEY, toMinor } from '@crm/core/money';
import { RECEIPT_STATE } from '@crm/core/payme';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Trx } from '../../platform/database.ts';
import { driversMatching, withdrawPosting } from '../fleet/index.ts';
import { creditTo, showCredit } from './credits.ts';
import { fault, fiscalFaults, type Fault } from './faults.ts';
import { findReceipt, saveReceipt, type ReceiptRow } from './receipts.ts';
import { hashKey, type RegisterRow } from './registers.ts';

/** Faults are returned and not thrown, because some come with a change that has to be committed. */
export type Answer = Fault | { result: unknown };

export interface MerchantCall {
  trx: Trx;
  register: RegisterRow;
  now: Date;
  hasDrivers: boolean;
}

function method<Params extends z.ZodType>(
  params: Params,
  run: (call: MerchantCall, params: z.output<Params>) => Promise<Answer>,
  invalid = fault('badRequest'),
) {
  return (call: MerchantCall, given: unknown): Promise<Answer> => {
    const parsed = params.safeParse(given);
    return parsed.success ? run(call, parsed.data) : Promise.resolve(invalid);
  };
}

const { created, paid, cancelled, refunded } = RECEIPT_STATE;
const LIFETIME_MS = 43_200_000;
const TIMED_OUT = 4;

const byId = z.object({ id: requiredText(100) });
const time = z.int().min(0);
const payment = z.object({ amount: z.number(), account: z.record(z.string(), z.unknown()) });
const accountValue = z.union([requiredText(100), z.int().transform(String)]);

async function checkPayment(
  { trx, register, hasDrivers }: MerchantCall,
  { amount, account }: z.output<typeof payment>,
): Promise<Fault | { driver: FleetDriver; typed: string }> {
  if (!hasDrivers) return fault('ourFailure');
  const typed = accountValue.safeParse(account[register.accountField]).data ?? '';
  const [driver, another] = await driversMatching(trx, typed);
  if (!driver || another) return fault(driver ? 'ambiguousDriver' : 'unknownDriver', register.accountField);
  const isInRange = amount >= (register.minAmount ?? 1) && amount <= (register.maxAmount ?? toMinor(MAX_MONEY));
  return Number.isInteger(amount) && isInRange ? { driver, typed } : fault('wrongAmount');
}

const isOurs = ({ register }: MerchantCall, receipt: ReceiptRow) =>
  receipt.registerId === register.id && receipt.isTest === register.isTest;

async function ownReceipt(call: MerchantCall, id: string): Promise<ReceiptRow | undefined> {
  const receipt = await findReceipt(call.trx, id);
  return receipt && isOurs(call, receipt) ? receipt : undefined;
}

async function expireIfLate({ trx, now }: MerchantCall, receipt: ReceiptRow): Promise<ReceiptRow> {
  if (receipt.state !== created || now.getTime() - receipt.time <= LIFETIME_MS) return receipt;
  return saveReceipt(trx, receipt.id, { state: cancelled, reason: TIMED_OUT, cancelTime: now.getTime() });
}

const stateOf = ({ transactionId, state }: ReceiptRow) => ({ transaction: transactionId, state });
const historyOf = (receipt: ReceiptRow) => ({
  ...stateOf(receipt),
  create_time: receipt.createTime,
  perform_time: receipt.performTime,
  cancel_time: receipt.cancelTime,
  reason: receipt.reason,
});
const asCreated = (receipt: ReceiptRow) => ({ result: { ...stateOf(receipt), create_time: receipt.createTime } });

export const methods = {
  CheckPerformTransaction: method(payment, async (call, params) => {
    const checked = await checkPayment(call, params);
    return 'error' in checked ? checked : { result: { allow: true } };
  }),

  CreateTransaction: method(payment.extend({ ...byId.shape, time }), async (call, params) => {
    const { trx, register, now } = call;
    const stored = await findReceipt(trx, params.id);
    if (stored) {
      if (!isOurs(call, stored) || (await expireIfLate(call, stored)).state !== created) return fault('wrongState');
      return stored.amount === params.amount ? asCreated(stored) : fault('wrongAmount');
    }
    const checked = await checkPayment(call, params);
    if ('error' in checked) return checked;
    const receipt = await trx
      .insertInto('payme_receipts')
      .values({
        id: params.id,
        registerId: register.id,
        transactionId: randomUUID(),
        accountField: register.accountField,
        account: checked.typed,
        amount: params.amount,
        state: created,
        isTest: register.isTest,
        time: params.time,
        createTime: now.getTime(),
        performTime: 0,
        cancelTime: 0,
        // Fixed now, because a call sign moves with its car.
        driverId: checked.driver.driverId,
        creditStatus: 'none',
        creditPending: 0,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return asCreated(receipt);
  }),

  PerformTransaction: method(byId, async (call, { id }) => {
    const { trx, now } = call;
    const stored = await ownReceipt(call, id);
    if (!stored) return fault('unknownTransaction');
    let receipt = await expireIfLate(call, stored);
    if (receipt.state === created) {
      receipt = await saveReceipt(trx, id, { state: paid, performTime: now.getTime() });
      if (!receipt.isTest) await creditTo(trx, receipt, receipt.driverId, null, now);
      await showCredit(trx, id);
    }
    if (receipt.state !== paid) return fault('wrongState');
    return { result: { ...stateOf(receipt), perform_time: receipt.performTime } };
  }),

  CancelTransaction: method(byId.extend({ reason: z.int32() }), async (call, { id, reason }) => {
    const { trx, now } = call;
    let receipt = await ownReceipt(call, id);
    if (!receipt) return fault('unknownTransaction');
    if (receipt.state === created || receipt.state === paid) {
      const state = receipt.state === paid ? refunded : cancelled;
      receipt = await saveReceipt(trx, id, { state, reason, cancelTime: now.getTime() });
      if (receipt.creditId) await withdrawPosting(trx, receipt.creditId, null, now);
      await showCredit(trx, id);
    }
    return { result: { ...stateOf(receipt), cancel_time: receipt.cancelTime } };
  }),

  CheckTransaction: method(byId, async (call, { id }) => {
    const receipt = await ownReceipt(call, id);
    return receipt ? { result: historyOf(receipt) } : fault('unknownTransaction');
  }),

  GetStatement: method(z.object({ from: time, to: time }), async ({ trx, register }, { from, to }) => {
    const receipts = await trx
      .selectFrom('payme_receipts')
      .selectAll()
      .where((eb) => eb.and({ registerId: register.id, isTest: register.isTest }))
      .where((eb) => eb.between('time', from, to))
      .orderBy('time')
      .orderBy('id')
      .execute();
    const transactions = receipts.map((receipt) => ({
      id: receipt.id,
      time: receipt.time,
      amount: receipt.amount,
      account: { [receipt.accountField]: receipt.account },
      ...historyOf(receipt),
    }));
    return { result: { transactions } };
  }),

  SetFiscalData: method(
    byId.extend({ type: z.enum(['PERFORM', 'CANCEL']), fiscal_data: z.record(z.string(), z.unknown()) }),
    async (call, { id, type, fiscal_data }) => {
      if (!(await ownReceipt(call, id))) return fiscalFaults.unknownReceipt;
      const column = type === 'PERFORM' ? 'performFiscal' : 'cancelFiscal';
      await saveReceipt(call.trx, id, { [column]: JSON.stringify(fiscal_data) });
      return { result: { success: true } };
    },
    fiscalFaults.badParameters,
  ),

  ChangePassword: method(z.object({ password: requiredText(200) }), async ({ trx, register }, { password }) => {
    const keyHash = hashKey(password);
    if (keyHash === register.keyHash) return fault('denied');
    await trx.updateTable('payme_registers').set({ keyHash }).where('id', '=', register.id).execute();
    return { result: { success: true } };
  }),
};
