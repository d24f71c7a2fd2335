import type { AppointmentKind, AppointmentState } from '@flexshift/contract/appointments';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    slot: {
      id: Generated<string>;
      tenantId: string;
      kind: AppointmentKind;
      startsAt: Instant;
      endsAt: Instant;
      place: string;
    };
    appointment: {
      id: Generated<string>;
      tenantId: string;
      slotId: string;
      workerId: string;
      /** The slot's, copied so that a worker holds one booking of each kind. */
      kind: AppointmentKind;
      state: Generated<AppointmentState>;
    };
  }
}
