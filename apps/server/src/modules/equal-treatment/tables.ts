import type { RecordedBreak } from '@flexshift/rules/equal-treatment';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Generated } from 'kysely';

/** Each has a 12-week clock of its own. */
export interface Engagement {
  workerId: string;
  providerId: string;
  roleId: string;
}

declare module '#platform/database/schema' {
  interface Tables {
    /** The latest reading, for lists. Pay is always worked out from the bookings themselves. */
    equalClock: Engagement & {
      tenantId: string;
      startedOn: PlainDate;
      weeks: number;
      lastWorkedOn: PlainDate;
    };
    clockBreak: Engagement & {
      id: Generated<string>;
      tenantId: string;
      reason: RecordedBreak;
      firstDate: PlainDate;
      lastDate: PlainDate;
    };
    comparableRate: {
      tenantId: string;
      providerId: string;
      roleId: string;
      payPence: number;
      /** The most that the provider agreed it would add to the all-inclusive rate. */
      extraChargePence: number;
    };
  }
}
