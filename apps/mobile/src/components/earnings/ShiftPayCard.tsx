import type { ShiftPay } from '@flexshift/contract/earnings';
import { formatDay, formatHours, formatPence, formatTimes } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useNav } from '@/navigation/useNav';
import type { BadgeProps } from '../ui';
import { SumCard } from './SumCard';
import { formatPayday } from './wording';

const badges: Record<ShiftPay['state'], BadgeProps> = {
  worked: { label: 'Worked', tone: 'open' },
  awaitingApproval: { label: 'Awaiting approval', tone: 'warning' },
  approved: { label: 'Approved', tone: 'primary' },
  paid: { label: 'Paid', tone: 'success' },
};

export function ShiftPayCard({ shift }: { shift: ShiftPay }): ReactNode {
  const nav = useNav();
  const { id, timesheetId, paidMinutes, ratePence, grossPence } = shift;
  const working =
    paidMinutes === null || ratePence === null
      ? `${formatTimes(shift.startsAt, shift.endsAt)}, not checked out yet`
      : `${formatHours(paidMinutes)} × ${formatPence(ratePence)}`;
  return (
    <SumCard
      title={formatDay(shift.startsAt)}
      sum={grossPence === null ? undefined : formatPence(grossPence)}
      details={[shift.roleName, shift.siteName, working, formatPayday(shift)]}
      badge={badges[shift.state]}
      onPress={() =>
        timesheetId ? nav.go('Timesheet', { id: timesheetId }) : nav.go('Booking', { id })
      }
    />
  );
}
