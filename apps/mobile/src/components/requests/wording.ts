import type { RequestSummary } from '@flexshift/contract/requests';
import { formatDate } from '@flexshift/rules/format';
import { EVERY_DAY, weekdayName } from '@flexshift/rules/pattern';
import type { BadgeProps, Option } from '@/components/ui';
import type { Tone } from '@/theme';

type Schedule = NonNullable<RequestSummary['schedule']>;

export const weekdayOptions: Option<number>[] = EVERY_DAY.map((value) => ({
  value,
  label: weekdayName(value),
}));

export const stateBadges: Record<RequestSummary['state'], BadgeProps> = {
  open: { label: 'Open', tone: 'open' },
  filled: { label: 'Filled', tone: 'success' },
  inProgress: { label: 'In progress', tone: 'warning' },
  completed: { label: 'Completed', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export function coverTone(filled: number, needed: number): Tone {
  return filled >= needed ? 'success' : filled > 0 ? 'warning' : 'danger';
}

/** `Mon to Fri, 09:00–17:00` */
export function describeSchedule({ days, startTime, endTime }: Schedule): string {
  return `${days}, ${startTime}–${endTime}`;
}

export function describeEnd({ until }: Schedule): string {
  return until ? `Until ${formatDate(until)}` : 'Ongoing';
}
