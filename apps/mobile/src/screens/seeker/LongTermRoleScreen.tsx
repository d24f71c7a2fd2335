import { placementRoutes } from '@flexshift/contract/placements';
import { formatHours, formatPence } from '@flexshift/rules/format';
import { payFor } from '@flexshift/rules/money';
import type { ReactNode } from 'react';
import { ChooseDays } from '@/components/placements/ChooseDays';
import { OwnPlacement } from '@/components/placements/OwnPlacement';
import { WorkNotes } from '@/components/placements/WorkNotes';
import { describeEnd, describeSchedule } from '@/components/requests/wording';
import {
  Badge,
  Callout,
  Card,
  Figures,
  IconLine,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

const FULL_TIME_MINUTES = 35 * 60;

export default function LongTermRoleScreen({ id }: { id: string }): ReactNode {
  const query = useApiQuery(placementRoutes.role, { id });
  return (
    <Screen title="Long-term role">
      <QueryView query={query} loading="Loading the role…">
        {(role) => {
          const { schedule, weeklyMinutes, payPence, booked, placement, dates } = role;
          const unpaid = schedule.breakMinutes ? `, ${schedule.breakMinutes} min unpaid break` : '';
          return (
            <>
              <Card stripe="open">
                <Row folds align="flex-start">
                  <Stack grow gap="none">
                    <Text variant="header">{role.roleName}</Text>
                    <Text tone="secondary">{role.companyName}</Text>
                  </Stack>
                  <Badge
                    label={weeklyMinutes >= FULL_TIME_MINUTES ? 'Full-time' : 'Part-time'}
                    tone="open"
                  />
                </Row>
                <Stack gap="xs">
                  <IconLine icon="repeat">{describeSchedule(schedule) + unpaid}</IconLine>
                  <IconLine icon="flag">{`${describeEnd(schedule)} · Temporary agency work`}</IconLine>
                  <IconLine icon="map-pin">{`${role.siteName}, ${role.place}`}</IconLine>
                  <WorkNotes {...role} />
                </Stack>
              </Card>
              <Figures
                items={[
                  { label: 'An hour', value: formatPence(payPence), tone: 'success' },
                  {
                    label: role.tooMuchForOne ? 'A week, on one line' : 'A week',
                    value: formatHours(weeklyMinutes),
                  },
                  {
                    label: 'A week, before tax',
                    value: formatPence(payFor(weeklyMinutes, payPence)),
                  },
                ]}
              />
              <OwnPlacement placement={placement} booked={booked} />
              {dates.length > 0 && placement?.state !== 'applied' && (
                <ChooseDays
                  role={role}
                  title={booked.length > 0 ? 'Take more' : 'Choose your days'}
                />
              )}
              {dates.length + booked.length === 0 && (
                <Callout tone="neutral">This role has no more shifts to come.</Callout>
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
