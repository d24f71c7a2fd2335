import { leaveRoutes, type Leave } from '@flexshift/contract/holiday';
import { formatDay, formatDuration, formatPence } from '@flexshift/rules/format';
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
import { formatLeaveDates } from './wording';

const PAGE_SIZE = 3;

const badges: Record<Leave['state'], BadgeProps> = {
  booked: { label: 'Booked', tone: 'primary' },
  partPaid: { label: 'Part paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
};

function payOf({ prepaid, state, pence, payday }: Leave): string {
  if (prepaid) return 'paid for with earlier wages';
  return state === 'paid'
    ? `${formatPence(pence)} before tax, payday ${formatDay(payday)}`
    : `about ${formatPence(pence)} before tax, next payday ${formatDay(payday)}`;
}

function LeaveCard({ leave, workerId }: { leave: Leave; workerId?: string }): ReactNode {
  const dates = formatLeaveDates(leave.dates);
  const badge =
    leave.prepaid && leave.state === 'paid'
      ? { ...badges.paid, label: 'Taken' }
      : badges[leave.state];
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
