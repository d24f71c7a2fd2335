import { noticeRoutes } from '@flexshift/contract/notices';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';
import { Button, Section } from '../ui';
import { NoticeCard } from './NoticeCard';

export function RecentNotices(): ReactNode {
  const nav = useNav();
  const notices = useApiQuery(noticeRoutes.list, { limit: 5 }).data?.items ?? [];
  if (notices.length === 0) return null;
  return (
    <Section
      title="Recent notices"
      action={<Button label="See all" variant="link" small onPress={() => nav.go('Inbox')} />}
    >
      {notices.map((notice) => (
        <NoticeCard key={notice.id} notice={notice} />
      ))}
    </Section>
  );
}
