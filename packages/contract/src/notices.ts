import type { InferType } from 'yup';
import {
  done,
  flag,
  list,
  number,
  object,
  oneOf,
  page,
  paging,
  string,
  wholeNumber,
} from './core/fields';
import { accountRoles, route } from './core/route';

export const noticeKinds = [
  'shift',
  'urgent',
  'offer',
  'timesheet',
  'pay',
  'holiday',
  'invoice',
  'account',
  'search',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];

const notice = object({
  id: number,
  kind: oneOf(noticeKinds),
  title: string,
  body: string,
  /** The app path that it opens. */
  link: string.nullable(),
  createdAt: string,
  isRead: flag,
});
export type InboxNotice = InferType<typeof notice>;

const noticeId = wholeNumber(1, Number.MAX_SAFE_INTEGER);

export const noticeRoutes = {
  list: route({
    method: 'GET',
    path: '/notices',
    summary: 'My inbox, newest first',
    access: accountRoles,
    input: object({ unread: flag.optional(), ...paging }),
    reply: page(notice),
  }),
  feed: route({
    method: 'GET',
    path: '/events',
    summary: 'The event feed: my newest unread notices, and how many there are, up to 100',
    access: accountRoles,
    reply: object({ items: list(notice), unread: number }),
  }),
  markRead: route({
    method: 'POST',
    path: '/notices/:id/read',
    summary: 'Mark a notice as read and, if asked, all before it',
    access: accountRoles,
    input: object({ id: noticeId, andEarlier: flag.optional() }),
    reply: done,
  }),
};
