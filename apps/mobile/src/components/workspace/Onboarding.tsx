import type { ReplyOf } from '@flexshift/contract/core/route';
import { employeeRoutes, tickedSteps, type TickedStep } from '@flexshift/contract/staff';
import type { ReactNode } from 'react';
import { InviteButton } from '@/components/accounts/InviteButton';
import { CheckRow } from '@/components/form';
import { Card, Divider, IconLine, Section, Stack } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';

const wording: Record<TickedStep, { label: string; hint: string }> = {
  rightToWork: { label: 'Right to work checked', hint: 'Before their first shift. Keep a copy.' },
  contract: { label: 'Written terms given', hint: 'On or before their first day.' },
  induction: { label: 'Induction done', hint: 'Safety briefing and training for the role.' },
};

function Automatic(props: { isDone: boolean; done: string; toDo: string }): ReactNode {
  return props.isDone ? (
    <IconLine icon="check-circle" tone="success">
      {props.done}
    </IconLine>
  ) : (
    <IconLine icon="alert-circle" tone="warning">
      {props.toDo}
    </IconLine>
  );
}

export function Onboarding({
  employee,
}: {
  employee: ReplyOf<typeof employeeRoutes.get>;
}): ReactNode {
  const { id, name, email, stepsDone, signInEmail } = employee;
  const tick = useApiMutation(employeeRoutes.tick);
  const total = tickedSteps.length + 2;
  return (
    <Section title="Onboarding" hint={`${stepsDone.length} of ${total} steps done`}>
      <Card>
        <Stack gap="none">
          {tickedSteps.map((step) => (
            <CheckRow
              key={step}
              {...wording[step]}
              value={stepsDone.includes(step)}
              onChange={(done) => tick.mutate({ id, step, done })}
            />
          ))}
        </Stack>
        <Divider />
        <Automatic
          isDone={stepsDone.includes('payDetails')}
          done="Bank and tax details are in"
          toDo="Bank and tax details are missing. They can add them in the app, or you can under Pay."
        />
        <Automatic
          isDone={!!signInEmail}
          done={`Signs in as ${signInEmail}`}
          toDo="Cannot sign in yet, so sees no rota, payslips or messages."
        />
        {!signInEmail && <InviteButton workerId={id} name={name} email={email ?? undefined} />}
      </Card>
    </Section>
  );
}
