import { leaveRoutes, type Leave } from '@flexshift/contract/holiday';
import { formatDay, formatDuration, formatPence } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { ReactNode } from 'react';
import {
  ActionButton,
  Badge,
  Card,
  QueryView,
  Row,
  Section,
  ShowMore,
  Text,
  type BadgeProps,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useToday } from '@/hooks/useNow';
import { formatLeaveDates } from './wording';

const PAGE_SIZE = 3;

const badges: Record<Leave['state'], BadgeProps> = {
  booked: { label: 'Booked', tone: 'primary' },
  partPaid: { label: 'Part paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
};

function badgeOf({ state, prepaid, payday }: Leave, today: PlainDate): BadgeProps {
  if (state !== 'paid') return badges[state];
  if (prepaid) return { ...badges.paid, label: 'Taken' };
  return payday > today ? { label: 'On a payslip', tone: 'warning' } : badges.paid;
}

function payOf({ prepaid, state, pence, payday }: Leave): string {
  if (prepaid) return 'paid for with earlier wages';
  return state === 'paid'
    ? `${formatPence(pence)} before tax, payday ${formatDay(payday)}`
    : `about ${formatPence(pence)} before tax, next payday ${formatDay(payday)}`;
}

function LeaveCard({ leave, workerId }: { leave: Leave; workerId?: string }): ReactNode {
  const dates = formatLeaveDates(leave.dates);
  const badge = badgeOf(leave, useToday());
  return (
    <Card stripe={badge.tone} gap="sm">
      <Row align="flex-start">
        <Text grow variant="title">
          {dates}
        </Text>
        <Badge {...badge} />
      </Row>
      <Text>
        {formatDuration(leave.minutes)}, {payOf(leave)}
      </Text>
      {leave.state !== 'paid' && (
        <ActionButton
          route={leaveRoutes.withdraw}
          input={{ id: leave.id, workerId }}
          label="Withdraw"
          accessibilityLabel={`Withdraw leave on ${dates}`}
          variant="secondary"
          small
          success="Leave withdrawn"
          confirm={{
            title: 'Withdraw this leave?',
            message:
              'Days that have not been paid go back into the balance, and are free for shifts again.',
            cancelLabel: 'Keep it',
          }}
        />
      )}
    </Card>
  );
}

export function LeaveRequests({ workerId }: { workerId?: string }): ReactNode {
  const list = useApiList(leaveRoutes.list, { workerId, limit: PAGE_SIZE });
  if (list.data?.items.length === 0) return null;
  return (
    <Section title="Leave">
      <QueryView query={list} loading="Loading leave…">
        {({ items }) =>
          items.map((leave) => <LeaveCard key={leave.id} leave={leave} workerId={workerId} />)
        }
      </QueryView>
      <ShowMore list={list} />
    </Section>
  );
}
