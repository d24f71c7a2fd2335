import { attendanceRoutes, type ScheduledBooking } from '@flexshift/contract/attendance';
import { bookingRoutes } from '@flexshift/contract/bookings';
import { formatDayTime } from '@flexshift/rules/format';
import { dropSeconds } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { FormButton, TextField } from '../form';
import { ActionButton, Button, Callout, Text } from '../ui';
import { TimeFields, timesOf } from './TimeFields';
import { useSaveBookingState } from './useSaveBookingState';

interface ActionProps {
  booking: ScheduledBooking;
}

/** Cancels while that is allowed. After that it says why not, and offers "I can't attend". */
export function Cancelling({
  booking,
  onCancelled,
}: ActionProps & { onCancelled: () => void }): ReactNode {
  const now = dropSeconds(useNow());
  const saveState = useSaveBookingState();
  const { id, cancelUntil, tripDays, openCase } = booking;
  const label = tripDays ? 'Cancel trip' : 'Cancel shift';
  if (cancelUntil && now <= cancelUntil) {
    return (
      <>
        <ActionButton
          route={bookingRoutes.cancel}
          input={{ id }}
          label={label}
          variant="dangerTinted"
          confirm={{
            title: tripDays ? `Cancel all ${tripDays} days?` : 'Cancel this shift?',
            message: 'Your place goes back on the board, and nothing counts against you.',
            cancelLabel: 'Keep it',
          }}
          success={tripDays ? 'Trip cancelled' : 'Shift cancelled'}
          onSuccess={(cancelled) => {
            saveState(cancelled);
            onCancelled();
          }}
        />
        <Text variant="caption" align="center">
          You can cancel until {formatDayTime(cancelUntil)}
        </Text>
      </>
    );
  }
  return (
    <>
      {cancelUntil && (
        <>
          <Button label={label} disabled onPress={() => {}} />
          <Callout tone="warning" title="It is too late to cancel">
            Cancelling closed 24 hours before the start, on {formatDayTime(cancelUntil)}. If you
            cannot go, ask below to be released. It then does not count as a no-show.
          </Callout>
        </>
      )}
      {!openCase && (
        <FormButton
          button={{ label: "I can't attend", variant: 'secondary' }}
          route={attendanceRoutes.cantAttend}
          defaults={{ id }}
          title="Ask to be released"
          submitLabel="Send"
          success="Sent. We will tell you the answer."
        >
          {(form) => (
            <>
              <Text>
                You stay booked until you hear back.{tripDays ? ' A trip is released whole.' : ''}
              </Text>
              <TextField form={form} name="note" label="Reason" multiline />
            </>
          )}
        </FormButton>
      )}
    </>
  );
}

export function MissedCheckInButton({ booking }: ActionProps): ReactNode {
  return (
    <FormButton
      button={{ label: 'Report a missed check-in' }}
      route={attendanceRoutes.reportMissedCheckIn}
      defaults={{ id: booking.id, ...timesOf(booking) }}
      title="When did you work?"
      submitLabel="Send"
      success="Sent. You will be paid once it is confirmed."
    >
      {(form) => (
        <>
          <TimeFields form={form} />
          <TextField form={form} name="note" label="What happened" multiline />
        </>
      )}
    </FormButton>
  );
}
