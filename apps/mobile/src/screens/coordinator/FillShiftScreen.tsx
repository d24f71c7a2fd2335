import type { ReplyOf } from '@flexshift/contract/core/route';
import { staffingRoutes } from '@flexshift/contract/staffing';
import { countOf, formatDay, formatTimes } from '@flexshift/rules/format';
import { WIDER_MILES } from '@flexshift/rules/ladder';
import { useState, type ReactNode } from 'react';
import { SearchBox } from '@/components/form';
import { PersonLine } from '@/components/seekers/PersonLine';
import { standingBadges } from '@/components/seekers/wording';
import { ActionButton, Card, IconLine, ListScreen, Row, Text } from '@/components/ui';
import { useApiList } from '@/hooks/useApiQuery';
import { useDebounced } from '@/hooks/useDebounced';
import { useNow } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';

type Candidates = ReplyOf<typeof staffingRoutes.candidates>;

function Candidate({
  id,
  shift,
  seeker,
}: {
  id: string;
  shift: Candidates;
  seeker: Candidates['items'][number];
}): ReactNode {
  const { id: workerId, name, miles, phone, favourite, invited, reason } = seeker;
  const hasStarted = useNow() >= shift.startsAt;
  return (
    <Card>
      <PersonLine
        name={name}
        detail={[miles !== null && countOf(Math.round(miles), 'mile'), phone]
          .filter(Boolean)
          .join(' · ')}
        badge={favourite ? standingBadges.favourite : undefined}
      />
      {reason ? (
        <IconLine icon="slash">{reason}</IconLine>
      ) : (
        <Row equal>
          {!hasStarted && (
            <ActionButton
              route={staffingRoutes.invite}
              input={{ id: shift.requestId, members: [{ workerId, shiftIds: [id] }] }}
              label={invited ? 'Invited' : 'Invite'}
              accessibilityLabel={`${invited ? 'Invited' : 'Invite'} ${name}`}
              disabled={invited}
              variant="tinted"
              small
              success={(reply) =>
                reply.invited ? `${name} invited` : `${name} can no longer take this shift`
              }
            />
          )}
          <ActionButton
            route={staffingRoutes.assign}
            input={{ id, workerId }}
            label="Assign"
            accessibilityLabel={`Assign ${name}`}
            variant="secondary"
            small
            confirm={{
              title: `Book ${name}?`,
              message: 'Assign only somebody who has agreed to this shift. They are told at once.',
            }}
            success={`${name} is booked`}
          />
        </Row>
      )}
    </Card>
  );
}

export default function FillShiftScreen({ id }: { id: string }): ReactNode {
  const nav = useNav();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const list = useApiList(
    staffingRoutes.candidates,
    { id, q },
    { keepPrevious: true, isPrivate: true },
  );
  const shift = list.data;
  const isClosed = shift?.placesLeft === 0;
  return (
    <ListScreen
      title="Fill a shift"
      toolbar={<SearchBox label="Search all seekers" value={search} onChange={setSearch} />}
      header={
        shift && (
          <Card
            stripe={isClosed ? 'success' : 'open'}
            gap="sm"
            onPress={() => nav.openLink(`/requests/${shift.requestId}`)}
          >
            <Text variant="title">{shift.title}</Text>
            <IconLine icon="clock">
              {formatDay(shift.startsAt)}, {formatTimes(shift.startsAt, shift.endsAt)}
            </IconLine>
            <IconLine icon="users">
              {isClosed ? 'No places left' : `${countOf(shift.placesLeft, 'place')} left`}
            </IconLine>
          </Card>
        )
      }
      list={list}
      loading="Finding seekers…"
      groupOf={(seeker) => (seeker.reason ? 'Cannot take it' : 'Eligible')}
      renderItem={(seeker) => shift && <Candidate id={id} shift={shift} seeker={seeker} />}
      empty={
        isClosed
          ? { icon: 'check-circle', title: 'Nobody else is needed' }
          : {
              icon: 'users',
              title: q
                ? 'No Active seeker has that name'
                : `No matching seekers within ${WIDER_MILES} miles`,
              hint: 'Search by name to check somebody else.',
            }
      }
    />
  );
}
