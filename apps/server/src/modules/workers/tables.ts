import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Nation, WorkerStatus, WorkMode } from '@flexshift/rules/vocabulary';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    /** A seeker, or a workspace's candidate or employee. Their account, if they have one, has the same id. */
    worker: {
      id: Generated<string>;
      tenantId: string;
      payrollNumber: Generated<number>;
      name: string;
      dob: PlainDate;
      phone: string | null;
      postcode: string | null;
      lat: number | null;
      lng: number | null;
      nation: Generated<Nation>;
      rtwType: string | null;
      rtwExpiresOn: PlainDate | null;
      weeklyCapMinutes: number | null;
      /** Role ids. They guide matching; only qualifications decide who may book. */
      skills: Generated<string[]>;
      mode: Generated<WorkMode>;
      status: WorkerStatus;
      /** What they were told on being rejected or suspended. */
      statusReason: string | null;
      idVerifiedAt: Instant | null;
      trainedAt: Instant | null;
      vettedAt: Instant | null;
      termsAcceptedAt: Instant | null;
      /** Only shifts that start from here count towards a suspension. Reinstating sets it. */
      noShowsFrom: Instant | null;
      optedOutAt: Instant | null;
      travelMiles: Generated<number>;
      /** Bits from `slotBit`, or null for any time. */
      availability: number | null;
      ownPayPence: number | null;
      leftOn: PlainDate | null;
      deletedAt: Instant | null;
      version: Generated<number>;
      createdAt: Instant;
    };
  }
}
