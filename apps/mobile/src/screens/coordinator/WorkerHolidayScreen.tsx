import { holidayRoutes } from '@flexshift/contract/holiday';
import { absenceRoutes, holidayAdminRoutes } from '@flexshift/contract/holiday-admin';
import { absenceNames } from '@flexshift/rules/holiday/absence';
import type { ReactNode } from 'react';
import {
  ChoiceField,
  DateField,
  FormButton,
  HoursField,
  MoneyField,
  TextField,
} from '@/components/form';
import { Absences } from '@/components/holiday/Absences';
import { Balances } from '@/components/holiday/Balances';
import { HolidayMenu } from '@/components/holiday/HolidayMenu';
import { LeaveRequests } from '@/components/holiday/LeaveRequests';
import { YearSummary } from '@/components/holiday/YearSummary';
import { ActionButton, Button, optionsOf, QueryView, Row, Screen, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';

function CorrectButton({ workerId }: { workerId: string }): ReactNode {
  return (
    <FormButton
      button={{ label: 'Correct balance', variant: 'tinted', small: true }}
      route={holidayAdminRoutes.correct}
      defaults={{ workerId }}
      title="Correct the balance"
      submitLabel="Post correction"
      success={({ wroteOff }) =>
        wroteOff ? 'Corrected. What had been paid or booked was written off' : 'Correction posted'
      }
    >
      {(form) => (
        <>
          <Text>
            Enter the change, with a minus sign to take away. Money left with no leave time is paid
            in the next run.
          </Text>
          <MoneyField form={form} name="pence" label="Money" signed />
          <HoursField form={form} name="minutes" label="Leave time" signed />
          <TextField
            form={form}
            name="reason"
            label="Reason"
            hint="They will see this. It stays in the ledger for good, so leave names out."
            multiline
          />
        </>
      )}
    </FormButton>
  );
}

function RecordAbsenceButton({ workerId }: { workerId: string }): ReactNode {
  const today = useToday();
  return (
    <FormButton
      button={{ label: 'Record absence', variant: 'tinted', small: true }}
      route={absenceRoutes.record}
      defaults={{ workerId, kind: 'sick', startsOn: today }}
      title="Record an absence"
      submitLabel="Record"
      success="Absence recorded"
    >
      {(form) => (
        <>
          <ChoiceField form={form} name="kind" label="Kind" options={optionsOf(absenceNames)} />
          <DateField form={form} name="startsOn" label="First day" />
          <DateField
            form={form}
            name="endsOn"
            label="Last day"
            hint="Leave it empty if it is not known yet. Include weekends."
          />
          <Text variant="caption">
            Each pay run adds holiday for these days. Sick pay is entered in Payroll, as an
            adjustment.
          </Text>
        </>
      )}
    </FormButton>
  );
}

export default function WorkerHolidayScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const { role } = useMe();
  const query = useApiQuery(holidayRoutes.summary, { workerId: id });
  return (
    <Screen title="Holiday" subtitle={query.data?.name}>
      <QueryView query={query} loading="Loading their holiday…">
        {(summary) => (
          <>
            <Balances summary={summary} />
            <Row wrap>
              {summary.isActive && <RecordAbsenceButton workerId={id} />}
              <CorrectButton workerId={id} />
              {summary.isActive && (
                <Button
                  label="Book leave"
                  variant="tinted"
                  small
                  onPress={() => nav.go('RequestLeave', { workerId: id })}
                />
              )}
            </Row>
            <Absences absences={summary.absences} canEdit />
            <HolidayMenu summary={summary} workerId={id} />
            <LeaveRequests workerId={id} />
            <YearSummary workerId={id} />
            {summary.isActive && role === 'coordinator' && (
              <ActionButton
                route={holidayAdminRoutes.recordLeaver}
                input={{ workerId: id }}
                label="Mark as left"
                variant="dangerTinted"
                success="Marked as left"
                confirm={{
                  title: `Mark ${summary.name} as left?`,
                  message:
                    'Their future shifts are released, and their last pay run pays out all their holiday.',
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
