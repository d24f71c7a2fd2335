import type { CaseKind, CaseState } from '@flexshift/contract/exceptions';
import type { CountedTime } from '@flexshift/rules/attendance';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { ColumnType, Generated } from 'kysely';

type StoredTime = ColumnType<CountedTime | null, string | undefined, never>;

declare module '#platform/database/schema' {
  interface Tables {
    attendanceCase: {
      id: Generated<string>;
      tenantId: string;
      bookingId: string;
      workerId: string;
      weekStart: PlainDate;
      kind: CaseKind;
      state: Generated<CaseState>;
      note: Generated<string>;
      claimed: StoredTime;
      standing: StoredTime;
      decisionNote: Generated<string>;
      createdAt: Instant;
    };
    noShowSuspension: { tenantId: string; workerId: string };
  }
}
