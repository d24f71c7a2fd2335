import type { MinimumWage, PayRate } from '@flexshift/rules/pay-rate';

declare module '#platform/database/schema' {
  interface Tables {
    minimumWage: MinimumWage & { announced: boolean };
    payRate: PayRate & { tenantId: string };
  }
}
