import { noticeRoutes } from '@flexshift/contract/notices';
import { useState, type ReactNode } from 'react';
import { NoticeCard } from '@/components/notices/NoticeCard';
import { ActionButton, ListScreen, Segments } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';

const views = [
  { value: false, label: 'All' },
  { value: true, label: 'Unread' },
];

export default function InboxScreen(): ReactNode {
  const [unread, setUnread] = useState(false);
  const list = useApiList(noticeRoutes.list, { unread });
  const newestUnread = list.data?.items.find((notice) => !notice.isRead);
  return (
    <ListScreen
      title="Inbox"
      list={list}
      action={
        newestUnread && (
          <ActionButton
            route={noticeRoutes.markRead}
            input={{ id: newestUnread.id, andEarlier: true }}
            label="Mark all read"
            variant="link"
            small
          />
        )
      }
      toolbar={<Segments label="Show" options={views} value={unread} onChange={setUnread} />}
      keyOf={(notice) => String(notice.id)}
      renderItem={(notice) => <NoticeCard notice={notice} />}
      loading="Loading your notices…"
      empty={{
        icon: 'bell',
        title: unread ? 'Nothing unread' : 'No notices yet',
        hint: 'News about shifts, hours and money arrives here.',
      }}
    />
  );
}
