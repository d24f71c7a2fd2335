import { groupBy } from '@flexshift/rules/group';
import type { SignedIn } from '#platform/context';
import { invalid } from '#platform/refusal';

interface Named {
  id: string;
  name: string;
}

export interface Names {
  site(text: string): Named;
  role(text: string): Named;
  firstSite: string;
}

function keyOf(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

/** Finds a thing by its own name, or else by another that it goes by. Never by a near miss, since nobody reads every row. */
function finder<Thing extends Named>(
  heading: string,
  things: Thing[],
  otherNames: (thing: Thing) => string[],
  advice: { none: string; several: string },
): (text: string) => Named {
  const byName = groupBy(things, (thing) => keyOf(thing.name));
  const byOther = groupBy(
    things.flatMap((thing) =>
      [...new Set(otherNames(thing).map(keyOf))].map((key) => ({ ...thing, key })),
    ),
    ({ key }) => key,
  );
  return (text) => {
    const found = byName.get(keyOf(text)) ?? byOther.get(keyOf(text));
    if (found?.length === 1) return found[0];
    const fault = found
      ? `could be ${found
          .slice(0, 3)
          .map(({ name }) => name)
          .join(' or ')}. ${advice.several}`
      : advice.none;
    throw invalid('invalid_input', `${heading} "${text.slice(0, 60)}" ${fault}`);
  };
}

export async function loadNames({ db, actor, tenantId }: SignedIn): Promise<Names> {
  const sites = await db
    .selectFrom('site')
    .select(['id', 'name', 'postcode'])
    .where('providerId', '=', actor.orgId)
    .orderBy('name')
    .execute();
  const roles = await db
    .selectFrom('role')
    .select(['id', 'name', 'everydayNames'])
    .where('tenantId', '=', tenantId)
    .execute();
  return {
    site: finder('Site', sites, ({ name, postcode }) => [postcode, name + postcode], {
      none: 'is not the name or postcode of one of your sites',
      several: 'Write its name and then its postcode',
    }),
    role: finder(
      'Role',
      roles,
      ({ id, name, everydayNames }) => [id, `${name}s`, ...everydayNames],
      {
        none: 'is not on the list of roles. Write it as Post request does',
        several: 'Write the one that you mean',
      },
    ),
    firstSite: sites[0]?.name ?? 'Your site',
  };
}
