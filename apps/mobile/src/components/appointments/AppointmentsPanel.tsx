import {
  appointmentKindNames,
  appointmentKinds,
  appointmentRoutes,
  type Appointment,
  type AppointmentKind,
} from '@flexshift/contract/appointments';
import { formatDay, formatTimes } from '@flexshift/rules/format';
import { useState, type ReactNode } from 'react';
import { ActionButton, Badge, Button, Card, IconLine, QueryView, Row, Text } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNow } from '@/hooks/useNow';
import { appointmentBadges, Attendance } from './Attendance';
import { SlotSheet } from './SlotSheet';

interface AppointmentsPanelProps {
  /** Given by a manager. Without it, these are the seeker's own. */
  workerId?: string;
  kinds?: readonly AppointmentKind[];
}

/** A card for each kind of meeting, to book, move or cancel it. */
export function AppointmentsPanel({
  workerId,
  kinds = appointmentKinds,
}: AppointmentsPanelProps): ReactNode {
  const query = useApiQuery(appointmentRoutes.list, { workerId });
  return (
    <QueryView query={query} loading="Loading meetings…">
      {({ items }) =>
        kinds.map((kind) => {
          const ofKind = items.filter((item) => item.kind === kind);
          const appointment = ofKind.find(({ state }) => state === 'booked') ?? ofKind[0];
          return <Meeting key={kind} {...{ kind, appointment, workerId }} />;
        })
      }
    </QueryView>
  );
}

interface MeetingProps {
  kind: AppointmentKind;
  appointment?: Appointment;
  workerId?: string;
}

const inSentence: Record<AppointmentKind, string> = {
  interview: 'interview',
  idCheck: 'ID meeting',
};

function Meeting({ kind, appointment, workerId }: MeetingProps): ReactNode {
  const now = useNow();
  const [isChoosing, setChoosing] = useState(false);
  const name = inSentence[kind];
  const badge = appointment
    ? appointmentBadges[appointment.state]
    : ({ label: 'Not booked', tone: 'neutral' } as const);
  const choose = (): void => setChoosing(true);
  return (
    <Card stripe={badge.tone}>
      <Row spread wrap>
        <Text variant="title">{appointmentKindNames[kind]}</Text>
        <Badge {...badge} />
      </Row>
      {appointment && (
        <>
          <IconLine icon="clock">
            {`${formatDay(appointment.startsAt)}, ${formatTimes(appointment.startsAt, appointment.endsAt)}`}
          </IconLine>
          <IconLine icon="map-pin">{appointment.place}</IconLine>
          {!!workerId && <Attendance {...appointment} subject={name} />}
        </>
      )}
      {appointment?.state === 'booked' ? (
        (!!workerId || appointment.startsAt > now) && (
          <Row equal>
            <Button
              label="Move"
              accessibilityLabel={`Move ${name}`}
              variant="secondary"
              small
              onPress={choose}
            />
            <ActionButton
              route={appointmentRoutes.cancel}
              input={{ id: appointment.id }}
              label="Cancel"
              accessibilityLabel={`Cancel ${name}`}
              variant="dangerTinted"
              small
              confirm={{
                title: `Cancel this ${name}?`,
                message: 'Somebody else can then take the time.',
                label: 'Cancel it',
                cancelLabel: 'Keep it',
              }}
              success="Cancelled"
            />
          </Row>
        )
      ) : appointment?.state === 'attended' ? (
        <Button label={`Book another ${name}`} variant="link" small onPress={choose} />
      ) : (
        <Button
          label={`Book ${name}`}
          variant={workerId ? 'tinted' : 'primary'}
          small
          onPress={choose}
        />
      )}
      {isChoosing && <SlotSheet {...{ kind, workerId }} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
