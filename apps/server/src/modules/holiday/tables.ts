import type { AbsenceKind } from '@flexshift/rules/holiday/absence';
import type { Entry, EntryKind, Week } from '@flexshift/rules/holiday/books';
import type { YearStart } from '@flexshift/rules/holiday/leave-year';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Generated } from 'kysely';

interface OfWorker {
  tenantId: string;
  workerId: string;
}

declare module '#platform/database/schema' {
  interface Tables {
    leaveYear: YearStart & { tenantId: string; reminded: string | null };
    holidayEntry: OfWorker &
      Entry & { id: Generated<number>; postedOn: PlainDate; runId: string | null };
    holidayAccount: OfWorker & {
      rolledUp: Generated<boolean>;
      pence: Generated<number>;
      minutes: Generated<number>;
      prepaidMinutes: Generated<number>;
    };
    holidayMovement: {
      tenantId: string;
      postedOn: PlainDate;
      kind: EntryKind;
      pence: number;
      minutes: number;
      topUpPence: number;
      isMerged: Generated<boolean>;
    };
    holidayWeek: OfWorker & Week;
    /** Booked leave. A row blocks claims on its date. */
    leaveDay: OfWorker & {
      date: PlainDate;
      minutes: number;
      leaveId: Generated<string>;
      prepaid: Generated<boolean>;
      runId: string | null;
    };
    absence: OfWorker & {
      id: Generated<string>;
      kind: AbsenceKind;
      startsOn: PlainDate;
      endsOn: PlainDate | null;
      accruedThrough: PlainDate | null;
    };
  }
}
