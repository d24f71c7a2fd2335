import type { ReplyOf } from '@flexshift/contract/core/route';
import { employeeRoutes } from '@flexshift/contract/staff';
import { formatDate, formatHours, formatPence } from '@flexshift/rules/format';
import { FORMER_USER } from '@flexshift/rules/vocabulary';
import type { ReactNode } from 'react';
import { InviteButton } from '@/components/accounts/InviteButton';
import { ResetLinkButton } from '@/components/accounts/ResetLinkButton';
import { FormButton } from '@/components/form';
import { QualificationsPanel } from '@/components/qualifications/QualificationsPanel';
import { RecordsMenu } from '@/components/seekers/RecordsMenu';
import {
  ActionButton,
  Badge,
  Callout,
  Card,
  IconLine,
  QueryView,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { ContactLines } from '@/components/workspace/ContactLines';
import { Notes } from '@/components/workspace/Notes';
import { Onboarding } from '@/components/workspace/Onboarding';
import { EmployeeFields } from '@/components/workspace/StaffFields';
import { useApiQuery } from '@/hooks/useApiQuery';

interface Props {
  employee: ReplyOf<typeof employeeRoutes.get>;
}

function Details({ employee }: Props): ReactNode {
  const { id, name, dob, role, payPence, payTodayPence, leftOn } = employee;
  const { email, phone, postcode, rtwExpiresOn, weeklyCapMinutes } = employee;
  const optional = Object.entries({ email, phone, postcode, rtwExpiresOn, weeklyCapMinutes });
  const given = Object.fromEntries(optional.filter(([, value]) => value !== null));
  return (
    <Card gap="sm">
      <Text variant="title">
        {employee.roleName} · {formatPence(payPence)} an hour
      </Text>
      {!!leftOn && <Badge label={`Left ${formatDate(leftOn)}`} />}
      {!leftOn && payTodayPence > payPence && (
        <Callout tone="warning">
          The minimum wage for their age has overtaken this rate, so they are paid{' '}
          {formatPence(payTodayPence)} an hour.
        </Callout>
      )}
      <ContactLines person={employee} />
      {!!postcode && <IconLine icon="home">{postcode}</IconLine>}
      {!!rtwExpiresOn && (
        <IconLine icon="shield">Right to work ends {formatDate(rtwExpiresOn)}</IconLine>
      )}
      {!!weeklyCapMinutes && (
        <IconLine icon="clock">Visa allows {formatHours(weeklyCapMinutes)} a week</IconLine>
      )}
      {!leftOn && (
        <FormButton
          button={{ label: 'Edit details and rate', variant: 'tinted', small: true }}
          route={employeeRoutes.update}
          defaults={{ id, name, dob, role, payPence, ...given }}
          title="Edit employee"
          submitLabel="Save"
          success="Saved"
        >
          {(form) => <EmployeeFields form={form} />}
        </FormButton>
      )}
    </Card>
  );
}

function Access({ employee: { id, name, email, signInEmail, leftOn } }: Props): ReactNode {
  return (
    <Section
      title={leftOn ? 'Access' : 'Access and leaving'}
      hint={
        leftOn ? 'A leaver who can sign in sees only their own pay and past shifts.' : undefined
      }
    >
      {!!signInEmail && <ResetLinkButton email={signInEmail} />}
      {!!signInEmail && (
        <ActionButton
          route={employeeRoutes.removeAccess}
          input={{ id }}
          label="Remove access"
          variant="dangerTinted"
          confirm={{
            title: `Remove ${name}'s access?`,
            message:
              'They are signed out at once. Their shifts and pay carry on, and you can invite them again.',
          }}
          success="Access removed"
        />
      )}
      {!!leftOn && !signInEmail && (
        <InviteButton workerId={id} name={name} email={email ?? undefined} />
      )}
      {!leftOn && (
        <ActionButton
          route={employeeRoutes.leave}
          input={{ id }}
          label="Record leaving"
          variant="dangerTinted"
          confirm={{
            title: `Has ${name} left?`,
            message:
              'Today becomes their last day. They are taken off future shifts and out of Messages. The next pay run pays what they are owed, holiday included, and they can still sign in to read that payslip. This cannot be undone.',
          }}
          success="Recorded as a leaver"
        />
      )}
    </Section>
  );
}

export default function EmployeeScreen({ id }: { id: string }): ReactNode {
  const query = useApiQuery(employeeRoutes.get, { id }, { isPrivate: true });
  return (
    <Screen title={query.data?.name ?? 'Employee'}>
      <QueryView query={query} loading="Loading this employee…">
        {(employee) => (
          <>
            <Details employee={employee} />
            <RecordsMenu workerId={id} />
            {!employee.leftOn && <Onboarding employee={employee} />}
            {!employee.leftOn && <QualificationsPanel workerId={id} />}
            <Notes personId={id} notes={employee.notes} />
            {employee.name !== FORMER_USER && <Access employee={employee} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
