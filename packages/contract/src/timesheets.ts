import { id, list, number, object } from './core/fields';
import { managers, route } from './core/route';

export const timesheetRoutes = {
  approve: route({
    method: 'POST',
    path: '/timesheets/approve',
    summary: 'Approve timesheets as clocked',
    access: ['provider', ...managers],
    input: object({ ids: list(id, 500).min(1) }),
    reply: object({ approved: number }),
  }),
};
