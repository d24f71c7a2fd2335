import { appointmentRoutes } from '@flexshift/contract/appointments';
import { seekerRoutes, type Seeker } from '@flexshift/contract/workers';
import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { FormButton, TextField } from '@/components/form';
import { ActionButton, Card, KeyValue, Row, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { RightToWorkButton } from './RightToWork';
import { isApplicant } from './Steps';

/** What is done and what is left before an applicant can work, with the next step's button. */
export function Checklist({ seeker }: { seeker: Seeker }): ReactNode {
  const { id, status, idVerifiedAt, trainedAt, vettedAt, termsAcceptedAt, hasPayDetails } = seeker;
  const checks = {
    ID: idVerifiedAt,
    Training: trainedAt,
    Vetting: vettedAt,
    'Terms accepted': termsAcceptedAt,
  };
  const toMark = (
    [
      ['training', trainedAt],
      ['vetting', vettedAt],
    ] as const
  ).filter(([, doneAt]) => !doneAt);
  return (
    <Card>
      {Object.entries(checks).map(([label, doneAt]) => (
        <KeyValue
          key={label}
          label={label}
          value={doneAt ? formatDate(doneAt) : 'Not yet'}
          tone={doneAt ? 'success' : 'warning'}
        />
      ))}
      <KeyValue
        label="Pay details"
        value={hasPayDetails ? 'Given' : 'Not yet'}
        tone={hasPayDetails ? 'success' : 'warning'}
      />
      {(status === 'submitted' || status === 'interview') && <IdCheck seeker={seeker} />}
      {status === 'idVerified' && (
        <Row equal>
          {toMark.map(([check]) => (
            <ActionButton
              key={check}
              route={seekerRoutes.markCheck}
              input={{ id, check }}
              label={`Mark ${check} done`}
              small
              confirm={{
                title: `Is their ${check} done?`,
                message: 'This goes in the audit trail under your name.',
                label: 'Mark done',
              }}
            />
          ))}
        </Row>
      )}
      {status === 'trained' && (
        <>
          {!termsAcceptedAt && (
            <Text>They must accept the terms in the app before you can activate them.</Text>
          )}
          <ActionButton
            route={seekerRoutes.activate}
            input={{ id }}
            label="Activate"
            variant="success"
            disabled={!termsAcceptedAt}
            success="They can claim shifts now"
          />
        </>
      )}
    </Card>
  );
}

function IdCheck({ seeker }: { seeker: Seeker }): ReactNode {
  const meetings = useApiQuery(appointmentRoutes.list, { workerId: seeker.id }).data?.items;
  if (meetings?.some(({ kind, state }) => kind === 'idCheck' && state === 'attended'))
    return <RightToWorkButton seeker={seeker} purpose="verify" />;
  return (
    <Text tone="secondary">You can verify their ID once they have attended an ID meeting.</Text>
  );
}

const stops = {
  reject: {
    route: seekerRoutes.reject,
    label: 'Reject',
    effect: 'Their meetings are cancelled.',
    success: 'Application rejected',
  },
  suspend: {
    route: seekerRoutes.suspend,
    label: 'Suspend',
    effect:
      'Their future shifts are released at once. They are still paid all that they have earned.',
    success: 'Suspended',
  },
};

/** Rejects an applicant, suspends an Active seeker, or brings back anybody else. */
export function StandingButton({ seeker }: { seeker: Seeker }): ReactNode {
  const { id, name, status } = seeker;
  if (status !== 'active' && !isApplicant(seeker)) {
    const message =
      status === 'rejected'
        ? 'Their application carries on from the last check that they passed.'
        : status === 'left'
          ? 'If a payslip has carried their leaving date, they start a new job and are asked for their tax details again.'
          : 'Their count of no-shows starts again from zero.';
    return (
      <ActionButton
        route={seekerRoutes.reinstate}
        input={{ id }}
        label="Reinstate"
        small
        confirm={{ title: `Reinstate ${name}?`, message }}
        success="Reinstated"
      />
    );
  }
  const { label, effect, ...sheet } = status === 'active' ? stops.suspend : stops.reject;
  return (
    <FormButton<typeof sheet.route>
      {...sheet}
      button={{ label, variant: 'dangerTinted', small: true }}
      defaults={{ id }}
      title={`${label} ${name}?`}
      submitLabel={label}
      destructive
    >
      {(form) => (
        <>
          <Text>{effect}</Text>
          <TextField
            form={form}
            name="reason"
            label="Reason"
            hint="They will see this."
            multiline
          />
        </>
      )}
    </FormButton>
  );
}
