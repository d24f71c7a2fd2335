import { appointmentRoutes, type AppointmentState } from '@flexshift/contract/appointments';
import { ukDateOf, type Instant } from '@flexshift/rules/time/instants';
import type { ReactNode } from 'react';
import { ActionButton, Row } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Tone } from '@/theme';

export const appointmentBadges: Record<AppointmentState, { label: string; tone: Tone }> = {
  booked: { label: 'Booked', tone: 'primary' },
  attended: { label: 'Attended', tone: 'success' },
  noShow: { label: 'Missed', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

interface AttendanceProps {
  id: string;
  state: AppointmentState;
  startsAt: Instant;
  /** Tells one appointment's buttons from another's. */
  subject: string;
}

/** A manager's buttons, from the day of the meeting. A slip can be put right on that same day. */
export function Attendance({ id, state, startsAt, subject }: AttendanceProps): ReactNode {
  const now = useNow();
  const [day, today] = [ukDateOf(startsAt), ukDateOf(now)];
  const isOpen = state === 'booked' ? day <= today : day === today;
  const choices = [
    { attended: true, label: 'Mark attended', variant: 'tinted', isOffered: state !== 'attended' },
    {
      attended: false,
      label: 'Mark missed',
      variant: 'dangerTinted',
      isOffered: state !== 'noShow' && startsAt <= now,
    },
  ] as const;
  const offered = choices.filter(({ isOffered }) => isOpen && isOffered);
  if (offered.length === 0) return null;
  return (
    <Row equal>
      {offered.map(({ attended, label, variant }) => (
        <ActionButton
          key={label}
          route={appointmentRoutes.markAttendance}
          input={{ id, attended }}
          label={label}
          accessibilityLabel={`${label}: ${subject}`}
          variant={state === 'booked' ? variant : 'link'}
          small
        />
      ))}
    </Row>
  );
}
