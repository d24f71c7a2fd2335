import type { Days } from '@flexshift/rules/pattern';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { ColumnType, Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    /** A seeker's part in a long-term request. Its bookings have its id as their group. */
    placement: {
      id: Generated<string>;
      tenantId: string;
      requestId: string;
      workerId: string;
      state: 'applied' | 'active' | 'declined' | 'ended';
      appliedShiftIds: Generated<string[]>;
      /** The days on which it books an ongoing request's new shifts. */
      rollingDays: ColumnType<Days[], string | undefined, string>;
      /** How far it has done that, or null if it does not roll on. */
      rolledTo: PlainDate | null;
      /** Set by giving notice. */
      lastDate: PlainDate | null;
      createdAt: Instant;
    };
    offer: {
      id: Generated<string>;
      tenantId: string;
      workerId: string;
      requestId: string;
      shiftIds: string[];
      kind: 'invitation' | 'waitlist';
      state: Generated<'open' | 'accepted' | 'declined' | 'closed'>;
      /** Null when a job sent it. */
      createdBy: string | null;
      expiresAt: Instant;
      createdAt: Instant;
    };
    waitlistEntry: {
      id: Generated<number>;
      tenantId: string;
      shiftId: string;
      workerId: string;
      offerId: string | null;
    };
  }
}
