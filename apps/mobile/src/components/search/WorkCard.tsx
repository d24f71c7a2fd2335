import type { Work } from '@flexshift/contract/search';
import { formatDay, formatPence } from '@flexshift/rules/format';
import { canBook, isLongTerm } from '@flexshift/rules/search';
import { memo, type ReactNode } from 'react';
import { Button, Card, IconLine, Row, Stack, Text } from '@/components/ui';
import { useNav } from '@/navigation/useNav';
import { bookingVerbs } from './BookButton';
import { WorkSummary } from './WorkSummary';

interface WorkCardProps {
  work: Work;
  isApproximate: boolean;
  onBook: (work: Work) => void;
}

export const WorkCard = memo(function WorkCard({
  work,
  isApproximate,
  onBook,
}: WorkCardProps): ReactNode {
  const nav = useNav();
  const { id, trip, blocker, reasons } = work;
  const isRole = isLongTerm(work);
  const { label } = bookingVerbs(work);

  function open(): void {
    if (isRole) nav.go('LongTermRole', { id: work.requestId });
    else nav.go(trip ? 'TripDetail' : 'ShiftDetail', { id });
  }

  return (
    <Card
      testID="work"
      gap="sm"
      stripe={work.isBooked ? 'success' : work.urgent ? 'danger' : 'open'}
      onPress={open}
      footer={
        <Row gap="md">
          <Stack grow gap="none">
            <Text variant="title">
              {formatPence(work.grossPence)}
              {isRole && ' a week'}
            </Text>
            <Text variant="caption">
              {trip ? 'Estimated earnings, plus holiday' : 'Before tax, plus holiday'}
            </Text>
          </Stack>
          {!isRole && canBook(work) ? (
            <Button
              small
              needsNetwork
              label={label}
              accessibilityLabel={`${label} ${work.roleName}, ${formatDay(work.startsAt)}`}
              onPress={() => onBook(work)}
            />
          ) : (
            <Button small variant="tinted" label={isRole ? 'See role' : 'Details'} onPress={open} />
          )}
        </Row>
      }
    >
      <WorkSummary work={work} isApproximate={isApproximate} />
      {trip && <IconLine icon="truck">Pickup: {trip.pickupPoint}</IconLine>}
      {trip && <IconLine icon="home">{trip.accommodation}</IconLine>}
      {blocker && (
        <IconLine icon="alert-triangle" tone="warning">
          {blocker.message}
        </IconLine>
      )}
      {!blocker && reasons.length > 0 && (
        <IconLine icon="check" tone="success">
          {reasons.join(' · ')}
        </IconLine>
      )}
    </Card>
  );
});
