import type { ReactNode } from 'react';
import { HistoryRow } from '@/components/home/HistoryRow';
import { Menu, MenuRow } from '@/components/ui';
import { useNav } from '@/navigation/useNav';

/** Leads a manager to a seeker's or an employee's records. */
export function RecordsMenu({ workerId }: { workerId: string }): ReactNode {
  const nav = useNav();
  return (
    <Menu title="Records">
      <MenuRow
        icon="credit-card"
        title="Pay"
        description="Bank and tax details, adjustments and payslips"
        onPress={() => nav.go('WorkerPay', { workerId })}
      />
      <MenuRow
        icon="sun"
        title="Holiday"
        description="Balance, leave and absences"
        onPress={() => nav.go('WorkerHoliday', { id: workerId })}
      />
      <HistoryRow subjectId={workerId} />
    </Menu>
  );
}
