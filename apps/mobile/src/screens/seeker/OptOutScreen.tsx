import { bookingRoutes } from '@flexshift/contract/bookings';
import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { OPT_OUT_AGREEMENT, SignOptOutButton } from '@/components/placements/SignOptOutButton';
import { ActionButton, Card, QueryView, Screen, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

export default function OptOutScreen(): ReactNode {
  const query = useApiQuery(bookingRoutes.optOut);
  return (
    <Screen title="48-hour week">
      <Text>
        The law limits work to 48 hours a week, averaged over 17 weeks. Adults can choose to work
        more, and nobody may make you. A 7-day Hub trip usually needs it.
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
                  message:
                    'The limit applies to what you book from now on. Shifts that you already have stay booked, and you can cancel them as usual.',
                  label: 'Withdraw',
                }}
                success="Opt-out withdrawn"
              />
            </Card>
          ) : (
            <Card stripe="success">
              <Text variant="title">The limit applies to you</Text>
              <Text>You can't book work that would take your average above 48 hours a week.</Text>
              <SignOptOutButton />
            </Card>
          )
        }
      </QueryView>
    </Screen>
  );
}
