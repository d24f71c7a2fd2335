import { equalTreatmentRoutes } from '@flexshift/contract/equal-treatment';
import type { ReactNode } from 'react';
import { ClockCard } from '@/components/placements/ClockCard';
import { ListScreen, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';

export default function EqualTreatmentScreen(): ReactNode {
  const list = useApiList(equalTreatmentRoutes.list);
  return (
    <ListScreen
      title="Equal pay"
      header={
        <Text>
          After 12 weeks in one role with one provider, a seeker is paid at least what its own staff
          are. Any work in a week counts. A gap of over six weeks starts the count again, unless it
          is for sickness, leave or the like.
        </Text>
      }
      list={list}
      keyOf={({ workerId, providerId, roleId }) => workerId + providerId + roleId}
      empty={{
        icon: 'trending-up',
        title: 'No clocks are running',
        hint: 'One starts with the first shift worked in a role.',
      }}
      renderItem={(clock) => (
        <ClockCard key={clock.workerId + clock.providerId + clock.roleId} clock={clock} />
      )}
    />
  );
}
