import type { Qualification } from '@flexshift/rules/vocabulary';
import roles from './catalogue.json' with { type: 'json' };
import laterNames from './later-names.json' with { type: 'json' };

export interface CatalogueRole {
  id: string;
  name: string;
  sector: string;
  /** The unit group in the Standard Occupational Classification 2020. */
  socCode: string;
  qualifications: Qualification[];
  everydayNames: string[];
  compensatoryRest: boolean;
}

/** The roles that a new agency starts with. Model-written; coordinators edit their own copy. */
export const roleCatalogue = (roles as CatalogueRole[]).map((role) => ({
  ...role,
  // These stand apart because a migration gives them to tenants that were set up without them.
  everydayNames: [...role.everydayNames, ...laterNames[role.id as keyof typeof laterNames]],
}));
