import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

export type TimesheetFlag = 'capped' | 'noCheckOut';

declare module '#platform/database/schema' {
  interface Tables {
    timesheet: {
      id: Generated<string>;
      tenantId: string;
      bookingId: string;
      workerId: string;
      shiftId: string;
      providerId: string;
      siteId: string;
      roleId: string;
      workDate: PlainDate;
      weekStart: PlainDate;
      countedFrom: Instant;
      countedTo: Instant;
      breakMinutes: number;
      paidMinutes: number;
      realMinutes: number;
      basePayPence: number;
      minimumWagePence: number;
      chargePence: number;
      grossPence: number;
      holidayPence: number;
      flag: TimesheetFlag | null;
      state: Generated<'pending' | 'approved'>;
      approvedBy: string | null;
      approvedAt: Instant | null;
      autoApproved: Generated<boolean>;
      /** Why the hours are not as clocked. */
      changeReason: string | null;
    };
    workEntry: {
      id: Generated<number>;
      tenantId: string;
      timesheetId: string;
      workerId: string;
      providerId: string;
      weekStart: PlainDate;
      paidMinutes: number;
      realMinutes: number;
      minimumWagePence: number;
      grossPence: number;
      holidayPence: number;
      chargePence: Generated<number>;
      isCorrection: boolean;
      postedAt: Instant;
      payrollRunId: string | null;
      invoiceId: string | null;
    };
  }
}
