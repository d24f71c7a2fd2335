import { offerRoutes } from '@flexshift/contract/placements';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';

/** Joins a full shift's waitlist, or leaves it. */
export function WaitlistButton({ shiftId: id }: { shiftId: string }): ReactNode {
  const entry = useApiQuery(offerRoutes.waitlists).data?.items.find(
    ({ shiftId }) => shiftId === id,
  );
  return (
    <ActionButton
      route={offerRoutes.setWaiting}
      input={{ id, waiting: !entry }}
      label={entry ? `Leave the waitlist (you are number ${entry.position})` : 'Join the waitlist'}
      variant={entry ? 'secondary' : 'tinted'}
      success={({ position }) =>
        position
          ? `You are number ${position}. We will tell you if a place comes up.`
          : 'You have left the waitlist'
      }
    />
  );
}
