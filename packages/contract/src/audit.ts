import { number, object, oneOf, page, paging, string, text } from './core/fields';
import { managers, route } from './core/route';

export const auditSubjects = [
  'timesheet',
  'booking',
  'request',
  'rate',
  'run',
  'worker',
  'provider',
  'invoice',
  'holiday',
  'settings',
] as const;
export type AuditSubject = (typeof auditSubjects)[number];

export const auditRoutes = {
  list: route({
    method: 'GET',
    path: '/audit',
    summary: 'Who changed what, newest first',
    access: managers,
    input: object({
      subject: oneOf(auditSubjects).optional(),
      subjectId: text(100).optional(),
      ...paging,
    }),
    reply: page(
      object({
        id: number,
        subject: oneOf(auditSubjects),
        subjectId: string,
        summary: string,
        at: string,
        /** Null when the system acted. */
        actorName: string.nullable(),
        /** Whose record it is, if it is a worker's. */
        workerName: string.nullable(),
      }),
    ),
  }),
};
