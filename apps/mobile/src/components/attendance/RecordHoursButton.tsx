import { exceptionRoutes } from '@flexshift/contract/exceptions';
import type { Scheduled } from '@flexshift/rules/attendance';
import type { ReactNode } from 'react';
import { FormButton } from '../form';
import { TimeFields, timesOf } from './TimeFields';

/** Lets a manager pay a shift that was worked with no check-in. */
export function RecordHoursButton({ booking }: { booking: Scheduled & { id: string } }): ReactNode {
  return (
    <FormButton
      button={{ label: 'Record hours', variant: 'secondary', small: true }}
      route={exceptionRoutes.recordHours}
      defaults={{ id: booking.id, ...timesOf(booking) }}
      title="Record the hours worked"
      submitLabel="Approve hours"
      success="Hours approved"
    >
      {(form) => <TimeFields form={form} />}
    </FormButton>
  );
}
