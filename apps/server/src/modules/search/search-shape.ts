import type { Pass } from './plan-search';
import { VALUE_TYPES, type Batch, type SearchValues, type ValueName } from './search-values';

/** Up to this many roles, an index is read role by role. */
const FEW_ROLES = 25;

const VALUE_NAMES = Object.keys(VALUE_TYPES) as ValueName[];

/** All that a statement's text can depend on. It holds none of a search's values. */
export interface Shape {
  order: Pass['order'];
  isForCounting: boolean;
  /** The values that the search has. */
  given: ValueName[];
  hasFirstDate: boolean;
  hasFewRoles: boolean;
  hasFewPlainRoles: boolean;
  canMatchPlain: boolean;
}

function areFew(roles: string[] | undefined): boolean {
  return (roles?.length ?? Infinity) <= FEW_ROLES;
}

export function shapeOf(pass: Pass, batch: Batch, values: SearchValues): Shape {
  const { kinds, slots, startSlots = slots } = pass;
  return {
    order: pass.order,
    isForCounting: batch.isForCounting ?? false,
    given: VALUE_NAMES.filter((name) => values[name] !== undefined),
    hasFirstDate: pass.from !== undefined,
    hasFewRoles: areFew(pass.roles),
    hasFewPlainRoles: areFew(values.plainRoles),
    canMatchPlain:
      kinds.includes('flex') && values.plainRoles?.length !== 0 && (slots & startSlots) !== 0,
  };
}
