import type { ReplyOf } from '@flexshift/contract/core/route';
import { tripRoutes } from '@flexshift/contract/trips';
import { formatDayTime } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import {
  ActionButton,
  Badge,
  Card,
  IconButton,
  IconLine,
  ListScreen,
  ProgressBar,
  Row,
  Segments,
  Text,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

type Trip = ReplyOf<typeof tripRoutes.list>['items'][number];

const views = [
  { value: false, label: 'To come' },
  { value: true, label: 'Started' },
];

function TripCard({ trip, isPast }: { trip: Trip; isPast: boolean }): ReactNode {
  const nav = useNav();
  const { id, title, booked, capacity, cancelled, fromGaps } = trip;
  const tone = cancelled ? 'neutral' : booked >= capacity ? 'success' : 'open';
  return (
    <Card
      stripe={tone}
      gap="sm"
      onPress={() => nav.openLink(`/requests/${id}`)}
      footer={
        !isPast &&
        !cancelled && (
          <ActionButton
            route={tripRoutes.cancel}
            input={{ id }}
            label="Cancel trip"
            accessibilityLabel={`Cancel the trip for ${title}`}
            variant="secondary"
            small
            confirm={{
              title: 'Cancel this trip?',
              message: `Anybody who has joined is told.${fromGaps ? ' Its places go back to their request.' : ''}`,
              cancelLabel: 'Keep it',
            }}
            success="Trip cancelled"
          />
        )
      }
    >
      <Row folds spread>
        <Text weight="semibold" tone="primary">
          {formatDayTime(trip.startsAt)} · {trip.days} days
        </Text>
        <Badge
          label={cancelled ? 'Cancelled' : `${booked} of ${capacity}`}
          tone={tone}
          icon={cancelled ? undefined : 'users'}
        />
      </Row>
      <Text variant="title">{title}</Text>
      <IconLine icon="map-pin">
        {fromGaps ? `${trip.locality}, covering a request's gaps` : trip.locality}
      </IconLine>
      <IconLine icon="truck">{trip.pickupPoint}</IconLine>
      {!cancelled && (
        <ProgressBar label="Places booked" value={booked} max={capacity} tone={tone} />
      )}
    </Card>
  );
}

export default function ManageTripsScreen(): ReactNode {
  const nav = useNav();
  const [past, setPast] = useState(false);
  const list = useApiList(tripRoutes.list, { past });
  return (
    <ListScreen
      title="Hub trips"
      action={<IconButton icon="plus" label="New Hub trip" onPress={() => nav.go('NewTrip')} />}
      toolbar={<Segments label="Show" options={views} value={past} onChange={setPast} />}
      list={list}
      loading="Loading trips…"
      renderItem={(trip) => <TripCard trip={trip} isPast={past} />}
      empty={{
        icon: 'map',
        title: past ? 'No trip has started yet' : 'No trips to come',
        hint: "Add one with the plus button, or make some from a request's gaps.",
      }}
    />
  );
}
