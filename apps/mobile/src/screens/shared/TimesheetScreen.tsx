import { timesheetRoutes, type Timesheet } from '@flexshift/contract/timesheets';
import {
  formatDay,
  formatDayTime,
  formatDuration,
  formatHours,
  formatPence,
  formatTimes,
} from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { CaseNotes } from '@/components/attendance/CaseNotes';
import { ApproverButtons, DisputeButton } from '@/components/attendance/TimesheetActions';
import { queryOn, timesheetStatus } from '@/components/attendance/wording';
import {
  Badge,
  Button,
  Callout,
  Card,
  IconLine,
  KeyValue,
  QueryView,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

export default function TimesheetScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const query = useApiQuery(timesheetRoutes.get, { id });
  return (
    <Screen title="Timesheet">
      <QueryView query={query} loading="Loading the timesheet…">
        {(timesheet) => {
          const { pay, charge, changeReason, openCase } = timesheet;
          const status = timesheetStatus(timesheet);
          const doubt = timesheet.state === 'pending' && queryOn(timesheet);
          const isManager = !!pay && !!charge;
          return (
            <>
              <Card stripe={status.tone} gap="sm">
                <Row spread wrap>
                  <Text weight="semibold" tone="primary">
                    {formatDay(timesheet.workDate)}
                  </Text>
                  <Badge {...status} />
                </Row>
                <Text variant="section">{timesheet.workerName}</Text>
                <IconLine icon="map-pin">
                  {timesheet.roleName} · {timesheet.siteName}
                </IconLine>
              </Card>
              {doubt && <Callout tone="warning">{doubt}</Callout>}
              {!!changeReason && <Callout title="These hours were changed">{changeReason}</Callout>}
              <CaseNotes cases={timesheet.cases} />
              <Hours timesheet={timesheet} />
              <Money timesheet={timesheet} />
              {!openCase &&
                (charge ? (
                  <ApproverButtons timesheet={timesheet} />
                ) : (
                  <DisputeButton timesheet={timesheet} />
                ))}
              {isManager && openCase && (
                <Button label="Decide in Exceptions" onPress={() => nav.go('Exceptions')} />
              )}
              {isManager && (
                <Button
                  label="See who changed it"
                  variant="link"
                  small
                  onPress={() => nav.go('Audit', { subjectId: id })}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}

function Hours({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { checkInAt, checkOutAt, breakMinutes, realMinutes, paidMinutes } = timesheet;
  return (
    <Section title="Hours">
      <Card>
        <KeyValue label="Scheduled" value={formatTimes(timesheet.startsAt, timesheet.endsAt)} />
        <KeyValue label="Checked in" value={checkInAt ? formatDayTime(checkInAt) : 'No check-in'} />
        <KeyValue
          label="Checked out"
          value={checkOutAt ? formatDayTime(checkOutAt) : 'No check-out'}
        />
        <KeyValue label="Counted" value={formatTimes(timesheet.countedFrom, timesheet.countedTo)} />
        {breakMinutes > 0 && (
          <KeyValue label="Unpaid break" value={formatDuration(-breakMinutes)} />
        )}
        {realMinutes !== paidMinutes && (
          <KeyValue label="Time worked" value={formatDuration(realMinutes)} />
        )}
        <KeyValue
          total
          label="Paid hours"
          hint="To the nearest quarter"
          value={formatHours(paidMinutes)}
        />
      </Card>
    </Section>
  );
}

function Money({ timesheet: { pay, charge, paidMinutes } }: { timesheet: Timesheet }): ReactNode {
  const at = (pence: number): string => `${formatHours(paidMinutes)} at ${formatPence(pence)}`;
  return (
    <Section title="Money">
      <Card>
        {pay && (
          <>
            <KeyValue
              label="Gross pay"
              hint={at(pay.hourlyPence)}
              value={formatPence(pay.grossPence)}
            />
            <KeyValue
              label="Holiday accrued"
              hint="12.07% on top"
              value={formatPence(pay.holidayPence)}
              tone="success"
            />
          </>
        )}
        {charge && (
          <KeyValue
            label="Charge"
            hint={`${at(charge.hourlyPence)}, before VAT`}
            value={formatPence(charge.totalPence)}
          />
        )}
      </Card>
    </Section>
  );
}
