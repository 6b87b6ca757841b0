import { z } from 'zod';
import { byId, defineErrors, done, endpoint, id, optionalText, pageOf, pageQuery, text } from '../contract/index.ts';

export const MAX_MESSAGE_LENGTH = 4000;

export const chatMessage = z.object({
  id: z.string(),
  roomId: z.string(),
  seq: z.int().describe('Its place in the room, counted from 1 without gaps'),
  senderId: z.string(),
  senderName: z.string(),
  text: z.string().nullable(),
  photoKey: z.string().nullable(),
  sentAt: z.string(),
});
export type ChatMessage = z.output<typeof chatMessage>;

export const chatRoom = z.object({
  id: z.string(),
  kind: z.enum(['branch', 'direct']),
  name: z.string().describe("The branch's name, or the other person's"),
  branchId: z.string().nullable(),
  userId: z.string().nullable().describe('The other person in a direct room'),
  unread: z.int(),
  lastMessage: chatMessage.nullable(),
});
export type ChatRoom = z.output<typeof chatRoom>;

export const colleague = z.object({ id: z.string(), name: z.string() });

export const messageInput = z
  .object({ id, text: optionalText(MAX_MESSAGE_LENGTH), photoKey: id.nullish() })
  .refine(({ text, photoKey }) => text ?? photoKey, 'A message needs a text or a photo');
export type MessageInput = z.output<typeof messageInput>;

export const chatErrors = defineErrors({
  chat_with_self: [400, 'Choose someone other than yourself.'],
});

export const chatApi = {
  rooms: endpoint({
    method: 'GET',
    path: '/chat/rooms',
    access: 'staff',
    summary: "The user's branch rooms and direct rooms, latest message first",
    query: pageQuery,
    reply: pageOf(chatRoom).extend({ unread: z.int().describe('In all rooms') }),
  }),
  room: endpoint({
    method: 'GET',
    path: '/chat/rooms/:id',
    access: 'staff',
    summary: 'One room',
    params: byId,
    reply: chatRoom,
  }),
  colleagues: endpoint({
    method: 'GET',
    path: '/chat/colleagues',
    access: 'staff',
    summary: 'The active staff that the user can write to, by name',
    query: pageQuery.extend({ q: text(120).optional() }),
    reply: pageOf(colleague),
  }),
  direct: endpoint({
    method: 'POST',
    path: '/chat/direct',
    access: 'staff',
    summary: 'Find or start the direct room with a colleague',
    body: z.object({ userId: id }),
    reply: chatRoom,
  }),
  messages: endpoint({
    method: 'GET',
    path: '/chat/rooms/:id/messages',
    access: 'staff',
    summary: "A room's messages, newest first",
    params: byId,
    query: pageQuery.extend({
      after: z.coerce.number<number>().int().min(0).optional().describe('Only those with a higher `seq`, oldest first'),
    }),
    reply: pageOf(chatMessage),
  }),
  send: endpoint({
    method: 'POST',
    path: '/chat/rooms/:id/messages',
    access: 'staff',
    summary: 'Send a text, a photo or both',
    params: byId,
    body: messageInput,
    reply: chatMessage,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/chat/rooms/:id/read',
    access: 'staff',
    summary: 'Mark the messages up to this one as read',
    params: byId,
    body: z.object({ seq: z.int().min(0) }),
    reply: done,
  }),
};
