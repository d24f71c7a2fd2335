import { offerRoutes, type Offer } from '@flexshift/contract/placements';
import {
  countOf,
  formatDay,
  formatDayTime,
  formatPence,
  formatTimes,
} from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import {
  ActionButton,
  Badge,
  Button,
  Card,
  Divider,
  IconLine,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { useNav } from '@/navigation/useNav';
import { Clashes, DateCalendar, DatesPay, useDateChoice } from './WorkDates';
import { WorkNotes } from './WorkNotes';

export function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const { id, kind, requestId, requestKind, dates, expiresAt, needsApproval } = offer;
  const nav = useNav();
  const choice = useDateChoice(dates);
  const [isPicking, setPicking] = useState(false);
  const { chosen, leaveOut } = choice;
  const first = chosen[0] ?? dates[0];
  const isTrip = requestKind === 'hub';
  const canAccept = chosen.length > 0 && (!isTrip || leaveOut.length === 0);
  if (!first) return null;
  return (
    <Card stripe={kind === 'waitlist' ? 'success' : 'open'}>
      <Row align="flex-start">
        <Text grow variant="title">
          {offer.roleName}
        </Text>
        {kind === 'waitlist' ? (
          <Badge label="Held for you" tone="success" />
        ) : (
          <Badge label="Invitation" tone="open" />
        )}
      </Row>
      <Stack gap="xs">
        <IconLine icon="calendar">{`${dates.length > 1 ? 'From ' : ''}${formatDay(first.startsAt)}, ${formatTimes(first.startsAt, first.endsAt)}`}</IconLine>
        <IconLine icon="map-pin">{`${offer.siteName} (${offer.companyName}), ${offer.place}`}</IconLine>
        <IconLine icon="tag">{`${formatPence(first.payPence)} an hour`}</IconLine>
        <WorkNotes {...offer} />
        <IconLine icon="clock" tone="warning">{`Answer by ${formatDayTime(expiresAt)}`}</IconLine>
      </Stack>
      {isTrip ? (
        <Button
          label="See travel and accommodation"
          variant="link"
          small
          onPress={() => nav.openLink(`/trips/${requestId}`)}
        />
      ) : (
        dates.length > 1 &&
        (isPicking ? (
          <DateCalendar {...choice} />
        ) : (
          <Button label="See these dates" variant="link" small onPress={() => setPicking(true)} />
        ))
      )}
      {dates.length > 1 && requestKind === 'longTerm' && (
        <Button
          label="Choose a rota line or weekdays"
          variant="link"
          small
          onPress={() => nav.go('LongTermRole', { id: requestId })}
        />
      )}
      <Clashes dates={dates} />
      <Divider />
      {canAccept && <DatesPay dates={chosen} />}
      <Row equal gap="md">
        <ActionButton
          route={offerRoutes.decline}
          input={{ id }}
          label="Decline"
          variant="secondary"
          confirm={{
            title: 'Decline this offer?',
            message: 'It makes no difference to other offers.',
          }}
        />
        <ActionButton
          route={offerRoutes.accept}
          input={{ id, leaveOut }}
          label={needsApproval ? 'Apply' : 'Accept'}
          disabled={!canAccept}
          confirm={
            chosen.length > 1
              ? {
                  title: `${countOf(chosen.length, 'shift')} from ${formatDay(first.startsAt)}`,
                  details: <DatesPay dates={chosen} />,
                }
              : undefined
          }
          success={({ state, shiftCount }) =>
            state === 'applied' ? 'Application sent' : `Booked on ${countOf(shiftCount, 'shift')}`
          }
          haptic
        />
      </Row>
    </Card>
  );
}
