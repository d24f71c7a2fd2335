import {
  appointmentKindNames,
  appointmentKinds,
  slotRoutes,
  type DiaryEntry,
} from '@flexshift/contract/appointments';
import { countOf, formatDay, formatTimes } from '@flexshift/rules/format';
import { addDays } from '@flexshift/rules/time/dates';
import { useState, type ReactNode } from 'react';
import { appointmentBadges, Attendance } from '@/components/appointments/Attendance';
import { PublishSlotsButton } from '@/components/appointments/PublishSlotsButton';
import {
  ActionButton,
  Badge,
  Button,
  Calendar,
  Card,
  Chips,
  IconLine,
  ListScreen,
  Row,
  Segments,
  Stack,
  Text,
} from '@/components/ui';
import { useApiList, useApiQuery } from '@/hooks/useApiQuery';
import { useMe } from '@/hooks/useMe';
import { useToday } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';

const kindOptions = [
  { value: '', label: 'All' },
  { value: 'interview', label: 'Interviews' },
  { value: 'idCheck', label: 'ID meetings' },
];

const views = [
  { value: 'waiting', label: 'To do' },
  { value: 'calendar', label: 'Calendar' },
];

export default function AppointmentsScreen(params: { kind?: string; view?: string }): ReactNode {
  const nav = useNav();
  const today = useToday();
  const { workspaceId } = useMe();
  const kind = appointmentKinds.find((known) => known === params.kind);
  const isCalendar = params.view !== 'waiting';
  const [day, setDay] = useState(today);
  const list = useApiList(slotRoutes.diary, { kind, day: isCalendar ? day : undefined });
  return (
    <ListScreen
      title={workspaceId ? 'Interviews' : 'Meetings'}
      action={
        <PublishSlotsButton
          day={day > today ? day : addDays(today, 1)}
          kind={kind}
          place={list.data?.items[0]?.place}
          onPublished={(published, publishedKind) => {
            setDay(published);
            nav.setParams({ view: undefined, kind: kind && publishedKind });
          }}
        />
      }
      toolbar={
        <Segments
          label="View"
          options={views}
          value={isCalendar ? 'calendar' : 'waiting'}
          onChange={(view) => nav.setParams({ view })}
        />
      }
      header={
        <>
          {!workspaceId && (
            <Chips
              label="Kind of meeting"
              options={kindOptions}
              value={kind ?? ''}
              onChange={(next) => nav.setParams({ kind: next || undefined })}
            />
          )}
          {isCalendar && <Month key={day.slice(0, 7)} {...{ kind, day }} onChange={setDay} />}
        </>
      }
      list={list}
      groupOf={(slot) => formatDay(slot.startsAt)}
      renderItem={(slot) => <SlotCard slot={slot} />}
      loading="Loading slots…"
      empty={{
        icon: 'calendar',
        title: isCalendar ? `No slots on ${formatDay(day)}` : 'No meetings are waiting',
        hint: 'Publish slots, so that there are times to book.',
      }}
    />
  );
}

interface MonthProps {
  kind?: DiaryEntry['kind'];
  day: string;
  onChange: (day: string) => void;
}

function Month({ kind, day, onChange }: MonthProps): ReactNode {
  const [from, setFrom] = useState(`${day.slice(0, 8)}01`);
  const days = useApiQuery(slotRoutes.days, { from, kind }).data?.days;
  return (
    <Card>
      <Calendar
        initialDate={day}
        onPressDay={onChange}
        onMonthChange={setFrom}
        lookOf={(date) => {
          const counts = days?.find((found) => found.day === date);
          return {
            selected: date === day,
            tone: counts && (counts.taken > 0 ? 'success' : 'open'),
            note: counts && `${countOf(counts.slots, 'slot')}, ${counts.taken} booked`,
          };
        }}
      />
    </Card>
  );
}

function SlotCard({ slot }: { slot: DiaryEntry }): ReactNode {
  const nav = useNav();
  const { workspaceId } = useMe();
  const { appointment, startsAt } = slot;
  const times = formatTimes(startsAt, slot.endsAt);
  const badge = appointment
    ? appointmentBadges[appointment.state]
    : ({ label: 'Free', tone: 'open' } as const);
  const needsVerifying =
    slot.kind === 'idCheck' &&
    appointment?.state === 'attended' &&
    appointment.workerStatus === 'interview';
  const open = (): unknown =>
    nav.openLink(`/${workspaceId ? 'candidates' : 'seekers'}/${appointment?.workerId}`);
  const facts = (
    <Stack gap="xs">
      <Row folds>
        <Text variant="title" grow>
          {appointment?.workerName ?? times}
        </Text>
        <Badge {...badge} />
      </Row>
      <IconLine icon="clock">
        {[appointmentKindNames[slot.kind], appointment && times].filter(Boolean).join(', ')}
      </IconLine>
      <IconLine icon="map-pin">{slot.place}</IconLine>
    </Stack>
  );
  if (!appointment) {
    return (
      <Card stripe={badge.tone}>
        {facts}
        <ActionButton
          route={slotRoutes.remove}
          input={{ id: slot.id }}
          label="Remove"
          accessibilityLabel={`Remove the slot at ${times}`}
          variant="secondary"
          small
          success="Slot removed"
        />
      </Card>
    );
  }
  return (
    <Card
      stripe={badge.tone}
      onPress={open}
      footer={
        needsVerifying ? (
          <Button
            label="Verify ID"
            accessibilityLabel={`Verify ID: ${appointment.workerName}`}
            small
            onPress={open}
          />
        ) : (
          <Attendance {...appointment} startsAt={startsAt} subject={appointment.workerName} />
        )
      }
    >
      {facts}
    </Card>
  );
}
