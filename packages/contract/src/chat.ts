import type { InferType } from 'yup';
import { done, id, number, object, page, paging, string, text, wholeNumber } from './core/fields';
import { route, type RefusalBody } from './core/route';

export const members = ['wsAdmin', 'wsEmployee'] as const;

export const MAX_MESSAGE_CHARACTERS = 2000;

/** An emoji is one character, though JavaScript's `length` says two. */
export function characterCount(body: string): number {
  return Array.from(body).length;
}

const tooLong = 'A message can be 2,000 characters at most';

export const newMessage = object({
  channelId: id,
  body: text(2 * MAX_MESSAGE_CHARACTERS)
    .max(2 * MAX_MESSAGE_CHARACTERS, tooLong)
    .test('characters', tooLong, (body) => characterCount(body ?? '') <= MAX_MESSAGE_CHARACTERS)
    .label('Message'),
  /** Chosen by the sender. Sending it again gives the first message, so a retry doubles nothing. */
  clientId: id.optional(),
});
export type NewMessage = InferType<typeof newMessage>;

const message = object({
  id: string,
  channelId: string,
  /** Counts from 1 in each channel, with no gaps. */
  position: number,
  senderId: string,
  senderName: string,
  clientId: string.nullable(),
  body: string,
  sentAt: string,
});
export type Message = InferType<typeof message>;

const channel = object({
  id: string,
  name: string,
  unread: number,
  latest: message.nullable(),
});
export type Channel = InferType<typeof channel>;

export type ClientFrame =
  { type: 'auth'; token: string } | { type: 'ping' } | ({ type: 'message.send' } & NewMessage);

export type ServerFrame =
  | { type: 'ready' | 'pong' }
  | ({ type: 'message.new' } & Message)
  | ({ type: 'error'; clientId?: string } & RefusalBody);

/** Why the server closed a socket. Those from 4000 end in the matching HTTP status. */
export const closeCodes = {
  reconnect: 1012,
  unauthenticated: 4401,
  forbidden: 4403,
  tooManyRequests: 4429,
} as const;

const channelName = text(40).label('Name');

export const chatRoutes = {
  channels: route({
    method: 'GET',
    path: '/workspace/channels',
    summary: "The workspace's channels with unread counts, the most recently used first",
    access: members,
    reply: page(channel),
  }),
  addChannel: route({
    method: 'POST',
    path: '/workspace/channels',
    summary: 'Add a channel, which every member can read',
    access: ['wsAdmin'],
    input: object({ name: channelName }),
    reply: object({ id: string }),
    refusals: ['name_taken', 'too_many_channels'],
    deduplicated: true,
  }),
  messages: route({
    method: 'GET',
    path: '/workspace/channels/:id/messages',
    summary: "A channel's messages, newest first. They are sent over /ws",
    access: members,
    input: object({ id, ...paging }),
    reply: page(message),
  }),
  markRead: route({
    method: 'PUT',
    path: '/workspace/channels/:id/read',
    summary: 'Mark a channel as read up to a position',
    access: members,
    input: object({ id, position: wholeNumber(0, 2 ** 31 - 1) }),
    reply: done,
  }),
};
