import { noticeRoutes } from '@flexshift/contract/notices';
import { handle, type Module } from '#platform/module';
import { listNotices, markRead, readFeed } from './inbox';

export const notices: Module = {
  handlers: [
    handle(noticeRoutes.list, listNotices),
    handle(noticeRoutes.feed, readFeed),
    handle(noticeRoutes.markRead, markRead),
  ],
};
