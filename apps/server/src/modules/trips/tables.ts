import type { Instant } from '@flexshift/rules/time/instants';

declare module '#platform/database/schema' {
  interface Tables {
    /** Its id is its request's. */
    trip: {
      id: string;
      tenantId: string;
      startsAt: Instant;
      pickupPoint: string;
      returnPoint: string;
      accommodation: string;
      sourceShiftIds: string[] | null;
      sourcePlaces: number;
    };
  }
}
