import type { WorkDetail } from '@flexshift/contract/search';
import { cancelDeadline } from '@flexshift/rules/attendance';
import { formatDay, formatDayTime, formatHours, formatPence } from '@flexshift/rules/format';
import { payFor } from '@flexshift/rules/money';
import type { ReactNode } from 'react';
import { Callout, KeyValue } from '@/components/ui';
import { useNow } from '@/hooks/useNow';

export function WorkPay({ work }: { work: WorkDetail }): ReactNode {
  const { paidMinutes, hourlyPence, grossPence, paydays } = work;
  const isOneRate = payFor(paidMinutes, hourlyPence) === grossPence;
  return (
    <>
      <KeyValue
        label={work.trip ? 'Estimated earnings' : 'You earn'}
        hint={`${formatHours(paidMinutes)} ${isOneRate ? `× ${formatPence(hourlyPence)}` : 'at each day’s rate'}, before tax`}
        value={formatPence(grossPence)}
      />
      <KeyValue
        label="Holiday pay on top"
        hint="12.07% of what you earn"
        value={formatPence(work.holidayPence)}
        tone="success"
      />
      {paydays.map(({ date, grossPence: share }) => (
        <KeyValue
          key={date}
          label="Payday"
          hint={paydays.length > 1 ? `For ${formatPence(share)}, before tax` : undefined}
          value={formatDay(date)}
        />
      ))}
    </>
  );
}

/** What booking commits the seeker to. */
export function CancellingNote({ work }: { work: WorkDetail }): ReactNode {
  const deadline = cancelDeadline(work.startsAt);
  const whole = work.trip ? 'A trip is booked and cancelled whole. ' : '';
  return useNow() > deadline ? (
    <Callout tone="warning">
      {whole}This starts within 24 hours, so you can’t cancel it once booked.
    </Callout>
  ) : (
    <Callout>
      {whole}You can cancel until {formatDayTime(deadline)}.
    </Callout>
  );
}
