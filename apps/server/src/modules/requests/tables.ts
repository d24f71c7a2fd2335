import type { Pattern } from '@flexshift/rules/pattern';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Qualification, RequestKind } from '@flexshift/rules/vocabulary';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    /** One-off work, long-term work or a Hub trip. */
    request: {
      id: Generated<string>;
      tenantId: string;
      providerId: string;
      siteId: string;
      roleId: string;
      kind: RequestKind;
      tripDays: number | null;
      headcount: number;
      urgent: Generated<boolean>;
      /** A long-term role's average week, for one person. */
      weeklyMinutes: number | null;
      /** A long-term request's, as it applies from its latest change. */
      pattern: ColumnType<Pattern | null, string | null | undefined, string | null>;
      /** Null unless the request is ongoing. */
      laidTo: PlainDate | null;
      /** When its last shift ends, or when that was cancelled. */
      endsAt: Instant;
      gapsCheckedOn: PlainDate | null;
      /** The same for the same row of any upload. */
      uploadKey: string | null;
      /** On top of the role's own. */
      qualifications: Generated<Qualification[]>;
      kit: Generated<string>;
      safetyNotes: Generated<string>;
      byApplication: Generated<boolean>;
      favouritesUntil: Instant | null;
      createdBy: string | null;
      createdAt: Instant;
      cancelledAt: Instant | null;
    };
    shift: {
      id: Generated<string>;
      tenantId: string;
      requestId: string;
      providerId: string;
      siteId: string;
      roleId: string;
      kind: RequestKind;
      startsAt: Instant;
      endsAt: Instant;
      blocksUntil: Instant;
      breakMinutes: Generated<number>;
      headcount: number;
      movedPlaces: Generated<number>;
      filled: Generated<number>;
      chargePence: number;
      upliftPence: Generated<number>;
      cancelledAt: Instant | null;
      isOpen: GeneratedAlways<boolean>;
      version: Generated<number>;
    };
  }
}
