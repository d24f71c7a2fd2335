import type { PayrollSettings, RunState, RunTotals } from '@flexshift/contract/payroll';
import type { Concern } from '@flexshift/rules/payroll/concerns';
import type { Deductions } from '@flexshift/rules/payroll/deductions';
import type { AdjustmentKind, GrossPay } from '@flexshift/rules/payroll/gross-pay';
import type { TaxTable } from '@flexshift/rules/payroll/tax-year';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { Tables } from '#platform/database/schema';

export interface PayLine extends GrossPay, Deductions {
  workerId: string;
  paidMinutes: number;
  realMinutes: number;
  holidayAccruedPence: number;
  /** `HolidayItem`s, as JSON. */
  holidayItems: string | null;
  holidayBalancePence: number;
  holidayBalanceMinutes: number;
  /** Set on a leaver's last payslip, and on any after it. */
  leftOn: PlainDate | null;
  /** Bits from `packConcerns`. */
  concerns: number;
}

export type RunRow = Selectable<Tables['payrollRun']>;

declare module '#platform/database/schema' {
  interface Tables {
    taxTable: { year: number; figures: ColumnType<TaxTable, string, string> };
    payrollSettings: PayrollSettings & { tenantId: string };
    payrollRun: Record<keyof RunTotals, Generated<number>> & {
      id: Generated<string>;
      tenantId: string;
      weekStart: PlainDate;
      state: RunState;
      revision: Generated<number>;
      wasApprovalStopped: Generated<boolean>;
      draftedThrough: string | null;
      workersDone: Generated<number>;
      workersTotal: Generated<number>;
      heldPence: Generated<number>;
      concernCounts: Generated<Partial<Record<Concern, number>>>;
      draftedAt: Instant;
      approvedAt: Instant | null;
      paidAt: Instant | null;
      /** Kept on approval. A run from before they were kept has one only if it is not the published one. */
      taxTable: ColumnType<TaxTable | null, never, string>;
    };
    payLine: PayLine & { tenantId: string; runId: string; weekStart: PlainDate };
    pastJob: { tenantId: string; workerId: string; lastWeek: PlainDate; returnedOn: PlainDate };
    payChange: {
      tenantId: string;
      runId: string;
      workerId: string;
      wasGrossPence: number;
      grossPence: number;
      wasNetPence: number;
      netPence: number;
    };
    payAdjustment: {
      id: Generated<string>;
      tenantId: string;
      workerId: string;
      kind: AdjustmentKind;
      pence: number;
      reason: string;
      createdAt: Instant;
      payrollRunId: string | null;
    };
    unsentPayment: {
      id: Generated<string>;
      tenantId: string;
      runId: string;
      workerId: string;
      bounceReason: string | null;
      raisedAt: Instant;
      sentAt: Instant | null;
    };
  }
}
