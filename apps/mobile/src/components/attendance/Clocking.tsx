import { attendanceRoutes, type ScheduledBooking } from '@flexshift/contract/attendance';
import type { Booking } from '@flexshift/contract/bookings';
import { checkInOpensAt } from '@flexshift/rules/attendance';
import { formatDayTime, formatDuration } from '@flexshift/rules/format';
import { dropSeconds, minutesBetween, ukTimeOf } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { CheckRow, DateTimeField, FormButton, Toggle } from '../form';
import { ActionButton, Button, Stack, Text } from '../ui';
import { useSaveBookingState } from './useSaveBookingState';
import { canCheckIn, isLate } from './wording';

interface ClockingProps {
  booking: ScheduledBooking;
}

/** The one button that a booking needs now: check in, or check out. */
export function Clocking({ booking }: ClockingProps): ReactNode {
  const now = useNow();
  const isOnline = useOnline();
  if (booking.state === 'checkedIn') {
    return (
      <Stack gap="sm">
        <CheckOut booking={booking} />
        {!isOnline && (
          <Text variant="caption" align="center">
            No signal? Check out when you have one. If the shift has ended, we ask when you
            finished.
          </Text>
        )}
      </Stack>
    );
  }
  if (canCheckIn(booking, now)) return <CheckIn key={booking.id} booking={booking} />;
  return (
    <Stack gap="sm">
      <Button label="Check in" icon="log-in" disabled onPress={() => {}} />
      <Text variant="caption" align="center">
        Check-in opens {formatDayTime(checkInOpensAt(booking.startsAt))}
      </Text>
    </Stack>
  );
}

function CheckIn({ booking: { id, startsAt } }: ClockingProps): ReactNode {
  const [startedEarly, setStartedEarly] = useState(false);
  const now = useNow();
  // A phone can show a signal that carries nothing.
  const [wentUnanswered, setWentUnanswered] = useState(false);
  const isOnline = useOnline();
  const saveState = useSaveBookingState();
  return (
    <Stack gap="sm">
      {now < startsAt && (
        <Toggle
          label="I was asked to start early"
          hint={
            startedEarly
              ? 'Your pay counts from check-in'
              : `Your pay counts from ${ukTimeOf(startsAt)}`
          }
          value={startedEarly}
          onChange={setStartedEarly}
        />
      )}
      <ActionButton
        route={attendanceRoutes.checkIn}
        input={{ id, startedEarly }}
        label="Check in"
        busyLabel="Checking in…"
        icon="log-in"
        variant="success"
        success="You are checked in"
        onSuccess={saveState}
        onError={(error) => setWentUnanswered(error.wasUnanswered)}
        haptic
      />
      {isOnline && isLate(startsAt, now) && (
        <Text variant="caption" align="center">
          This shift has started, so your pay counts from check-in. If you began earlier, dispute
          the hours once you have checked out.
        </Text>
      )}
      {(!isOnline || wentUnanswered) && (
        <Text variant="caption" align="center">
          No signal? Work as normal, and report a missed check-in afterwards.
        </Text>
      )}
    </Stack>
  );
}

function CheckOut({ booking: { id, startsAt, endsAt } }: ClockingProps): ReactNode {
  const now = dropSeconds(useNow());
  const checkedOut = {
    route: attendanceRoutes.checkOut,
    success: ({ state }: Booking) =>
      state === 'completed' ? 'You are checked out' : 'Check-in undone, as no time was worked',
    haptic: true,
    onSuccess: useSaveBookingState(),
  };
  const button = { label: 'Check out', icon: 'log-out' } as const;
  if (now <= endsAt) {
    const question = {
      title: 'Check out early?',
      message:
        now < startsAt
          ? `Your shift does not start until ${ukTimeOf(startsAt)}. If you have not worked yet, this undoes your check-in. You stay booked, and it is a no-show unless you check in again.`
          : `Your shift has ${formatDuration(minutesBetween(now, endsAt))} to go. Your pay stops now, and you cannot check in again.`,
      cancelLabel: 'Stay',
    };
    const isEarly = minutesBetween(now, endsAt) > 5;
    return (
      <ActionButton
        {...checkedOut}
        {...button}
        input={{ id }}
        confirm={isEarly ? question : undefined}
      />
    );
  }

  const answers = [
    { label: 'At the end of the shift', time: endsAt },
    { label: 'Just now', time: now },
  ];
  return (
    <FormButton
      {...checkedOut}
      button={{ ...button, needsNetwork: true }}
      defaults={{ id, finishedAt: minutesBetween(endsAt, now) > 30 ? endsAt : now }}
      title="When did you finish?"
      submitLabel="Check out"
    >
      {(form) => (
        <>
          <Stack gap="none" role="radiogroup" aria-label="I finished">
            {answers.map(({ label, time }) => (
              <CheckRow
                key={label}
                role="radio"
                label={label}
                hint={formatDayTime(time)}
                value={form.watch('finishedAt') === time}
                onChange={() => form.setValue('finishedAt', time)}
              />
            ))}
          </Stack>
          <DateTimeField form={form} name="finishedAt" label="Finish" />
        </>
      )}
    </FormButton>
  );
}
