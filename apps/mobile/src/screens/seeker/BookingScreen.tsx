import { attendanceRoutes } from '@flexshift/contract/attendance';
import type { ReplyOf } from '@flexshift/contract/core/route';
import { formatDay, formatHours, formatPence } from '@flexshift/rules/format';
import { weekStartOf } from '@flexshift/rules/time/dates';
import { ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import { paydayOf } from '@flexshift/rules/time/payday';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Cancelling, MissedCheckInButton } from '@/components/attendance/BookingActions';
import { BookingCard } from '@/components/attendance/BookingCard';
import { CaseNotes } from '@/components/attendance/CaseNotes';
import { isLate, wasMissed } from '@/components/attendance/wording';
import { SiteFacts } from '@/components/search/SiteFacts';
import { Button, Callout, Card, KeyValue, QueryView, Screen, Section } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';

type Booking = ReplyOf<typeof attendanceRoutes.booking>;

export default function BookingScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const now = useNow();
  const query = useApiQuery(attendanceRoutes.booking, { id });
  return (
    <Screen title="Your shift">
      <QueryView query={query} loading="Loading your shift…">
        {(booking) => {
          const isMissed = wasMissed(booking, now);
          const hasReported = booking.cases.some(({ kind }) => kind === 'missedCheckIn');
          return (
            <>
              <BookingCard booking={booking} clocking />
              <CaseNotes cases={booking.cases} />
              <LateCheckIn booking={booking} />
              {isMissed && !hasReported && <MissedCheckInButton booking={booking} />}
              {!isMissed && booking.state !== 'cancelled' && <Pay booking={booking} />}
              <OnTheDay booking={booking} />
              {!isMissed && booking.state === 'booked' && (
                <Cancelling booking={booking} onCancelled={nav.back} />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

/** With no signal at the door, a check-in can come hours after the work began. */
function LateCheckIn({ booking }: { booking: Booking }): ReactNode {
  const { state, startsAt, checkInAt, isApproved, cases } = booking;
  const isDisputed = cases.some(({ kind }) => kind === 'dispute');
  const isOpenToQuestion = state !== 'booked' && !isApproved && !isDisputed;
  if (!checkInAt || !isLate(startsAt, checkInAt) || !isOpenToQuestion) return null;
  return (
    <Callout tone="warning" title={`Your pay counts from ${ukTimeOf(checkInAt)}`}>
      That is when you checked in. If you started at {ukTimeOf(startsAt)}, open the timesheet
      {state === 'checkedIn' ? ' once you have checked out, ' : ' '}and dispute the hours.
    </Callout>
  );
}

function Pay({ booking }: { booking: Booking }): ReactNode {
  const nav = useNav();
  const { paidMinutes, hourlyPence, grossPence, holidayPence, timesheetId, startsAt } = booking;
  return (
    <Section title={timesheetId ? 'Pay' : 'Estimated pay'}>
      <Card>
        <KeyValue
          label={`${formatHours(paidMinutes)} at ${formatPence(hourlyPence)}`}
          value={formatPence(grossPence)}
        />
        <KeyValue label="Holiday pay on top" value={formatPence(holidayPence)} tone="success" />
        <KeyValue
          label="Payday for that week"
          value={formatDay(paydayOf(weekStartOf(ukDateOf(startsAt))))}
        />
        {timesheetId && (
          <Button
            label="See the timesheet"
            variant="tinted"
            small
            onPress={() => nav.go('Timesheet', { id: timesheetId })}
          />
        )}
      </Card>
    </Section>
  );
}

function OnTheDay({ booking }: { booking: Booking }): ReactNode {
  const { companyName, contactPhone } = booking;
  return (
    <Section title="On the day">
      <Card>
        <SiteFacts work={{ ...booking, providerName: companyName }} />
        {!!contactPhone && (
          <Button
            label="Call the site"
            icon="phone"
            variant="tinted"
            small
            onPress={() => void Linking.openURL(`tel:${contactPhone.replace(/[^\d+]/g, '')}`)}
          />
        )}
      </Card>
    </Section>
  );
}
