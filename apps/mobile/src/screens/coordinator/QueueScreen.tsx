import { staffingRoutes } from '@flexshift/contract/staffing';
import type { ReactNode } from 'react';
import { QueueCard } from '@/components/staffing/QueueCard';
import { ListScreen, optionsOf, Segments } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

const views = optionsOf({ all: 'All', urgent: 'Urgent', atRisk: 'At risk' });

export default function QueueScreen({ only: wanted }: { only?: string }): ReactNode {
  const nav = useNav();
  const only = wanted === 'urgent' || wanted === 'atRisk' ? wanted : undefined;
  const list = useApiList(staffingRoutes.queue, { only }, { refetchInterval: 30_000 });
  return (
    <ListScreen
      title="Gaps to fill"
      toolbar={
        <Segments
          label="Show"
          options={views}
          value={only ?? 'all'}
          onChange={(next) => nav.setParams({ only: next === 'all' ? undefined : next })}
        />
      }
      list={list}
      loading="Loading the queue…"
      renderItem={(item) => <QueueCard item={item} />}
      empty={{
        icon: 'check-circle',
        title: 'Nothing needs you',
        hint: 'Requests appear here when they are urgent, hard to staff, or unfilled four days ahead.',
      }}
    />
  );
}
