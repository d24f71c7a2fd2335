import type { Context } from '#platform/context';

export interface Audited {
  subject:
    | 'timesheet'
    | 'booking'
    | 'request'
    | 'rate'
    | 'run'
    | 'worker'
    | 'provider'
    | 'invoice'
    | 'holiday'
    | 'settings';
  subjectId: string;
  /** What changed, in words. It is kept for good, so it names no person. */
  summary: string;
}

export async function recordAudit(ctx: Context, ...changes: Audited[]): Promise<void> {
  if (changes.length === 0) return;
  await ctx.db
    .insertInto('auditEntry')
    .values(
      changes.map((change) => ({
        ...change,
        tenantId: ctx.tenantId,
        actorId: ctx.actor?.id ?? null,
        at: ctx.now,
      })),
    )
    .execute();
}
