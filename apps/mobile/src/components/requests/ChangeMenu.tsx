import { requestRoutes, type RequestDetail } from '@flexshift/contract/requests';
import type { DailyTimes } from '@flexshift/rules/pattern';
import { ukDateOf, ukTimeOf } from '@flexshift/rules/time/instants';
import { useState, type ReactNode } from 'react';
import type { Path } from 'react-hook-form';
import { DateField, FormSheet, NumberField, SwitchField, TimeField } from '@/components/form';
import { ActionButton, Button, Menu, MenuRow, Row, Sheet, Text } from '@/components/ui';
import type { ApiForm } from '@/hooks/useApiForm';
import { useToday } from '@/hooks/useNow';
import { ChangeDaysSheet } from './ChangeDaysSheet';
import { describeEnd } from './wording';

type Times = Partial<DailyTimes> & { breakMinutes?: number };

export function TimesFields<Values extends Times>({ form }: { form: ApiForm<Values> }): ReactNode {
  return (
    <>
      <Row equal gap="md">
        <TimeField form={form} name={'startTime' as Path<Values>} label="Start" />
        <TimeField form={form} name={'endTime' as Path<Values>} label="End" />
      </Row>
      <NumberField
        form={form}
        name={'breakMinutes' as Path<Values>}
        label="Unpaid break"
        end="minutes"
      />
      <Text variant="caption">
        If the times change, those booked are told and can leave freely.
      </Text>
    </>
  );
}

type Change = 'menu' | 'times' | 'headcount' | 'days' | 'end' | 'pause';

/** A button that opens the ways to change a request. Each has its own sheet, so that it leaves everything else as it is. */
export function ChangeMenu({ request }: { request: RequestDetail }): ReactNode {
  const { id, kind, schedule, startsAt, endsAt, headcount, shifts, shiftCount } = request;
  const [change, setChange] = useState<Change | null>(null);
  const today = useToday();
  const from = ukDateOf(startsAt);
  const sheet = { onClose: () => setChange(null), submitLabel: 'Save', success: 'Request changed' };
  const hasDates = kind !== 'hub' && shiftCount > 1;
  const breakMinutes = shifts.find((shift) => shift.startsAt === startsAt)?.breakMinutes;
  const values = {
    times: { startTime: ukTimeOf(startsAt), endTime: ukTimeOf(endsAt), breakMinutes },
    headcount: { headcount },
  };
  return (
    <>
      <Button
        label="Change"
        icon="edit-2"
        variant="tinted"
        small
        onPress={() => setChange('menu')}
      />
      <Sheet open={change === 'menu'} title="Change this request" onClose={sheet.onClose}>
        <Menu>
          {kind !== 'hub' && (
            <MenuRow icon="clock" title="Times" onPress={() => setChange('times')} />
          )}
          <MenuRow icon="users" title="People needed" onPress={() => setChange('headcount')} />
          {schedule && (
            <MenuRow
              icon="calendar"
              title="Days"
              description={schedule.days}
              onPress={() => setChange('days')}
            />
          )}
          {schedule && (
            <MenuRow
              icon="flag"
              title="Extend or end"
              description={describeEnd(schedule)}
              onPress={() => setChange('end')}
            />
          )}
          {schedule && (
            <MenuRow icon="pause" title="Pause or resume" onPress={() => setChange('pause')} />
          )}
        </Menu>
        <ActionButton
          route={requestRoutes.cancel}
          input={{ id }}
          label="Cancel request"
          variant="dangerTinted"
          confirm={{
            title: 'Cancel this request?',
            message:
              'Every shift that has not started is cancelled, and those booked are told. Worked shifts stay as they are.',
            label: 'Yes, cancel it',
            cancelLabel: 'Keep it',
          }}
          success="Request cancelled"
          onSuccess={sheet.onClose}
        />
      </Sheet>

      {(change === 'times' || change === 'headcount') && (
        <FormSheet
          {...sheet}
          route={requestRoutes.change}
          title={change === 'times' ? 'Change times' : 'Change people needed'}
          defaults={{ id, from: hasDates ? from : undefined, ...values[change] }}
        >
          {(form) => (
            <>
              {hasDates && (
                <DateField
                  form={form}
                  name="from"
                  label="From"
                  min={today}
                  hint="Earlier shifts stay as they are."
                />
              )}
              {change === 'times' && <TimesFields form={form} />}
              {change === 'headcount' && (
                <NumberField form={form} name="headcount" label="People needed" />
              )}
            </>
          )}
        </FormSheet>
      )}
      {change === 'days' && <ChangeDaysSheet request={request} onClose={sheet.onClose} />}
      {change === 'end' && (
        <FormSheet
          {...sheet}
          route={requestRoutes.setEnd}
          title="Extend or end"
          defaults={{ id, until: schedule?.until }}
        >
          {(form) => (
            <>
              <DateField
                form={form}
                name="until"
                label="Last date"
                min={today}
                hint="Shifts after it are cancelled, and those booked are told."
              />
              {!!schedule?.until && (
                <ActionButton
                  route={requestRoutes.setEnd}
                  input={{ id, until: null }}
                  label="Make it ongoing"
                  variant="tinted"
                  success="Now ongoing"
                  onSuccess={sheet.onClose}
                />
              )}
            </>
          )}
        </FormSheet>
      )}
      {change === 'pause' && (
        <FormSheet {...sheet} route={requestRoutes.pause} title="Pause or resume" defaults={{ id }}>
          {(form) => (
            <>
              <Text>
                A pause cancels the shifts between these dates, and tells those who are booked.
              </Text>
              <DateField form={form} name="first" label="First date" min={today} />
              <DateField form={form} name="last" label="Last date" min={today} />
              <SwitchField
                form={form}
                name="resume"
                label="Resume instead"
                hint="Posts the shifts between these dates again."
              />
            </>
          )}
        </FormSheet>
      )}
    </>
  );
}
