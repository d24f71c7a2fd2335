import type { PayslipState, PayslipSummary } from '@flexshift/contract/earnings';
import { formatAs, formatDate, formatDay } from '@flexshift/rules/format';
import { addDays, type PlainDate } from '@flexshift/rules/time/dates';
import type { BadgeProps } from '../ui';

export const payslipBadges: Record<PayslipState, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  approved: { label: 'Approved', tone: 'primary' },
  paid: { label: 'Paid', tone: 'success' },
  held: { label: 'Not sent yet', tone: 'warning' },
  bounced: { label: 'Returned by bank', tone: 'danger' },
};

/** `11 Jan to 17 Jan 2027` */
export function formatPayWeek(weekStart: PlainDate): string {
  return `${formatAs(weekStart, 'd LLL')} to ${formatDate(addDays(weekStart, 6))}`;
}

export function formatPayday({ payday }: Pick<PayslipSummary, 'payday'>): string {
  return `Payday ${formatDay(payday)}`;
}
