import type { ScheduledBooking } from '@flexshift/contract/attendance';
import {
  formatDay,
  formatDuration,
  formatHours,
  formatPence,
  formatTimes,
} from '@flexshift/rules/format';
import { dropSeconds, minutesBetween, ukTimeOf } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { Badge, Card, IconLine, Row, Stack, Text } from '../ui';
import { Clocking } from './Clocking';
import { bookingStatus, isAhead, wasMissed } from './wording';

interface BookingCardProps {
  booking: ScheduledBooking;
  /** Adds the check-in or check-out button. */
  clocking?: boolean;
  onPress?: () => void;
}

export function BookingCard({ booking, clocking, onPress }: BookingCardProps): ReactNode {
  const now = useNow();
  const { state, startsAt, endsAt, tripDay, tripDays, checkInAt } = booking;
  const status = bookingStatus(booking, now);
  const earns = state !== 'cancelled' && !wasMissed(booking, now);
  return (
    <Card
      testID="booking"
      stripe={status.tone}
      gap="sm"
      onPress={onPress}
      footer={clocking && isAhead(booking, now) && <Clocking booking={booking} />}
    >
      <Row spread wrap>
        <Text weight="semibold" tone="primary">
          {formatDay(startsAt)}
          {tripDays ? ` · Hub day ${tripDay} of ${tripDays}` : ''}
        </Text>
        <Badge {...status} />
      </Row>
      <Row align="flex-start">
        <Text grow variant="title">
          {booking.roleName}
        </Text>
        {earns && <Text variant="title">{formatPence(booking.grossPence)}</Text>}
      </Row>
      <Stack gap="xs">
        <IconLine icon="clock">
          {formatTimes(startsAt, endsAt)} · {formatHours(booking.paidMinutes)}
        </IconLine>
        <IconLine icon="map-pin">
          {booking.siteName}, {booking.locality}
        </IconLine>
        {tripDay === 1 && state === 'booked' && !!booking.pickupPoint && (
          <IconLine icon="truck">Pickup: {booking.pickupPoint}</IconLine>
        )}
      </Stack>
      {state === 'checkedIn' && checkInAt && (
        <Stack gap="none" align="center">
          <Text variant="display">
            {formatDuration(Math.max(minutesBetween(checkInAt, dropSeconds(now)), 0))}
          </Text>
          <Text variant="caption">since you checked in at {ukTimeOf(checkInAt)}</Text>
        </Stack>
      )}
    </Card>
  );
}
