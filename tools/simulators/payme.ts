import { randomBytes } from 'node:crypto';

export interface PaymeAnswer {
  id: number | null;
  result?: Record<string, unknown>;
  error?: { code: number; message: unknown; data?: string };
}

export const paymeId = () => randomBytes(12).toString('hex');

/** Plays Payme's side of the Merchant API against one register's endpoint. */
export function paymeCaller(endpoint: string, key: string, accountField: string) {
  let requests = 0;

  async function send(body: string, credentials = `Paycom:${key}`, type = 'text/json'): Promise<PaymeAnswer> {
    const authorization = `Basic ${Buffer.from(credentials).toString('base64')}`;
    const response = await fetch(endpoint, { method: 'POST', headers: { authorization, 'content-type': type }, body });
    if (response.status !== 200) throw new Error(`Payme takes status ${response.status} for a system error.`);
    return (await response.json()) as PaymeAnswer;
  }

  async function call(method: string, params: unknown, credentials?: string): Promise<PaymeAnswer> {
    const id = ++requests;
    const answer = await send(JSON.stringify({ method, params, id }), credentials);
    if (answer.id !== id) throw new Error(`Request ${id} was answered as ${answer.id}.`);
    return answer;
  }

  /** The parameters of a new transaction. */
  const order = (account: string, tiyin: number, time = Date.now()) => ({
    id: paymeId(),
    time,
    amount: tiyin,
    account: { [accountField]: account },
  });

  /** A whole payment, as when a driver pays in the Payme app. Returns the receipt's id. */
  async function pay(account: string, tiyin: number, time?: number): Promise<string> {
    const params = order(account, tiyin, time);
    const steps = {
      CheckPerformTransaction: { amount: params.amount, account: params.account },
      CreateTransaction: params,
      PerformTransaction: { id: params.id },
    };
    for (const [method, given] of Object.entries(steps)) {
      const { error } = await call(method, given);
      if (error) throw new Error(`${method} answered ${JSON.stringify(error)}`);
    }
    return params.id;
  }

  return { send, call, order, pay, refund: (id: string) => call('CancelTransaction', { id, reason: 5 }) };
}
