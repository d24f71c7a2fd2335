import { bookingRoutes } from '@flexshift/contract/bookings';
import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { OPT_OUT_AGREEMENT, SignOptOutButton } from '@/components/placements/SignOptOutButton';
import { ActionButton, Card, QueryView, Screen, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';

export default function OptOutScreen(): ReactNode {
  const query = useApiQuery(bookingRoutes.optOut);
  const isSeeker = useMe().role === 'seeker';
  return (
    <Screen title="48-hour week">
      <Text>
        The law limits work to 48 hours a week, averaged over 17 weeks. Adults can choose to work
        more, and nobody may make you.{isSeeker && ' A 7-day Hub trip usually needs it.'}
      </Text>
      <QueryView query={query}>
        {({ signedAt }) =>
          signedAt ? (
            <Card stripe="warning">
              <Text variant="title">{`You opted out on ${formatDate(signedAt)}`}</Text>
              <Text>{OPT_OUT_AGREEMENT}</Text>
              <ActionButton
                route={bookingRoutes.setOptOut}
                input={{ signed: false }}
                label="Withdraw the opt-out"
                variant="dangerTinted"
                confirm={{
                  title: 'Withdraw the opt-out?',
                  message: isSeeker
                    ? 'The limit applies to what you book from now on. Shifts that you already have stay booked, and you can cancel them as usual.'
                    : 'The limit applies to new shifts. Those already on your rota stay.',
                  label: 'Withdraw',
                }}
                success="Opt-out withdrawn"
              />
            </Card>
          ) : (
            <Card stripe="success">
              <Text variant="title">The limit applies to you</Text>
              <Text>
                {isSeeker ? "You can't book work" : "You can't be given shifts"} that would take
                your average above 48 hours a week.
              </Text>
              <SignOptOutButton />
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
