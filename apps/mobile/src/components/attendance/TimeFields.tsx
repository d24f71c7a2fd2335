import { statedTime, type CountedTime, type Scheduled } from '@flexshift/rules/attendance';
import { formatHours } from '@flexshift/rules/format';
import { parseInstant } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ApiForm } from '@/hooks/useApiForm';
import { DateTimeField, NumberField } from '../form';
import { KeyValue } from '../ui';

interface Times {
  startedAt?: string;
  finishedAt?: string;
  breakMinutes?: number;
}

/** The starting values of `TimeFields`. */
export function timesOf(time: CountedTime | Scheduled): Required<Times> {
  const [startedAt, finishedAt] =
    'countedFrom' in time ? [time.countedFrom, time.countedTo] : [time.startsAt, time.endsAt];
  return { startedAt, finishedAt, breakMinutes: time.breakMinutes };
}

/** A start, a finish and a break, with the hours that they come to. */
export function TimeFields<Values extends Times>(props: { form: ApiForm<Values> }): ReactNode {
  const form = props.form as unknown as ApiForm<Times>;
  const { startedAt, finishedAt, breakMinutes } = useWatch({ control: form.control });
  const [from, to] = [parseInstant(startedAt ?? ''), parseInstant(finishedAt ?? '')];
  const minutes = from && to ? statedTime(from, to, breakMinutes ?? 0).paidMinutes : NaN;
  return (
    <>
      <DateTimeField form={form} name="startedAt" label="Start" />
      <DateTimeField form={form} name="finishedAt" label="Finish" />
      <NumberField
        form={form}
        name="breakMinutes"
        label="Unpaid break"
        end="minutes"
        inputMode="numeric"
      />
      {minutes >= 0 && (
        <KeyValue label="Paid hours" hint="To the nearest quarter" value={formatHours(minutes)} />
      )}
    </>
  );
}
