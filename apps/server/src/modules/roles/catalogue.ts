import type { Role } from '@flexshift/contract/roles';
import roles from './catalogue.json' with { type: 'json' };
import laterNames from './later-names.json' with { type: 'json' };

/** The roles that a new agency starts with. Model-written; coordinators edit their own copy. */
export const roleCatalogue = (roles as Role[]).map((role) => ({
  ...role,
  // These stand apart because a migration gives them to tenants that were set up without them.
  everydayNames: [...role.everydayNames, ...laterNames[role.id as keyof typeof laterNames]],
}));
