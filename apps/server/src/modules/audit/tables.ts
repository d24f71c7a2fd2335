import type { AuditSubject } from '@flexshift/contract/audit';
import type { Instant } from '@flexshift/rules/time/instants';
import type { Generated } from 'kysely';

declare module '#platform/database/schema' {
  interface Tables {
    auditEntry: {
      id: Generated<number>;
      tenantId: string;
      actorId: string | null;
      subject: AuditSubject;
      subjectId: string;
      summary: string;
      at: Instant;
    };
  }
}
