import { chatRoutes } from '@flexshift/contract/chat';
import { sumOf } from '@flexshift/rules/money';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cacheListener } from '@/services/chat/chat-cache';
import { ChatSocket } from '@/services/chat/chat-socket';
import { currentSession, type Session } from '@/services/session';
import { useApiQuery } from './useApiQuery';
import { useMe } from './useMe';

// Each sign-in has its own query client, and so its own socket and outbox.
const sockets = new WeakMap<QueryClient, ChatSocket>();

export function useChatSocket(): ChatSocket {
  const { id, workspaceId } = useMe();
  const client = useQueryClient();
  const socket =
    sockets.get(client) ??
    new ChatSocket(currentSession.get() as Session, workspaceId ?? '', cacheListener(client, id));
  sockets.set(client, socket);
  return socket;
}

/** Holds a workspace member's socket open, and gives their count of unread messages. */
export function useLiveUnread(): number {
  const { workspaceId, workerStatus } = useMe();
  const isMember = workspaceId !== null && workerStatus !== 'left';
  const socket = useChatSocket();
  useEffect(() => (isMember ? socket.open() : undefined), [isMember, socket]);
  const channels = useApiQuery(chatRoutes.channels, {}, { enabled: isMember });
  return sumOf(channels.data?.items ?? [], (channel) => channel.unread);
}
