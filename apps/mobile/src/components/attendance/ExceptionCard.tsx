import { exceptionRoutes, type Exception } from '@flexshift/contract/exceptions';
import { formatDay, formatTimes } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { useNav } from '@/navigation/useNav';
import { FormButton, TextField } from '../form';
import { Badge, Card, IconLine, KeyValue, Row, Stack, Text } from '../ui';
import { TimeFields, timesOf } from './TimeFields';
import { caseNames, caseStatuses, describeTime, type Status } from './wording';

type Shift = Pick<Exception, 'workerName' | 'roleName' | 'siteName' | 'startsAt' | 'endsAt'>;

export function WhoAndWhen({ shift, status }: { shift: Shift; status: Status }): ReactNode {
  return (
    <Stack gap="xs">
      <Row spread wrap>
        <Text variant="title">{shift.workerName}</Text>
        <Badge {...status} />
      </Row>
      <IconLine icon="calendar">
        {formatDay(shift.startsAt)}, {formatTimes(shift.startsAt, shift.endsAt)}
      </IconLine>
      <IconLine icon="map-pin">
        {shift.roleName} · {shift.siteName}
      </IconLine>
    </Stack>
  );
}

export function ExceptionCard({ exception }: { exception: Exception }): ReactNode {
  const nav = useNav();
  const { kind, state, note, claimed, standing, changeReason, decisionNote, timesheetId } =
    exception;
  const { tone, label } = caseStatuses[state];
  const isOpen = state === 'open';
  return (
    <Card
      testID="exception"
      stripe={tone}
      onPress={timesheetId ? () => nav.go('Timesheet', { id: timesheetId }) : undefined}
      footer={isOpen && <Decision exception={exception} />}
    >
      <WhoAndWhen
        shift={exception}
        status={{
          tone,
          label: isOpen ? caseNames[kind] : `${caseNames[kind]}: ${label.toLowerCase()}`,
        }}
      />
      {!!note && <Text tone="heading">“{note}”</Text>}
      {claimed && (
        <KeyValue
          label={kind === 'extraTime' ? 'Clocked' : 'Asked for'}
          value={describeTime(claimed)}
        />
      )}
      {isOpen && standing && (
        <KeyValue
          label="If declined"
          hint={changeReason ?? undefined}
          value={describeTime(standing)}
        />
      )}
      {!!decisionNote && <Text>Reply: {decisionNote}</Text>}
    </Card>
  );
}

function Decision({
  exception: { id, claimed, workerName, tripDays },
}: {
  exception: Exception;
}): ReactNode {
  const agree = claimed ? 'Approve hours' : 'Release';
  return (
    <Row equal>
      <FormButton
        button={{ label: 'Decline', variant: 'secondary', small: true }}
        route={exceptionRoutes.decide}
        defaults={{ id, upheld: false }}
        title={`Decline for ${workerName}`}
        submitLabel="Decline"
        success="Declined"
        destructive
      >
        {(form) => (
          <TextField form={form} name="note" label="Reason" hint="They see this." multiline />
        )}
      </FormButton>
      <FormButton
        button={{ label: agree, small: true }}
        route={exceptionRoutes.decide}
        defaults={{ id, upheld: true, ...(claimed && timesOf(claimed)) }}
        title={claimed ? `Hours for ${workerName}` : `Release ${workerName}`}
        submitLabel={agree}
        success={claimed ? 'Hours approved' : 'Released'}
      >
        {(form) => (
          <>
            {claimed ? (
              <TimeFields form={form} />
            ) : (
              <Text>
                {tripDays ? 'Every remaining day of the trip is' : 'The place is'} freed, with no
                no-show.
              </Text>
            )}
            <TextField form={form} name="note" label="Note (optional)" />
          </>
        )}
      </FormButton>
    </Row>
  );
}
