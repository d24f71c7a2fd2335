import type { RotaShift } from '@flexshift/contract/rota';
import { formatDay, formatTimes } from '@flexshift/rules/format';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { useState, type ReactNode } from 'react';
import { RecordHoursButton } from '@/components/attendance/RecordHoursButton';
import { Button, IconLine, Sheet, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useNav } from '@/navigation/useNav';
import { NOBODY } from './shift-look';
import { EditShiftSheet } from './ShiftSheet';

function progressOf({ state }: RotaShift): string {
  if (state === 'open') return 'Nobody covered this shift. If somebody did, add a shift for them.';
  if (state === 'completed') return 'Its hours are recorded.';
  if (state === 'checkedIn') return 'They are checked in. Their hours follow when they check out.';
  return state === 'noShow'
    ? 'They did not check in. If they worked, record the hours so that they are paid.'
    : 'They have not checked in. Once the shift has ended, you can record their hours.';
}

function BegunShiftSheet({ shift, onClose }: { shift: RotaShift; onClose: () => void }): ReactNode {
  const nav = useNav();
  const { bookingId, timesheetId, startsAt, endsAt, state } = shift;
  return (
    <Sheet title={shift.employeeName ?? NOBODY} onClose={onClose}>
      <IconLine icon="clock">
        {formatDay(startsAt)}, {formatTimes(startsAt, endsAt)}
      </IconLine>
      <IconLine icon="map-pin">{shift.siteName}</IconLine>
      <Text>{progressOf(shift)}</Text>
      {state === 'noShow' && bookingId && (
        <RecordHoursButton booking={{ ...shift, id: bookingId }} />
      )}
      {!!timesheetId && (
        <Button
          label="Open timesheet"
          onPress={() => {
            onClose();
            nav.openLink(`/timesheets/${timesheetId}`);
          }}
        />
      )}
    </Sheet>
  );
}

/** One of these shifts opens for changing until it begins, and at its hours after that. */
export function useShiftOpener(
  shifts: RotaShift[] = [],
  onSaved?: (date: PlainDate) => void,
): {
  open: (shift: RotaShift) => void;
  sheet: ReactNode;
} {
  const now = useNow();
  const [openId, setOpenId] = useState<string>();
  const shift = shifts.find(({ id }) => id === openId);
  const canChange =
    shift &&
    (shift.state === 'draft' || (['booked', 'open'].includes(shift.state) && shift.startsAt > now));
  const onClose = (): void => setOpenId(undefined);
  return {
    open: ({ id }) => setOpenId(id),
    sheet:
      shift &&
      (canChange ? (
        <EditShiftSheet {...{ shift, onSaved, onClose }} />
      ) : (
        <BegunShiftSheet {...{ shift, onClose }} />
      )),
  };
}
