import { offerRoutes } from '@flexshift/contract/placements';
import { formatDay, formatTimes } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { OfferCard } from '@/components/placements/OfferCard';
import { WaitlistButton } from '@/components/placements/WaitlistButton';
import {
  Card,
  EmptyState,
  IconLine,
  QueryView,
  Screen,
  Section,
  ShowMore,
  Stack,
  Text,
} from '@/components/ui';
import { useApiList, useApiQuery } from '@/hooks/useApiQuery';

export default function OffersScreen(): ReactNode {
  const offers = useApiList(offerRoutes.list, { limit: 10 });
  const waitlists = useApiQuery(offerRoutes.waitlists).data?.items ?? [];
  return (
    <Screen title="Offers">
      <QueryView query={offers} loading="Loading your offers…">
        {({ items }) =>
          items.length > 0 ? (
            items.map((offer) => <OfferCard key={offer.id} offer={offer} />)
          ) : (
            <EmptyState
              icon="mail"
              title="No offers just now"
              hint="Invitations, and places that come up on your waitlists, appear here and in your inbox."
            />
          )
        }
      </QueryView>
      <ShowMore list={offers} />
      {waitlists.length > 0 && (
        <Section title="Your waitlists">
          {waitlists.map(({ shiftId, roleName, siteName, startsAt, endsAt }) => (
            <Card key={shiftId} stripe="warning">
              <Text variant="title">{roleName}</Text>
              <Stack gap="xs">
                <IconLine icon="calendar">{`${formatDay(startsAt)}, ${formatTimes(startsAt, endsAt)}`}</IconLine>
                <IconLine icon="map-pin">{siteName}</IconLine>
              </Stack>
              <WaitlistButton shiftId={shiftId} />
            </Card>
          ))}
        </Section>
      )}
    </Screen>
  );
}
