import { timesheetRoutes, type Timesheet } from '@flexshift/contract/timesheets';
import { timeWithinSchedule, type CountedTime } from '@flexshift/rules/attendance';
import type { ReactNode } from 'react';
import { FormButton, TextField } from '../form';
import { ActionButton, Row, Text } from '../ui';
import { TimeFields, timesOf } from './TimeFields';

export function ApproverButtons({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { id, workerName, state } = timesheet;
  return (
    <Row equal>
      <FormButton
        button={{ label: 'Change hours', variant: 'secondary', small: true }}
        route={timesheetRoutes.changeHours}
        defaults={{ id, ...timesOf(timesheet) }}
        title={`Change ${workerName}'s hours`}
        submitLabel="Approve these hours"
        success="Hours changed"
      >
        {(form) => (
          <>
            <TimeFields form={form} />
            <TextField
              form={form}
              name="reason"
              label="Reason"
              hint="They see this, and can dispute it."
            />
          </>
        )}
      </FormButton>
      {state === 'pending' && (
        <ActionButton
          route={timesheetRoutes.approve}
          input={{ ids: [id] }}
          label="Approve"
          small
          success="Timesheet approved"
        />
      )}
    </Row>
  );
}

/** Somebody whose hours were changed most often wants back those that they clocked. */
function timeToAskFor(timesheet: Timesheet): CountedTime {
  const { changeReason, checkInAt, checkOutAt } = timesheet;
  if (!changeReason || !checkInAt || !checkOutAt) return timesheet;
  return timeWithinSchedule(timesheet, {
    checkInAt,
    checkOutAt,
    startedEarly: false,
    finishedAt: null,
  });
}

export function DisputeButton({ timesheet }: { timesheet: Timesheet }): ReactNode {
  return (
    <FormButton
      button={{ label: 'Dispute these hours', variant: 'secondary' }}
      route={timesheetRoutes.dispute}
      defaults={{ id: timesheet.id, ...timesOf(timeToAskFor(timesheet)) }}
      title="When did you work?"
      submitLabel="Send dispute"
      success="Dispute sent"
    >
      {(form) => (
        <>
          <Text>Your clocked time within the shift is paid as usual while this is decided.</Text>
          <TimeFields form={form} />
          <TextField form={form} name="note" label="What is wrong" multiline />
        </>
      )}
    </FormButton>
  );
}
