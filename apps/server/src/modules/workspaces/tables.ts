import type { TickedStep } from '@flexshift/contract/staff';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    applicationCode: { tenantId: string; code: string };
    /** What a workspace keeps about a candidate or an employee, beside their `worker` row. */
    staffFile: {
      workerId: string;
      tenantId: string;
      email: string | null;
      /** The job that they applied for, in their own words. */
      position: Generated<string>;
      stepsDone: Generated<TickedStep[]>;
    };
    staffNote: {
      id: Generated<string>;
      tenantId: string;
      workerId: string;
      authorId: string | null;
      body: string;
      createdAt: Instant;
    };
    rotaDraft: {
      id: Generated<string>;
      tenantId: string;
      workerId: string | null;
      siteId: string;
      roleId: string;
      startsAt: Instant;
      endsAt: Instant;
      breakMinutes: number;
    };
  }
}
