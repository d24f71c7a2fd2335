import { noticeRoutes } from '@flexshift/contract/notices';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';
import { IconButton } from '../ui';

export function InboxButton(): ReactNode {
  const nav = useNav();
  const unread = useApiQuery(noticeRoutes.feed).data?.unread ?? 0;
  const label = unread > 0 ? `Inbox, ${unread} unread` : 'Inbox';
  return <IconButton icon="bell" label={label} count={unread} onPress={() => nav.go('Inbox')} />;
}
