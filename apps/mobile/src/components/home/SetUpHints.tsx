import { settingsRoutes } from '@flexshift/contract/accounts';
import { slotRoutes } from '@flexshift/contract/appointments';
import type { ReactNode } from 'react';
import { Button, Callout } from '@/components/ui';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useNav } from '@/navigation/useNav';

/** What holds applicants or providers up until a coordinator sees to it. */
export function SetUpHints(): ReactNode {
  const nav = useNav();
  const settings = useApiQuery(settingsRoutes.get).data;
  const slots = useApiQuery(slotRoutes.free, { kind: 'idCheck', limit: 1 }).data;
  return (
    <>
      {settings && !(settings.address && settings.paymentInstructions) && (
        <Callout
          title="Add the agency's address and bank details"
          action={
            <Button
              label="Add details"
              variant="secondary"
              small
              onPress={() => nav.go('Settings')}
            />
          }
        >
          {"They go on invoices, and the address goes in each seeker's key information."}
        </Callout>
      )}
      {slots?.items.length === 0 && (
        <Callout
          tone="warning"
          title="There are no free ID meetings"
          action={
            <Button
              label="Open the calendar"
              variant="secondary"
              small
              onPress={() => nav.go('Appointments', { kind: 'idCheck' })}
            />
          }
        >
          Applicants cannot go further until you publish some slots.
        </Callout>
      )}
    </>
  );
}
