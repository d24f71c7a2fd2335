import { chatRoutes, type Channel, type Message } from '@flexshift/contract/chat';
import type { Page } from '@flexshift/contract/core/fields';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import { queryKeyOf } from '../api/query-cache';
import type { ChatListener } from './chat-socket';

const channelsKey = queryKeyOf(chatRoutes.channels, {});

/** A fetch that is under way may have been answered before the news, and must not overwrite it. */
async function afterFetches(client: QueryClient, queryKey: QueryKey): Promise<void> {
  const fetching = client.getQueryCache().findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.allSettled(fetching.map((query) => query.promise));
}

async function fetchAgain(client: QueryClient, queryKey: QueryKey): Promise<void> {
  await client.cancelQueries({ queryKey });
  await client.invalidateQueries({ queryKey });
}

/** Positions have no gaps, so a message is either known, the next, or a sign that some were missed. */
async function addToThread(client: QueryClient, message: Message): Promise<void> {
  const queryKey = queryKeyOf(chatRoutes.messages, { id: message.channelId });
  await afterFetches(client, queryKey);
  for (const [key, thread] of client.getQueriesData<InfiniteData<Page<Message>>>({ queryKey })) {
    const [newest, ...older] = thread?.pages ?? [];
    const next = (newest?.items[0]?.position ?? 0) + 1;
    if (!newest || message.position > next) await fetchAgain(client, key);
    else if (message.position === next) {
      const pages = [{ ...newest, items: [message, ...newest.items] }, ...older];
      client.setQueryData(key, { ...thread, pages });
    }
  }
}

async function addToChannels(
  client: QueryClient,
  message: Message,
  isMine: boolean,
): Promise<void> {
  await afterFetches(client, channelsKey);
  const list = client.getQueryData<Page<Channel>>(channelsKey);
  const channel = list?.items.find(({ id }) => id === message.channelId);
  if (!list || !channel) return fetchAgain(client, channelsKey);
  const added = message.position - (channel.latest?.position ?? 0);
  if (added <= 0) return;
  const updated = { ...channel, latest: message, unread: isMine ? 0 : channel.unread + added };
  const items = [updated, ...list.items.filter((other) => other !== channel)];
  client.setQueryData(channelsKey, { ...list, items });
}

export function refreshChannels(client: QueryClient): Promise<void> {
  return fetchAgain(client, channelsKey);
}

/** Keeps the cached channels and threads in step with the socket. */
export function cacheListener(client: QueryClient, accountId: string): ChatListener {
  return {
    onConnected() {
      void refreshChannels(client);
      void fetchAgain(client, [chatRoutes.messages.path]);
    },
    async onMessage(message) {
      await Promise.all([
        addToThread(client, message),
        addToChannels(client, message, message.senderId === accountId),
      ]);
    },
  };
}
