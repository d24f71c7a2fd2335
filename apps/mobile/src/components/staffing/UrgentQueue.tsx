import { staffingRoutes } from '@flexshift/contract/staffing';
import type { ReactNode } from 'react';
import { Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { QueueCard } from './QueueCard';

/** The top of the queue, for the Console. It shows nothing while no request is urgent. */
export function UrgentQueue({ limit = 3 }: { limit?: number }): ReactNode {
  const { data } = useApiQuery(
    staffingRoutes.queue,
    { only: 'urgent', limit },
    { refetchInterval: 30_000 },
  );
  if (!data?.items.length) return null;
  return (
    <Section title="Urgent requests">
      {data.items.map((item) => (
        <QueueCard key={item.id} item={item} />
      ))}
    </Section>
  );
}
