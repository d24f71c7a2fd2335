import { attendanceRoutes } from '@flexshift/contract/attendance';
import type { Booking } from '@flexshift/contract/bookings';
import type { Page } from '@flexshift/contract/core/fields';
import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

/** Puts a booking's new state in the saved schedule, as the signal may go before that is refetched. */
export function useSaveBookingState(): (booking: Booking) => void {
  const client = useQueryClient();
  return ({ id, state }) => {
    const updated = (saved: Booking): Booking => (saved.id === id ? { ...saved, state } : saved);
    client.setQueriesData<Booking>(
      { queryKey: [attendanceRoutes.booking.path, { id }] },
      (saved) => saved && updated(saved),
    );
    client.setQueriesData<InfiniteData<Page<Booking>>>(
      { queryKey: [attendanceRoutes.schedule.path] },
      (saved) =>
        saved && {
          ...saved,
          pages: saved.pages.map((page) => ({ ...page, items: page.items.map(updated) })),
        },
    );
  };
}
