import { paymeApi } from '@crm/core/payme';
import type { Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { assignReceipt, cancelCredit, retryCredit } from './credits.ts';
import { fault } from './faults.ts';
import { answerPayme } from './merchant.ts';
import { analyse, readReceipt, selectReceipts, toReceipt } from './receipts.ts';
import { createRegister, toRegister, updateRegister } from './registers.ts';

export const payme: Feature = {
  routes: [
    route(paymeApi.registers, ({ db, query }) =>
      paginate(db.selectFrom('payme_registers').selectAll(), query, { by: ['name', 'id'], item: toRegister }),
    ),
    route(paymeApi.createRegister, ({ db, body }) => createRegister(db, body)),
    route(paymeApi.updateRegister, ({ db, params, body }) => updateRegister(db, params.id, body)),

    route(paymeApi.merchant, (call) => {
      const { headers, body } = call.request;
      return answerPayme(call, { registerId: call.params.registerId, authorization: headers.authorization, body });
    }),
    route(paymeApi.merchantByGet, () => ({ jsonrpc: '2.0', id: null, ...fault('notPost') })),

    route(paymeApi.receipts, ({ db, query }) => {
      const all = selectReceipts(db);
      return paginate(query.creditStatus ? all.where('creditStatus', '=', query.creditStatus) : all, query, {
        by: ['receipt.createTime', 'receipt.id'],
        descending: true,
        item: toReceipt,
      });
    }),
    route(paymeApi.receipt, ({ db, params }) => readReceipt(db, params.id)),
    route(paymeApi.retry, (call) => retryCredit(call, call.params.id)),
    route(paymeApi.cancel, (call) => cancelCredit(call, call.params.id)),
    route(paymeApi.assign, (call) => assignReceipt(call, call.params.id, call.body.driverId)),
    route(paymeApi.analytics, ({ db, query }) => analyse(db, query)),
  ],
};
