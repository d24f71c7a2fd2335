import { noticeRoutes, type InboxNotice } from '@flexshift/contract/notices';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { useNav } from '@/navigation/useNav';
import { feedGateway } from '@/services/push';
import { currentToast, toast } from '@/services/toast';
import { useApiMutation } from './useApiMutation';

/** Marks a notice as read and follows its link. */
export function useOpenNotice(): (notice: InboxNotice) => void {
  const nav = useNav();
  // Offline it stays unread, which is no reason to interrupt.
  const markRead = useApiMutation(noticeRoutes.markRead, { onError: () => true });
  return ({ id, link, isRead }) => {
    if (!isRead) markRead.mutate({ id });
    if (link) nav.openLink(link);
  };
}

/** Announces each notice as it arrives, and refreshes the screen, which it may have put out of date. */
export function usePush(): void {
  const client = useQueryClient();
  const open = useOpenNotice();
  const announce = useEffectEvent((notice: InboxNotice) => {
    void client.invalidateQueries(undefined, { cancelRefetch: false });
    // The answer to the user's own action is not pushed aside.
    if (currentToast.get() && currentToast.get()?.kind !== 'notice') return;
    const action = notice.link ? { label: 'View', onPress: () => open(notice) } : undefined;
    toast(notice.title, { kind: 'notice', action });
  });
  useEffect(() => {
    const gateway = feedGateway(client);
    gateway.onMessage(announce);
    return gateway.register(randomUUID());
  }, [client]);
}
