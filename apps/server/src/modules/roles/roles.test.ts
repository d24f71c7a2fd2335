import { roleRoutes } from '@flexshift/contract/roles';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { migrations } from '#migrations/index';
import { startWorld } from '#test/world';
import { roleCatalogue } from './catalogue';
import firstRoles from './catalogue.json' with { type: 'json' };

const fields = {
  name: 'Ghillie’s Helper',
  sector: 'Farm',
  socCode: '5119',
  qualifications: [],
  everydayNames: ['beater'],
  compensatoryRest: false,
};

test("a coordinator adds and renames a role, in the agency's catalogue alone", async () => {
  const { coordinator, provider, workspace } = await startWorld();
  const { id } = await coordinator.call(roleRoutes.create, fields);
  expect(id).toBe('ghillies-helper');
  await coordinator.call(roleRoutes.update, { ...fields, id, name: 'Estate hand' });

  const [found] = (await provider.call(roleRoutes.list, { q: 'beaters' })).items;
  expect(found).toMatchObject({ id, name: 'Estate hand', matchedName: 'beater' });
  const theirs = await (await workspace()).admin.call(roleRoutes.list);
  expect(theirs.items.length).toBeGreaterThan(60);
  expect(theirs.items.map((role) => role.id)).not.toContain(id);

  expect((await coordinator.refusal(roleRoutes.create, fields)).code).toBe('role_exists');
  expect(
    (await coordinator.refusal(roleRoutes.update, { ...fields, id, name: 'CLEANER' })).code,
  ).toBe('role_exists');
  expect((await coordinator.refusal(roleRoutes.update, { ...fields, id: 'nobody' })).status).toBe(
    404,
  );
  expect((await provider.refusal(roleRoutes.create, fields)).status).toBe(403);
});

test("a workspace's admin adds a role to its own catalogue alone", async () => {
  const { coordinator, workspace } = await startWorld();
  const { admin, employee } = await workspace();
  const idsSeenBy = async (person) =>
    (await person.call(roleRoutes.list)).items.map((role) => role.id);
  await idsSeenBy(admin);
  const { id } = await admin.call(roleRoutes.create, fields);
  expect(await idsSeenBy(admin)).toContain(id);
  expect(await idsSeenBy(coordinator)).not.toContain(id);
  expect((await (await employee()).refusal(roleRoutes.create, fields)).status).toBe(403);
});

test('an agency set up with the first catalogue gains the later names, and keeps its own edits', async () => {
  const { coordinator, db } = await startWorld();
  const edits = {
    cleaner: ['scrubber', 'Coffee bar'],
    welder: Array.from({ length: 59 }, (_, n) => `welder ${n}`),
  };
  for (const role of firstRoles)
    await coordinator.call(roleRoutes.update, {
      ...role,
      everydayNames: edits[role.id] ?? role.everydayNames,
    });
  await sql.raw(migrations['036-later-role-names']).execute(db);

  const { items } = await coordinator.call(roleRoutes.list);
  const namesOf = (id, roles = items) => roles.find((role) => role.id === id).everydayNames;
  expect(namesOf('plumber')).toEqual(namesOf('plumber', roleCatalogue));
  expect(namesOf('cleaner').slice(0, 3)).toEqual([...edits.cleaner, 'cleaning assistant']);
  expect(namesOf('cleaner')).not.toContain('office cleaner');
  expect(namesOf('barista')).not.toContain('coffee bar');
  expect(namesOf('welder')).toEqual([...edits.welder, 'weld']);
});
