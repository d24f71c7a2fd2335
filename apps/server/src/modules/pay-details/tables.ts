import type { StudentLoanPlan } from '@flexshift/rules/payroll/tax-year';
import type { PlainDate } from '@flexshift/rules/time/dates';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    payDetail: {
      workerId: string;
      tenantId: string;
      sealedBank: string | null;
      sealedNiNumber: string | null;
      sealedStarter: string | null;
      bankChangedAt: Instant | null;
      studentLoanPlan: StudentLoanPlan | null;
      hasPostgraduateLoan: Generated<boolean>;
      isApprentice: Generated<boolean>;
      pensionChoice: 'in' | 'out' | null;
      pensionChosenOn: PlainDate | null;
    };
    pastStarter: {
      tenantId: string;
      workerId: string;
      lastWeek: PlainDate;
      sealedStarter: string | null;
    };
    earlierPay: {
      tenantId: string;
      workerId: string;
      effectiveFrom: PlainDate;
      sealedFigures: string | null;
    };
    taxCodeNotice: {
      tenantId: string;
      workerId: string;
      effectiveFrom: PlainDate;
      taxCode: string;
      week1: boolean;
    };
  }
}
