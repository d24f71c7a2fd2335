import { attendanceRoutes } from '@flexshift/contract/attendance';
import type { ReactNode } from 'react';
import { useApiList, useApiQuery } from '@/hooks/useApiQuery';

const BOOKINGS_KEPT = 3;

function SavedBooking({ id }: { id: string }): ReactNode {
  useApiQuery(attendanceRoutes.booking, { id });
  return null;
}

/** Draws nothing. It fetches where to go next and whom to ring, so that both can be read with no signal. */
export function SavedSchedule(): ReactNode {
  const bookings = useApiList(attendanceRoutes.schedule, { view: 'upcoming' }).data?.items;
  return bookings?.slice(0, BOOKINGS_KEPT).map(({ id }) => <SavedBooking key={id} id={id} />);
}
