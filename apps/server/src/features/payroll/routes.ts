import { fromMinor } from '@crm/core/money';
import { MAX_PAYROLL_LINES, payrollApi, payrollErrors, payslipOf, type KpiElement } from '@crm/core/payroll';
import { randomUUID } from 'node:crypto';
import type { Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { checkOwner } from '../branches/index.ts';
import { insertAdjustment, voidAdjustment } from './adjustments.ts';
import { enterKpi } from './kpi.ts';
import { checkUserExists, readElement, toAdjustment, toElement, toElementRow } from './store.ts';

export const payroll: Feature = {
  routes: [
    route(payrollApi.read, async ({ db, user, query: { userId = user.id, from, to } }) => {
      checkOwner(user, userId);
      await checkUserExists(db, userId);
      const entries = await db
        .selectFrom('kpi_entries')
        .innerJoin('kpi_elements', 'kpi_elements.id', 'kpi_entries.elementId')
        .selectAll('kpi_entries')
        .select('name')
        .where('userId', '=', userId)
        .where((eb) => eb.between('date', from, to))
        .orderBy('name')
        .limit(MAX_PAYROLL_LINES + 1)
        .execute();
      const adjustments = await db
        .selectFrom('payroll_adjustments')
        .selectAll()
        .where('userId', '=', userId)
        .where((eb) => eb.between('date', from, to))
        .orderBy('date', 'desc')
        .orderBy('createdAt', 'desc')
        .limit(MAX_PAYROLL_LINES + 1)
        .execute();
      if (entries.length + adjustments.length > MAX_PAYROLL_LINES)
        throw payrollErrors.payroll_too_long({ limit: MAX_PAYROLL_LINES });
      return payslipOf(
        entries.map((row) => ({ ...row, amount: fromMinor(row.amount) })),
        adjustments.map(toAdjustment),
      );
    }),

    route(payrollApi.adjust, (call) => insertAdjustment(call, call.body)),
    route(payrollApi.void, (call) => voidAdjustment(call, call.params.id, call.body.reason)),
    route(payrollApi.enterKpi, (call) => enterKpi(call, call.body)),

    route(payrollApi.elements, ({ db, query }) =>
      paginate(db.selectFrom('kpi_elements').selectAll(), query, { by: ['archived', 'name', 'id'], item: toElement }),
    ),

    route(payrollApi.createElement, async ({ db, body }) => {
      const element: KpiElement = { id: randomUUID(), source: 'manual', archived: false, ...body };
      await db.insertInto('kpi_elements').values(toElementRow(element)).execute();
      return element;
    }),

    route(payrollApi.updateElement, async ({ db, params, body }) => {
      const element = { ...(await readElement(db, params.id)), ...body };
      await db.updateTable('kpi_elements').set(toElementRow(element)).where('id', '=', element.id).execute();
      return element;
    }),
  ],
};
