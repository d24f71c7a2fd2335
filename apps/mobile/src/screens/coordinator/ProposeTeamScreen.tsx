import { staffingRoutes, type TeamPlan } from '@flexshift/contract/staffing';
import { countOf, formatDay, formatHours } from '@flexshift/rules/format';
import { REACH_MILES, WIDER_MILES } from '@flexshift/rules/ladder';
import { sumOf } from '@flexshift/rules/money';
import { useState, type ReactNode } from 'react';
import { Labelled, Toggle } from '@/components/form';
import {
  ActionButton,
  Button,
  Callout,
  Card,
  Chips,
  EmptyState,
  Figures,
  Loading,
  Screen,
  Text,
  toggled,
} from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useNav } from '@/navigation/useNav';

type Member = TeamPlan['members'][number];

const DATES_AT_FIRST = 5;

const distances = [
  { value: 0, label: 'Their own limit' },
  { value: REACH_MILES, label: `${REACH_MILES} miles` },
  { value: WIDER_MILES, label: `${WIDER_MILES} miles` },
];

function MemberCard({
  member,
  isIn,
  onToggle,
}: {
  member: Member;
  isIn: boolean;
  onToggle: () => void;
}): ReactNode {
  const [isWhole, setWhole] = useState(false);
  const { name, shifts, minutes, miles } = member;
  const shown = isWhole ? shifts : shifts.slice(0, DATES_AT_FIRST);
  return (
    <Card gap="sm">
      <Toggle
        label={name}
        hint={`${countOf(shifts.length, 'shift')} · ${formatHours(minutes)} · ${countOf(Math.round(miles), 'mile')} away`}
        value={isIn}
        onChange={onToggle}
      />
      <Text>{shown.map((shift) => formatDay(shift.startsAt)).join(', ')}</Text>
      {shown.length < shifts.length && (
        <Button
          label={`Show ${shifts.length - shown.length} more`}
          accessibilityLabel={`Show every date for ${name}`}
          variant="link"
          small
          onPress={() => setWhole(true)}
        />
      )}
    </Card>
  );
}

function Cover({ plan, team }: { plan: TeamPlan; team: Member[] }): ReactNode {
  const covered = sumOf(team, (member) => member.shifts.length);
  return (
    <>
      <Figures
        items={[
          {
            label: 'places covered',
            value: `${covered} of ${plan.places}`,
            tone: covered === plan.places ? 'success' : 'warning',
          },
          {
            label: `chosen from ${plan.seekerCount}`,
            value: countOf(team.length, 'person', 'people'),
          },
        ]}
      />
      {plan.upperBound < plan.places && (
        <Callout tone="warning">
          These seekers can cover {countOf(plan.upperBound, 'place')} at most. Try a longer
          distance, or turn the other gaps into Hub trips.
        </Callout>
      )}
      {plan.laterShifts > 0 && (
        <Callout>
          {countOf(plan.laterShifts, 'later shift')} can be planned once these are filled.
        </Callout>
      )}
    </>
  );
}

export default function ProposeTeamScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const [miles, setMiles] = useState(0);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const propose = useApiMutation(staffingRoutes.proposeTeam, { onSuccess: () => setLeftOut([]) });
  const plan = propose.data;
  const team = plan?.members.filter((member) => !leftOut.includes(member.workerId)) ?? [];
  const footer = plan?.members.length ? (
    <ActionButton
      route={staffingRoutes.invite}
      input={{
        id,
        members: team.map(({ workerId, shifts }) => ({
          workerId,
          shiftIds: shifts.map((shift) => shift.id),
        })),
      }}
      label={`Send ${countOf(team.length, 'invitation')}`}
      busyLabel="Sending…"
      disabled={team.length === 0}
      success={({ invited }) =>
        invited === team.length
          ? `${countOf(invited, 'invitation')} sent`
          : `${invited} sent. The others are invited already, or no longer free`
      }
      onSuccess={nav.back}
    />
  ) : (
    <Button
      label="Find a team"
      busyLabel="Planning…"
      needsNetwork
      busy={propose.isPending}
      onPress={() => propose.mutate({ id, miles: miles || undefined })}
    />
  );
  return (
    <Screen title="Propose a team" footer={footer}>
      <Labelled label="How far may people travel?">
        <Chips
          label="Distance"
          options={distances}
          value={miles}
          onChange={(next) => {
            setMiles(next);
            propose.reset();
          }}
        />
      </Labelled>
      {propose.isPending && <Loading caption="Planning the rota…" />}
      {!plan && !propose.isPending && (
        <EmptyState
          icon="users"
          title="A small, steady team"
          hint="The plan covers as many gaps as it can, with the fewest people and the least travel. You see it before anybody is invited."
        />
      )}
      {plan?.members.length === 0 && (
        <EmptyState
          icon="user-x"
          title="Nobody is free for these gaps"
          hint="Try a longer distance, or turn the gaps into Hub trips."
        />
      )}
      {!!plan?.members.length && <Cover plan={plan} team={team} />}
      {plan?.members.map((member) => (
        <MemberCard
          key={member.workerId}
          member={member}
          isIn={team.includes(member)}
          onToggle={() => setLeftOut(toggled(leftOut, member.workerId))}
        />
      ))}
    </Screen>
  );
}
