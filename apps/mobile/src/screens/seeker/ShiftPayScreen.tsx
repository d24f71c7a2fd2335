import { earningsRoutes } from '@flexshift/contract/earnings';
import { weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { ShiftPayCard } from '@/components/earnings/ShiftPayCard';
import { formatPayWeek } from '@/components/earnings/wording';
import { ListScreen } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';

export default function ShiftPayScreen(): ReactNode {
  return (
    <ListScreen
      title="Pay by shift"
      list={useApiList(earningsRoutes.shifts)}
      loading="Loading your shifts…"
      empty={{
        icon: 'clock',
        title: 'No shifts worked yet',
        hint: 'A shift appears here once you check in.',
      }}
      groupOf={(shift) => formatPayWeek(weekStartOf(ukDateOf(shift.startsAt)))}
      renderItem={(shift) => <ShiftPayCard shift={shift} />}
    />
  );
}
