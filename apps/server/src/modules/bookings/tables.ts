import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { BookingState, Qualification } from '@flexshift/rules/vocabulary';
import type { Generated } from 'kysely';

export type BookingSource = 'claim' | 'trip' | 'placement' | 'invitation' | 'waitlist' | 'assigned';

declare module '#platform/database/schema' {
  interface Tables {
    booking: {
      id: Generated<string>;
      tenantId: string;
      workerId: string;
      shiftId: string;
      groupId: string | null;
      source: BookingSource;
      state: Generated<BookingState>;
      requestId: string;
      roleId: string;
      tripDays: number | null;
      startsAt: Instant;
      endsAt: Instant;
      blocksUntil: Instant;
      breakMinutes: number;
      claimedPayPence: number;
      comparablePayPence: number | null;
      comparableChargePence: number | null;
      mayLeaveFreely: Generated<boolean>;
      /** Why a no-show does not count. */
      excuse: 'reported' | 'overturned' | null;
      checkInAt: Instant | null;
      startedEarly: Generated<boolean>;
      checkOutAt: Instant | null;
      finishedAt: Instant | null;
      cancelledAt: Instant | null;
      createdAt: Instant;
    };
    workerQualification: {
      tenantId: string;
      workerId: string;
      code: Qualification;
      expiresOn: PlainDate | null;
      /** The latest reminder sent, by how many days ahead it was. */
      remindedDays: number | null;
    };
    providerWorker: {
      tenantId: string;
      providerId: string;
      workerId: string;
      standing: 'favourite' | 'blocked';
    };
  }
}
