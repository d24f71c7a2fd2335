import { noticeRoutes, type InboxNotice } from '@flexshift/contract/notices';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { callApi } from './api/client';
import { queryKeyOf } from './api/query-cache';

const POLL_MS = 8000;

/** Whatever delivers notices to this device. One that is not delivered is still in the inbox. */
interface PushGateway {
  /** Starts delivery, and gives the function that stops it. */
  register: (deviceToken: string) => () => void;
  onMessage: (handler: (notice: InboxNotice) => void) => void;
}

/** Needs no vendor, and so no device token: it reads the event feed while the app is in front. */
export function feedGateway(client: QueryClient): PushGateway {
  const handlers: ((notice: InboxNotice) => void)[] = [];
  return {
    onMessage: (handler) => void handlers.push(handler),
    register() {
      let newestId: number | undefined;
      const feed = new QueryObserver(client, {
        queryKey: queryKeyOf(noticeRoutes.feed, {}),
        queryFn: () => callApi(noticeRoutes.feed, {}),
        refetchInterval: POLL_MS,
      });
      return feed.subscribe(({ data, isFetchedAfterMount, isSuccess }) => {
        if (!isSuccess || !isFetchedAfterMount) return;
        // What was waiting at launch is on the badge, and is not announced again.
        const before = (newestId ??= data.items[0]?.id ?? 0);
        const arrived = data.items.filter(({ id }) => id > before).reverse();
        newestId = arrived.at(-1)?.id ?? before;
        for (const notice of arrived) for (const handler of handlers) handler(notice);
      });
    },
  };
}
