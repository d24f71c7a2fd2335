import type { WorkDate } from '@flexshift/contract/placements';
import { scheduledMinutes } from '@flexshift/rules/attendance';
import { countOf, formatDay, formatHours, formatPence } from '@flexshift/rules/format';
import { groupBy } from '@flexshift/rules/group';
import { holidayPayFor, payFor, sumOf } from '@flexshift/rules/money';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { ukDateOf } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import { Calendar, Callout, KeyValue, toggled } from '@/components/ui';
import { SignOptOutButton } from './SignOptOutButton';

const DATES_NAMED = 12;

// These messages name a date, or suit a single claim, so a run of dates needs its own wording.
const sharedReasons: Partial<Record<NonNullable<WorkDate['problem']>['code'], string>> = {
  shift_full: 'Already covered',
  overlap: 'Clashes with your other work',
  on_leave: 'Clashes with your leave',
};

interface DateChoice {
  dates: WorkDate[];
  chosen: WorkDate[];
  /** Those that clash, and those that the seeker has unticked. */
  leaveOut: PlainDate[];
  toggle: (date: PlainDate) => void;
}

export function useDateChoice(dates: WorkDate[]): DateChoice {
  const [unticked, setUnticked] = useState<PlainDate[]>([]);
  const chosen = dates.filter(
    (date) => !date.problem && !unticked.includes(ukDateOf(date.startsAt)),
  );
  return {
    dates,
    chosen,
    leaveOut: dates.filter((date) => !chosen.includes(date)).map((date) => ukDateOf(date.startsAt)),
    toggle: (date) => setUnticked(toggled(unticked, date)),
  };
}

export function DateCalendar({ dates, chosen, toggle }: DateChoice): ReactNode {
  const byDate = new Map(dates.map((date) => [ukDateOf(date.startsAt), date]));
  const first = chosen[0] ?? dates[0];
  return (
    <Calendar
      initialDate={first && ukDateOf(first.startsAt)}
      onPressDay={toggle}
      lookOf={(day) => {
        const date = byDate.get(day);
        if (date?.problem) return { tone: 'danger', note: date.problem.message, disabled: true };
        return date ? { selected: chosen.includes(date) } : { disabled: true };
      }}
    />
  );
}

/** Names the dates that cannot be taken, under each reason. */
export function Clashes({ dates }: { dates: WorkDate[] }): ReactNode {
  const clashes = dates.flatMap(({ startsAt, problem }) =>
    problem ? [{ startsAt, ...problem }] : [],
  );
  return [...groupBy(clashes, ({ code }) => code)].map(([code, group]) => {
    const named = group.slice(0, DATES_NAMED).map(({ startsAt }) => formatDay(startsAt));
    const more = group.length > named.length ? ` and ${group.length - named.length} more` : '';
    return (
      <Callout
        key={code}
        tone={code === 'shift_full' ? 'neutral' : 'warning'}
        title={sharedReasons[code] ?? group[0].message}
        action={code === 'opt_out_needed' && <SignOptOutButton />}
      >
        {dates.length > 1 &&
          (group.length === dates.length
            ? 'This applies to every date.'
            : `Left out: ${named.join(', ')}${more}.`)}
      </Callout>
    );
  });
}

export function DatesPay({ dates }: { dates: WorkDate[] }): ReactNode {
  const total = (amountFor: typeof payFor): number =>
    sumOf(dates, (date) => amountFor(scheduledMinutes(date), date.payPence));
  return (
    <KeyValue
      label={`${countOf(dates.length, 'shift')}, ${formatHours(sumOf(dates, scheduledMinutes))}`}
      hint={`Before tax, plus ${formatPence(total(holidayPayFor))} holiday pay`}
      value={formatPence(total(payFor))}
      tone="success"
    />
  );
}
