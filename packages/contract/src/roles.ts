import { qualifications } from '@flexshift/rules/vocabulary';
import type { InferType } from 'yup';
import { flag, freeText, list, object, oneOf, page, slug, string, text } from './core/fields';
import { accountRoles, managers, route } from './core/route';

const roleFields = {
  name: text(60).label('Name'),
  sector: text(40).label('Sector'),
  socCode: string
    .matches(/^[1-9]\d{3}$/, '${path} must be four digits, like 9252')
    .label('Occupation code'),
  qualifications: list(oneOf(qualifications), qualifications.length),
  everydayNames: list(text(60).label('An everyday name'), 60).label('Everyday names'),
  compensatoryRest: flag,
};

const role = object({ id: string, ...roleFields });
export type Role = InferType<typeof role>;

export const roleRoutes = {
  list: route({
    method: 'GET',
    path: '/roles',
    summary: 'The roles that fit some text, best first, or else every role by name',
    access: accountRoles,
    input: object({ q: freeText(100).optional().label('Role') }),
    reply: page(role.shape({ matchedName: string.nullable() })),
  }),
  create: route({
    method: 'POST',
    path: '/roles',
    summary: 'Add a role to the catalogue',
    access: managers,
    input: object(roleFields),
    reply: role,
    refusals: ['role_exists'],
  }),
  update: route({
    method: 'PUT',
    path: '/roles/:id',
    summary: 'Change a role in the catalogue',
    access: managers,
    input: object({ id: slug, ...roleFields }),
    reply: role,
    refusals: ['role_exists'],
  }),
};
