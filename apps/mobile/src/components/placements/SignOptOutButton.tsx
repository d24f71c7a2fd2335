import { bookingRoutes } from '@flexshift/contract/bookings';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui';

export const OPT_OUT_AGREEMENT =
  'I agree that I may work more than 48 hours a week on average. I can withdraw this at any time, and my daily and weekly rest stay protected.';

export function SignOptOutButton(): ReactNode {
  return (
    <ActionButton
      route={bookingRoutes.setOptOut}
      input={{ signed: true }}
      label="Sign the opt-out"
      variant="tinted"
      confirm={{
        title: 'Opt out of the 48-hour week?',
        message: OPT_OUT_AGREEMENT,
        label: 'I agree',
      }}
      success="Opt-out signed"
    />
  );
}
