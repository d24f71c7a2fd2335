import { roleRoutes } from '@flexshift/contract/roles';
import { expect, test } from 'vitest';
import { startWorld } from '#test/world';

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
