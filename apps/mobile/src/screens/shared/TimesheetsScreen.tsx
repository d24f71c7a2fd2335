import { timesheetRoutes, type Timesheet } from '@flexshift/contract/timesheets';
import { countOf, formatDay, formatHours, formatTimes } from '@flexshift/rules/format';
import { sumOf } from '@flexshift/rules/money';
import { useState, type ReactNode } from 'react';
import { ApproverButtons } from '@/components/attendance/TimesheetActions';
import { queryOn, timesheetStatus } from '@/components/attendance/wording';
import {
  ActionButton,
  Avatar,
  Badge,
  Card,
  IconLine,
  ListScreen,
  optionsOf,
  Row,
  Segments,
  Stack,
  Text,
} from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

const PAGE_SIZE = 100;
const MAX_AT_ONCE = 500;
const states = optionsOf({ pending: 'Waiting', approved: 'Approved' });

export default function TimesheetsScreen(): ReactNode {
  const [state, setState] = useState<Timesheet['state']>('pending');
  const list = useApiList(timesheetRoutes.list, { state, limit: PAGE_SIZE });
  const items = list.data?.items ?? [];
  const plain = items
    .filter((sheet) => sheet.state === 'pending' && !queryOn(sheet) && !sheet.openCase)
    .slice(0, MAX_AT_ONCE);
  const hours = formatHours(sumOf(plain, (sheet) => sheet.paidMinutes));
  const leftOut =
    plain.length < items.length ? ' Those with a query are left for you to check.' : '';
  return (
    <ListScreen
      title="Timesheets"
      toolbar={<Segments label="Show" options={states} value={state} onChange={setState} />}
      list={list}
      header={
        state === 'pending' &&
        items.length > 0 && (
          <Text tone="secondary">
            Timesheets still waiting at noon on Monday are approved as clocked.
          </Text>
        )
      }
      footer={
        plain.length > 1 && (
          <ActionButton
            route={timesheetRoutes.approve}
            input={{ ids: plain.map((sheet) => sheet.id) }}
            label={`Approve ${plain.length} as clocked`}
            busyLabel="Approving…"
            confirm={{
              title: `Approve ${plain.length} timesheets?`,
              message: `They come to ${hours}.${leftOut}`,
              label: 'Approve',
            }}
            success={({ approved }) => `${countOf(approved, 'timesheet')} approved`}
          />
        )
      }
      groupOf={(sheet) => formatDay(sheet.workDate)}
      renderItem={(sheet) => <TimesheetCard key={sheet.id} timesheet={sheet} />}
      loading="Loading timesheets…"
      empty={{
        icon: 'check-circle',
        title: state === 'pending' ? 'Nothing to approve' : 'Nothing approved yet',
        hint: 'A timesheet arrives when somebody checks out.',
      }}
    />
  );
}

function TimesheetCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const nav = useNav();
  const { id, workerName, roleName, siteName, state, openCase } = timesheet;
  const status = timesheetStatus(timesheet);
  const isWaiting = state === 'pending' && !openCase;
  const query = isWaiting && queryOn(timesheet);
  return (
    <Card
      testID="timesheet"
      stripe={status.tone}
      gap="sm"
      onPress={() => nav.go('Timesheet', { id })}
      footer={isWaiting && <ApproverButtons timesheet={timesheet} />}
    >
      <Row gap="md">
        <Avatar name={workerName} />
        <Stack grow gap="none">
          <Text variant="title">{workerName}</Text>
          <Text variant="caption">
            {roleName} · {siteName}
          </Text>
        </Stack>
        <Text variant="section">{formatHours(timesheet.paidMinutes)}</Text>
      </Row>
      <Row spread wrap>
        <IconLine icon="clock">{formatTimes(timesheet.countedFrom, timesheet.countedTo)}</IconLine>
        {!isWaiting && <Badge {...status} />}
      </Row>
      {query && (
        <IconLine icon="alert-triangle" tone="warning">
          {query}
        </IconLine>
      )}
    </Card>
  );
}
