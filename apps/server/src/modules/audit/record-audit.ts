import type { AuditSubject } from '@flexshift/contract/audit';
import type { Context } from '#platform/context';
import { insertMany } from '#platform/database/insert-many';

export interface Audited {
  subject: AuditSubject;
  subjectId: string;
  /** What changed, in words. It is kept for good, so it names no person. */
  summary: string;
}

export function recordAudit(ctx: Context, ...changes: Audited[]): Promise<void> {
  const stamp = { tenantId: ctx.tenantId, actorId: ctx.actor?.id ?? null, at: ctx.now };
  return insertMany(
    ctx.db,
    'auditEntry',
    changes.map((change) => ({ ...change, ...stamp })),
  );
}
