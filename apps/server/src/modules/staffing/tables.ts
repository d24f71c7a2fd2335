import type { Staffing } from '@flexshift/contract/staffing';
import type { LadderStep } from '@flexshift/rules/ladder';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

export type TimelineKind = Staffing['timeline'][number]['kind'];

declare module '#platform/database/schema' {
  interface Tables {
    /** How the filling of one request stands. */
    staffing: {
      requestId: string;
      tenantId: string;
      opened: Generated<boolean>;
      hardReason: string | null;
      upliftCapPence: Generated<number>;
      step: LadderStep | null;
      stepAt: Instant | null;
      urgentAt: Instant | null;
      urgentUntil: Instant | null;
      escalatedAt: Instant | null;
      /** An index into `riskLevels`. */
      riskLevel: number | null;
      riskScore: Generated<number>;
      reviewAt: Instant | null;
    };
    staffingEvent: {
      id: Generated<number>;
      tenantId: string;
      requestId: string;
      kind: TimelineKind;
      summary: string;
      filledPlaces: number;
      at: Instant;
    };
    fillDay: {
      tenantId: string;
      date: PlainDate;
      area: string;
      places: number;
      filled: number;
      minutesToFill: number;
    };
  }
}
