import type { PlainDate } from '@flexshift/rules/time/dates';

declare module '#platform/database/schema' {
  interface Tables {
    /** Booked leave. A row blocks claims on its date. */
    leaveDay: { tenantId: string; workerId: string; date: PlainDate; minutes: number };
  }
}
