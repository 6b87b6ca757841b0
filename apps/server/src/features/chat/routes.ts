import { chatApi } from '@crm/core/chat';
import { MATCH, matcherFor, searchKey } from '@crm/core/search';
import type { Feature } from '../../platform/context.ts';
import { paginate, paginateList } from '../../platform/paging.ts';
import { route } from '../../platform/route.ts';
import { activeStaff } from '../staff/index.ts';
import { sendMessage } from './messages.ts';
import { describeRoom, directRoomId, roomsOf, visibleRoom, withLastMessage } from './rooms.ts';
import { markRead, selectMessages } from './store.ts';

export const chat: Feature = {
  routes: [
    route(chatApi.rooms, async (call) => {
      const rooms = await roomsOf(call);
      const { items, nextCursor } = paginateList(rooms, call.query, ({ lastAt, kind, name, id }) => [
        -(Date.parse(lastAt) || 0),
        kind,
        name,
        id,
      ]);
      return {
        items: await Promise.all(items.map((room) => withLastMessage(call, room))),
        nextCursor,
        unread: rooms.reduce((total, room) => total + room.unread, 0),
      };
    }),

    route(chatApi.room, async (call) => describeRoom(call, (await visibleRoom(call, call.params.id)).id)),
    route(chatApi.direct, async (call) => describeRoom(call, await directRoomId(call, call.body.userId))),

    route(chatApi.colleagues, async ({ db, user, query }) => {
      const match = matcherFor(query.q ?? '');
      const others = (await activeStaff(db))
        .filter(({ id, name }) => id !== user.id && match(searchKey(name)) !== MATCH.none)
        .map(({ id, name }) => ({ id, name }));
      return paginateList(others, query, ({ name, id }) => [name, id]);
    }),

    route(chatApi.messages, async (call) => {
      const { after } = call.query;
      const room = await visibleRoom(call, call.params.id);
      const messages = selectMessages(call.db)
        .where('roomId', '=', room.id)
        .where('seq', '>', after ?? 0);
      return paginate(messages, call.query, { by: ['seq'], descending: after === undefined, item: (row) => row });
    }),

    route(chatApi.send, (call) => sendMessage(call, call.params.id, call.body)),

    route(chatApi.markRead, async (call) => {
      const room = await visibleRoom(call, call.params.id);
      const seq = Math.min(call.body.seq, room.seq);
      if (seq > 0) await markRead(call.db, call.user.id, room.id, seq);
      return { ok: true as const };
    }),
  ],
};
