import { camerasApi, type Span } from '@crm/core/cameras';
import { fillPath } from '@crm/core/contract';
import { addDays, startOfDay } from '@crm/core/time';
import { randomUUID } from 'node:crypto';
import type { Feature } from '../../platform/context.ts';
import { paginate } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { readBranch, repeatOf } from '../branches/index.ts';
import { takeIntake } from './intake.ts';
import { dropRecognitions, toRecognition } from './recognitions.ts';
import { moveBranch, pathOf, recorderOf, recorderStatusOf, syncBranch } from './recorders.ts';
import { cameraSettings } from './settings.ts';
import { hashOf, lockCamera, newSecret, readCamera, tidyAddress, toColumns } from './store.ts';
import { streamRoutes } from './streams.ts';
import { takeChunk } from './talk.ts';
import { withTicket, withTickets } from './tickets.ts';
import { startUpkeep } from './upkeep.ts';

const OK = { ok: true } as const;

const inWords = ({ start, end }: Span) => ({ start: new Date(start).toISOString(), end: new Date(end).toISOString() });

export const cameras: Feature = {
  settings: cameraSettings,
  start: startUpkeep,
  routes: [
    ...streamRoutes,

    route(camerasApi.list, async (call) => {
      const branch = await readBranch(call.db, call.query.branchId);
      const all = call.db.selectFrom('cameras').selectAll().where('branchId', '=', branch.id);
      const page = await paginate(all, call.query, { by: ['name', 'id'], item: (row) => row });
      return { ...page, items: await withTickets(call, page.items) };
    }),

    route(camerasApi.read, async (call) => withTicket(call, await readCamera(call.db, call.params.id))),

    route(camerasApi.create, async (call) => {
      const { db, user, body } = call;
      const { id = randomUUID(), name, branchId, webPort = 80 } = body;
      await readBranch(db, branchId);
      const { lowSourceUrl, hasSpeaker = 0 } = toColumns(body);
      const sourceUrl = tidyAddress(body.sourceUrl);
      await db
        .insertInto('cameras')
        .values({ id, branchId, userId: user.id, name, sourceUrl, lowSourceUrl, hasSpeaker, webPort })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .execute();
      const camera = repeatOf(user, await readCamera(db, id));
      await syncBranch(call, camera.branchId);
      return withTicket(call, camera);
    }),

    route(camerasApi.update, async (call) => {
      const { id } = call.params;
      await call.db
        .updateTable('cameras')
        .set({ id, ...toColumns(call.body) })
        .where('id', '=', id)
        .execute();
      const camera = await readCamera(call.db, id);
      await syncBranch(call, camera.branchId);
      return withTicket(call, camera);
    }),

    route(camerasApi.remove, async (call) => {
      const { id, branchId } = await readCamera(call.db, call.params.id);
      await call.db.transaction().execute(async (trx) => {
        await lockCamera(trx, id);
        await dropRecognitions(trx, (eb) => eb('cameraId', '=', id));
        await trx.deleteFrom('stream_tickets').where('cameraId', '=', id).execute();
        await trx.deleteFrom('cameras').where('id', '=', id).execute();
      });
      await syncBranch(call, branchId);
      return OK;
    }),

    route(camerasApi.recorder, async (call) => recorderStatusOf(call, (await readBranch(call.db, call.params.id)).id)),

    route(camerasApi.setRecorder, async (call) => {
      const { id } = await readBranch(call.db, call.params.id);
      await moveBranch(call, id, call.body.url);
      return recorderStatusOf(call, id);
    }),

    route(camerasApi.recordings, async (call) => {
      const camera = await readCamera(call.db, call.params.id);
      const { timezone } = await readBranch(call.db, camera.branchId);
      const midnight = (days: number) => Date.parse(startOfDay(addDays(call.query.date, days), timezone));
      const day = { start: midnight(0), end: midnight(1) };
      const spans = await (await recorderOf(call, camera)).spans(pathOf(camera), day);
      return { day: inWords(day), spans: spans.map(inWords) };
    }),

    route(camerasApi.recognitions, async ({ db, params, query }) => {
      const { id } = await readCamera(db, params.id);
      const all = db.selectFrom('recognitions').selectAll().where('cameraId', '=', id);
      return paginate(all, query, { by: ['time', 'id'], descending: true, item: toRecognition });
    }),

    route(camerasApi.renewIntake, async ({ db, params }) => {
      const { id } = await readCamera(db, params.id);
      const token = newSecret();
      await db
        .updateTable('cameras')
        .set({ intakeHash: hashOf(token) })
        .where('id', '=', id)
        .execute();
      return { intakeUrl: `/api${fillPath(camerasApi.intake.path, { token })}` };
    }),

    route(camerasApi.intake, async (call) => {
      await takeIntake(call, call.params.token, call.request);
      return OK;
    }),

    route(camerasApi.talk, async (call) => {
      await takeChunk(call, await readCamera(call.db, call.params.id), call.body);
      return OK;
    }),
  ],
};
