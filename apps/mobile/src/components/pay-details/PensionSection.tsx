import { payDetailRoutes, type PayDetails } from '@flexshift/contract/pay-details';
import { formatDate } from '@flexshift/rules/format';
import { EMPLOYER_PENSION_PERCENT } from '@flexshift/rules/payroll/pension';
import type { ReactNode } from 'react';
import { useToday } from '@/hooks/useNow';
import { ActionButton, Card, Section, Text } from '../ui';

function standingOf({ status, date, pending }: PayDetails['pension']): string {
  if (pending)
    return pending === 'in' ? 'Joining with the next payslip' : 'Leaving with the next payslip';
  const day = date ? formatDate(date) : '';
  return {
    none: 'Not enrolled',
    postponed: `Enrolment starts from ${day}`,
    member: `Enrolled since ${day}`,
    optedOut: `Opted out on ${day}`,
  }[status];
}

export function PensionSection({
  details: { workerId, pension },
}: {
  details: PayDetails;
}): ReactNode {
  const today = useToday();
  const { status, pending, refundUntil } = pension;
  const isIn = pending ? pending === 'in' : status === 'member';
  const onLeaving =
    refundUntil && today <= refundUntil
      ? 'What has been paid in from wages comes back on the next payslip.'
      : 'Payments stop, and anything already paid in stays in the pension.';
  return (
    <Section title="Workplace pension">
      <Card stripe={isIn ? 'success' : 'neutral'}>
        <Text variant="title">{standingOf(pension)}</Text>
        <Text>
          Members pay {pension.workerPercent}% of their qualifying earnings, and the employer adds{' '}
          {EMPLOYER_PENSION_PERCENT}%. Enrolment is automatic from 22 to State Pension age, once pay
          is high enough.
        </Text>
        <ActionButton
          small
          variant="secondary"
          route={payDetailRoutes.choosePension}
          input={{ workerId, choice: isIn ? 'out' : 'in' }}
          label={isIn ? 'Opt out' : 'Join the pension'}
          success="Pension choice saved"
          confirm={
            isIn
              ? {
                  title: 'Opt out of the pension?',
                  message: `${onLeaving} The employer's payments stop too.`,
                }
              : {
                  title: 'Join the pension?',
                  message: 'Payments start with the next payslip.',
                  label: 'Join',
                }
          }
        />
      </Card>
    </Section>
  );
}
