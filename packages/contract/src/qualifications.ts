import { qualifications } from '@flexshift/rules/vocabulary';
import { date, done, id, object, oneOf, page, string } from './core/fields';
import { managers, route, workersAndManagers } from './core/route';

const code = oneOf(qualifications).label('Qualification');

export const qualificationRoutes = {
  list: route({
    method: 'GET',
    path: '/workers/:workerId/qualifications',
    summary: "Somebody's checks, licences and training. A worker sees only their own",
    access: workersAndManagers,
    input: object({ workerId: id }),
    reply: page(object({ code, expiresOn: string.nullable() })),
  }),
  set: route({
    method: 'PUT',
    path: '/workers/:workerId/qualifications/:code',
    summary: 'Record or renew a qualification. Bookings that need it after its expiry are released',
    access: managers,
    input: object({ workerId: id, code, expiresOn: date.label('Valid until').nullable() }),
    reply: done,
  }),
  remove: route({
    method: 'DELETE',
    path: '/workers/:workerId/qualifications/:code',
    summary: 'Remove a qualification, and release the bookings that need it',
    access: managers,
    input: object({ workerId: id, code }),
    reply: done,
  }),
};
