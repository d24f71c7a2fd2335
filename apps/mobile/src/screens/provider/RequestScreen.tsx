import { requestRoutes, type RequestDetail } from '@flexshift/contract/requests';
import {
  countOf,
  formatCount,
  formatDay,
  formatDayTime,
  formatPence,
  formatTimes,
} from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { WorkNotes } from '@/components/placements/WorkNotes';
import { Applicants } from '@/components/requests/Applicants';
import { ChangeMenu } from '@/components/requests/ChangeMenu';
import { CoverGrid } from '@/components/requests/CoverGrid';
import { InviteSheet } from '@/components/requests/InviteSheet';
import { RequestFacts } from '@/components/requests/RequestCard';
import { ShiftSheet } from '@/components/requests/ShiftSheet';
import { coverTone, stateBadges } from '@/components/requests/wording';
import { StaffingPanel } from '@/components/staffing/StaffingPanel';
import {
  Avatar,
  Badge,
  Button,
  Callout,
  Card,
  Divider,
  Figures,
  IconLine,
  Menu,
  MenuRow,
  QueryView,
  Screen,
  Section,
  Stack,
} from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';

export default function RequestScreen({ id }: { id: string }): ReactNode {
  const query = useApiQuery(requestRoutes.get, { id });
  const { data } = query;
  // Long-term work with no shifts left can still be resumed or extended.
  const canChange = data && (!!data.schedule || !['completed', 'cancelled'].includes(data.state));
  return (
    <Screen title="Request" action={canChange && <ChangeMenu request={data} />}>
      <QueryView query={query} loading="Loading the request…">
        {(request) => <Request request={request} />}
      </QueryView>
    </Screen>
  );
}

function Request({ request }: { request: RequestDetail }): ReactNode {
  const { id, kind, state, shifts, team, teamSize, continuityPercent, favouritesUntil } = request;
  const now = useNow();
  const isProvider = useMe().role === 'provider';
  const [openShiftId, setOpenShiftId] = useState<string | null>(null);
  const [isInviting, setInviting] = useState(false);
  const openShift = shifts.find((shift) => shift.id === openShiftId);
  const toCome = shifts.filter((shift) => !shift.cancelled && shift.startsAt > now);
  const gaps = toCome.filter((shift) => shift.filled < shift.headcount);
  const isLongTerm = kind === 'longTerm';
  return (
    <>
      <Card stripe={stateBadges[state].tone}>
        <RequestFacts request={request} />
        <Divider />
        <Stack gap="xs">
          <IconLine icon="tag">{`${formatPence(request.chargePence)} an hour, all inclusive`}</IconLine>
          <WorkNotes {...request} />
        </Stack>
      </Card>
      {!!favouritesUntil && favouritesUntil > now && (
        <Callout icon="star">{`Favourites have first refusal until ${formatDayTime(favouritesUntil)}.`}</Callout>
      )}
      {request.byApplication && toCome.length > 0 && <Applicants requestId={id} />}
      {isLongTerm && (
        <Figures
          items={[
            {
              label: 'Shifts with a gap',
              value: formatCount(gaps.length),
              tone: gaps.length > 0 ? 'warning' : 'success',
            },
            { label: 'In the team', value: formatCount(teamSize) },
            {
              label: 'Continuity',
              value: continuityPercent === null ? '–' : `${continuityPercent}%`,
            },
          ]}
        />
      )}
      <Section
        title="Cover"
        hint={
          isLongTerm && gaps[0] ? `The next gap is on ${formatDay(gaps[0].startsAt)}.` : undefined
        }
        action={
          isProvider &&
          gaps.length > 0 && (
            <Button
              label="Invite"
              icon="user-plus"
              variant="tinted"
              small
              onPress={() => setInviting(true)}
            />
          )
        }
      >
        {isLongTerm ? (
          <CoverGrid shifts={shifts} onPress={(shift) => setOpenShiftId(shift.id)} />
        ) : (
          <Menu>
            {shifts.map(({ id, startsAt, endsAt, filled, headcount, cancelled, names }) => (
              <MenuRow
                key={id}
                title={formatDay(startsAt)}
                description={
                  [formatTimes(startsAt, endsAt), ...names].join(' · ') +
                  (filled > names.length ? ` and ${filled - names.length} more` : '')
                }
                end={
                  cancelled ? (
                    <Badge label="Cancelled" />
                  ) : (
                    <Badge
                      label={`${filled} of ${headcount}`}
                      tone={coverTone(filled, headcount)}
                    />
                  )
                }
                onPress={() => setOpenShiftId(id)}
              />
            ))}
          </Menu>
        )}
      </Section>
      {isLongTerm && team.length > 0 && (
        <Section
          title="Team"
          hint="Continuity is the share of booked places held by people with four or more shifts here."
        >
          <Menu>
            {team.map((person) => (
              <MenuRow
                key={person.id}
                start={<Avatar name={person.name} />}
                title={person.name}
                description={countOf(person.shiftCount, 'shift')}
              />
            ))}
          </Menu>
        </Section>
      )}
      <StaffingPanel requestId={id} />
      {openShift && (
        <ShiftSheet shift={openShift} kind={kind} onClose={() => setOpenShiftId(null)} />
      )}
      {isInviting && <InviteSheet requestId={id} onClose={() => setInviting(false)} />}
    </>
  );
}
