import { auditRoutes } from '@flexshift/contract/audit';
import { handle, type Module } from '#platform/module';
import { listAudit } from './list-audit';

export const audit: Module = { handlers: [handle(auditRoutes.list, listAudit)] };
