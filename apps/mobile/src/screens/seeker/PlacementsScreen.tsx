import { placementRoutes } from '@flexshift/contract/placements';
import { countOf, formatDay } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { describeSchedule } from '@/components/requests/wording';
import {
  Badge,
  Button,
  Card,
  IconLine,
  ListScreen,
  Row,
  Stack,
  Text,
  type BadgeProps,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

function badgeOf(state: string, lastDate: string | null): BadgeProps {
  if (state === 'applied') return { label: 'Applied', tone: 'warning' };
  return lastDate
    ? { label: `Ends ${formatDay(lastDate)}`, tone: 'neutral' }
    : { label: 'Booked', tone: 'success' };
}

export default function PlacementsScreen(): ReactNode {
  const nav = useNav();
  const list = useApiList(placementRoutes.list);
  return (
    <ListScreen
      title="Long-term work"
      list={list}
      empty={{
        icon: 'repeat',
        title: 'No long-term work yet',
        hint: 'Part-time and full-time roles are on the shift board. Take all of one, or just the days that suit you.',
        action: (
          <Button label="Find a role" variant="tinted" onPress={() => nav.openLink('/shifts')} />
        ),
      }}
      renderItem={({
        requestId,
        roleName,
        siteName,
        schedule,
        state,
        lastDate,
        shiftCount,
        nextAt,
      }) => (
        <Card
          stripe={badgeOf(state, lastDate).tone}
          onPress={() => nav.go('LongTermRole', { id: requestId })}
        >
          <Row align="flex-start">
            <Text grow variant="title">
              {roleName}
            </Text>
            <Badge {...badgeOf(state, lastDate)} />
          </Row>
          <Stack gap="xs">
            <IconLine icon="map-pin">{siteName}</IconLine>
            <IconLine icon="repeat">{describeSchedule(schedule)}</IconLine>
            <IconLine icon="calendar">
              {countOf(shiftCount, 'shift') + (nextAt ? `, the next on ${formatDay(nextAt)}` : '')}
            </IconLine>
          </Stack>
        </Card>
      )}
    />
  );
}
