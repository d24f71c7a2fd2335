import { candidateRoutes, stageNames, type Stage } from '@flexshift/contract/staff';
import { formatDate } from '@flexshift/rules/format';
import type { ReactNode } from 'react';
import { AppointmentsPanel } from '@/components/appointments/AppointmentsPanel';
import { FormButton } from '@/components/form';
import {
  ActionButton,
  Button,
  Card,
  Chips,
  IconLine,
  optionsOf,
  QueryView,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import { ContactLines } from '@/components/workspace/ContactLines';
import { Notes } from '@/components/workspace/Notes';
import { TermsFields } from '@/components/workspace/StaffFields';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

function NextStep({
  id,
  name,
  stage,
}: {
  id: string;
  name: string;
  stage: Stage | null;
}): ReactNode {
  const nav = useNav();
  const openEmployee = (): void => nav.replace('Employee', { id });
  if (!stage) return <Button label="Hired. Open their employee record" onPress={openEmployee} />;
  if (stage === 'rejected') {
    return (
      <ActionButton
        route={candidateRoutes.erase}
        input={{ id }}
        label="Erase their details"
        variant="dangerTinted"
        confirm={{ title: `Erase ${name}?`, message: 'Their details and notes go for good.' }}
        success="Candidate erased"
        onSuccess={nav.back}
      />
    );
  }
  return (
    <FormButton
      button={{ label: 'Hire', icon: 'user-check' }}
      route={candidateRoutes.hire}
      defaults={{ id }}
      title={`Hire ${name}`}
      submitLabel="Hire"
      success={`${name} is now an employee`}
      onSuccess={openEmployee}
    >
      {(form) => <TermsFields form={form} />}
    </FormButton>
  );
}

export default function CandidateScreen({ id }: { id: string }): ReactNode {
  const query = useApiQuery(candidateRoutes.get, { id }, { isPrivate: true });
  const move = useApiMutation(candidateRoutes.move);
  return (
    <Screen
      title={query.data?.name ?? 'Candidate'}
      footer={query.data && <NextStep {...query.data} />}
    >
      <QueryView query={query} loading="Loading this candidate…">
        {(candidate) => (
          <>
            <Card gap="sm">
              <Text variant="title">{candidate.position}</Text>
              <IconLine icon="calendar">Applied {formatDate(candidate.appliedAt)}</IconLine>
              <ContactLines person={candidate} />
            </Card>
            {candidate.stage && (
              <Section title="Stage" hint="Moving somebody sends them no message.">
                <Chips
                  label="Stage"
                  options={optionsOf(stageNames)}
                  value={candidate.stage}
                  onChange={(stage) => move.mutate({ id, stage })}
                />
              </Section>
            )}
            <AppointmentsPanel workerId={id} kinds={['interview']} />
            <Notes personId={id} notes={candidate.notes} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
