import {
  candidateRoutes,
  stageNames,
  stages,
  type Candidate,
  type Stage,
} from '@flexshift/contract/staff';
import { formatDay } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { FormButton } from '@/components/form';
import { PersonLine } from '@/components/seekers/PersonLine';
import {
  Button,
  Card,
  Chips,
  ListScreen,
  QueryView,
  Row,
  Screen,
  Section,
  ShowMore,
  Text,
} from '@/components/ui';
import { ApplicationLink } from '@/components/workspace/ApplicationLink';
import { ApplicationFields } from '@/components/workspace/StaffFields';
import { useApiList } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';
import { useIsDesktop } from '@/theme';

const hints: Record<Stage, string> = {
  applied: 'Share your application link, or add somebody by hand.',
  interview: 'Booking an interview moves a candidate here.',
  offer: 'Move a candidate here once you have offered them the job.',
  rejected: 'Nobody has been turned down.',
};

function CandidateCard({ candidate }: { candidate: Candidate }): ReactNode {
  const nav = useNav();
  const { id, name, position, appliedAt } = candidate;
  return (
    <Card onPress={() => nav.go('Candidate', { id })}>
      <PersonLine name={name} detail={`${position}\nApplied ${formatDay(appliedAt)}`} />
    </Card>
  );
}

function Actions(): ReactNode {
  const nav = useNav();
  const [isSharing, setSharing] = useState(false);
  return (
    <Row equal>
      <Button label="Application link" variant="tinted" small onPress={() => setSharing(true)} />
      <>
        <FormButton
          button={{ label: 'Add candidate', icon: 'plus', small: true }}
          route={candidateRoutes.add}
          title="Add a candidate"
          submitLabel="Add candidate"
          onSuccess={({ id }) => nav.go('Candidate', { id })}
        >
          {(form) => <ApplicationFields form={form} />}
        </FormButton>
        {isSharing && <ApplicationLink onClose={() => setSharing(false)} />}
      </>
    </Row>
  );
}

function Column({ stage }: { stage: Stage }): ReactNode {
  const list = useApiList(candidateRoutes.list, { stage });
  return (
    <Section title={`${stageNames[stage]} (${list.data?.counts[stage] ?? 0})`}>
      <QueryView query={list}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="secondary">{hints[stage]}</Text>
          ) : (
            items.map((candidate) => <CandidateCard key={candidate.id} candidate={candidate} />)
          )
        }
      </QueryView>
      <ShowMore list={list} />
    </Section>
  );
}

/** A phone shows the board one column at a time. */
function OneColumn(): ReactNode {
  const [stage, setStage] = useState<Stage>('applied');
  const list = useApiList(candidateRoutes.list, { stage }, { keepPrevious: true });
  const options = stages.map((value) => ({
    value,
    label: `${stageNames[value]} ${list.data?.counts[value] ?? ''}`.trim(),
  }));
  return (
    <ListScreen
      title="Candidates"
      toolbar={<Chips scroll label="Stage" options={options} value={stage} onChange={setStage} />}
      footer={<Actions />}
      list={list}
      loading="Loading candidates…"
      empty={{ icon: 'user-plus', title: 'Nobody at this stage', hint: hints[stage] }}
      renderItem={(candidate) => <CandidateCard candidate={candidate} />}
    />
  );
}

export default function CandidatesScreen(): ReactNode {
  if (!useIsDesktop()) return <OneColumn />;
  return (
    <Screen title="Candidates" wide footer={<Actions />}>
      <Row equal gap="md">
        {stages.map((stage) => (
          <Column key={stage} stage={stage} />
        ))}
      </Row>
    </Screen>
  );
}
