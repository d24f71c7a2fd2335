import type { Work } from '@flexshift/contract/search';
import { countOf, formatDay, formatHours, formatPence, formatTimes } from '@flexshift/rules/format';
import { formatMiles, isLongTerm, workKindNames } from '@flexshift/rules/search';
import type { ReactNode } from 'react';
import { Badge, IconLine, Row, Stack, Text } from '@/components/ui';

const FEW_PLACES = 2;

function datesOf({ kind, startsAt, endsAt }: Work): string {
  if (kind === 'flex') return formatDay(startsAt);
  return kind === 'hub'
    ? `${formatDay(startsAt)} – ${formatDay(endsAt)}`
    : `From ${formatDay(startsAt)}`;
}

function hoursOf({ trip, days, startsAt, endsAt, paidMinutes }: Work): string {
  if (trip) return `${trip.days} days of ${formatHours(paidMinutes / trip.days)}`;
  const times = formatTimes(startsAt, endsAt);
  return days
    ? `${days}, ${times} · ${formatHours(paidMinutes)} a week`
    : `${times} · ${formatHours(paidMinutes)}`;
}

/** What, when, where and for how much: the top of a card and of a detail screen. */
export function WorkSummary({
  work,
  isApproximate,
}: {
  work: Work;
  isApproximate: boolean;
}): ReactNode {
  const { kind, trip, placesLeft, upliftPence } = work;
  const isScarce =
    !isLongTerm(work) && !work.isBooked && placesLeft > 0 && placesLeft <= FEW_PLACES;
  return (
    <Stack gap="sm">
      <Row wrap>
        <Text weight="semibold" tone="primary" style={{ flexGrow: 1 }}>
          {datesOf(work)}
        </Text>
        {work.isBooked && <Badge label="Booked" tone="success" icon="check" />}
        {work.urgent && <Badge label="Urgent" tone="danger" icon="zap" />}
        {isScarce && <Badge label={`${countOf(placesLeft, 'place')} left`} tone="warning" />}
        {kind !== 'flex' && (
          <Badge label={trip ? `${trip.days}-day trip` : workKindNames[kind]} tone="open" />
        )}
      </Row>
      <Row folds align="flex-start" gap="md">
        <Text grow variant="section">
          {work.roleName}
        </Text>
        <Text variant="section">
          {formatPence(work.hourlyPence)}
          <Text variant="caption"> an hour</Text>
        </Text>
      </Row>
      <IconLine icon="clock">{hoursOf(work)}</IconLine>
      <IconLine icon="map-pin">
        {work.siteName}, {work.locality} · {formatMiles(work.miles, isApproximate)}
      </IconLine>
      {upliftPence > 0 && (
        <IconLine icon="trending-up" tone="success">
          {isLongTerm(work)
            ? `Plus ${formatPence(upliftPence)} an hour on some shifts`
            : `Includes ${formatPence(upliftPence)} an hour extra`}
        </IconLine>
      )}
    </Stack>
  );
}
