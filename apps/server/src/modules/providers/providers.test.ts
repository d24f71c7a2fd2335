import { authRoutes } from '@flexshift/contract/auth';
import { providerRoutes, siteRoutes } from '@flexshift/contract/providers';
import { requestRoutes } from '@flexshift/contract/requests';
import { expect, test } from 'vitest';
import { ROLE, startWorld } from '#test/world';

const business = {
  companyName: 'Test Bakery',
  companyNumber: 'sc 123456',
  contactName: 'Pat Test',
  contactPhone: '0113 496 0000',
  billingEmail: 'Bills@Test.Example',
  billingAddress: '2 Test Street',
};
const site = { name: 'Ovens', postcode: 'ls14ap' };
const requestAt = (siteId: string) => ({
  ...{ siteId, role: ROLE, headcount: 1, term: 'oneOff' as const, urgent: false },
  ...{ start: '2027-01-12T09:00', end: '2027-01-12T17:00' },
});

test('a business can post only once it is approved, at a rate that covers pay', async () => {
  const world = await startWorld();
  const { coordinator } = world;
  const owner = await world.person('provider');
  const faultOf = async (change: object) =>
    Object.keys(
      (await owner.refusal(providerRoutes.onboard, { ...business, sites: [site], ...change }))
        .fields,
    );
  expect(await faultOf({ companyNumber: '1234567' })).toEqual(['companyNumber']);
  expect(await faultOf({ sites: [] })).toEqual(['sites']);
  expect(await faultOf({ sites: [site, { ...site, name: 'OVENS' }] })).toEqual(['sites[1].name']);
  expect(await faultOf({ sites: [site, { name: 'Nowhere', postcode: 'QQ9 9QQ' }] })).toEqual([
    'sites[1].postcode',
  ]);
  expect((await owner.call(authRoutes.me)).providerStatus).toBeNull();

  const { id, ...registered } = await owner.call(providerRoutes.onboard, {
    ...business,
    sites: [site],
  });
  expect(registered).toMatchObject({
    companyNumber: 'SC123456',
    billingEmail: 'bills@test.example',
    approved: false,
  });
  expect((await owner.refusal(providerRoutes.onboard, { ...business, sites: [site] })).code).toBe(
    'already_registered',
  );
  const { items } = await owner.call(siteRoutes.list);
  expect(items).toMatchObject([{ postcode: 'LS1 4AP' }]);
  const request = requestAt(items[0]!.id);
  expect((await owner.refusal(requestRoutes.post, request)).code).toBe('provider_not_approved');

  const waiting = async () =>
    (await coordinator.call(providerRoutes.list, { awaitingApproval: true })).items.length;
  await coordinator.call(providerRoutes.decline, { id, reason: 'That number is another company' });
  expect(await waiting()).toBe(0);
  await owner.call(providerRoutes.update, { id, ...business, companyNumber: '07654321' });
  expect(await waiting()).toBe(1);

  expect((await owner.refusal(providerRoutes.approve, { id, allInRatePence: 2000 })).status).toBe(
    403,
  );
  expect(
    (await coordinator.refusal(providerRoutes.approve, { id, allInRatePence: 195 })).code,
  ).toBe('rate_too_low');
  await coordinator.call(providerRoutes.approve, { id, allInRatePence: 2000 });
  await owner.call(requestRoutes.post, request);
  expect((await owner.refusal(providerRoutes.update, { id, ...business })).code).toBe(
    'already_verified',
  );
});

test("a role's own rate applies to new shifts, and those already posted keep theirs", async () => {
  const { provider, coordinator, db } = await startWorld();
  const id = provider.providerId;
  const post = () => provider.call(requestRoutes.post, requestAt(provider.siteId));
  await post();
  await coordinator.call(providerRoutes.setRate, { id, role: ROLE, allInRatePence: 2200 });
  await coordinator.call(providerRoutes.setRate, { id, allInRatePence: 2050 });
  await post();
  expect((await provider.call(providerRoutes.get, { id })).roleRates).toMatchObject([
    { role: ROLE, allInRatePence: 2200 },
  ]);
  await coordinator.call(providerRoutes.removeRate, { id, role: ROLE });
  await post();
  const shifts = await db
    .selectFrom('shift')
    .select('chargePence')
    .orderBy('chargePence')
    .execute();
  expect(shifts.map((shift) => shift.chargePence)).toEqual([1950, 2050, 2200]);
});

test('a provider changes only its own sites, and cannot move or remove one that has work', async () => {
  const world = await startWorld();
  const { provider, coordinator } = world;
  const other = await world.newProvider({ companyName: 'Other Ltd' }, 'M1 1AE');
  for (const [route, input] of [
    [providerRoutes.get, { id: provider.providerId }],
    [providerRoutes.update, { id: provider.providerId, ...business }],
    [siteRoutes.add, { providerId: provider.providerId, ...site }],
    [siteRoutes.update, { id: provider.siteId, ...site }],
    [siteRoutes.remove, { id: provider.siteId }],
  ] as const)
    expect((await other.refusal(route, input)).status).toBe(404);
  expect((await other.call(siteRoutes.list, { providerId: provider.providerId })).items).toEqual(
    [],
  );
  for (const q of ['other depot', 'm11ae'])
    expect((await coordinator.call(siteRoutes.list, { q })).items).toMatchObject([
      { providerName: 'Other Ltd' },
    ]);

  const { id } = await provider.call(siteRoutes.add, site);
  expect(
    await provider.call(siteRoutes.update, { id, name: 'Ovens', postcode: 'BS1 4DJ' }),
  ).toMatchObject({ postcode: 'BS1 4DJ' });
  expect(
    (await provider.refusal(siteRoutes.update, { id, ...site, name: 'test depot' })).code,
  ).toBe('site_name_taken');
  await provider.call(requestRoutes.post, requestAt(id));
  expect((await provider.refusal(siteRoutes.update, { id, ...site })).code).toBe('site_in_use');
  expect((await provider.refusal(siteRoutes.remove, { id })).code).toBe('site_in_use');
  await provider.call(siteRoutes.update, { id, name: 'Big ovens', postcode: 'BS1 4DJ' });
  await provider.call(siteRoutes.remove, { id: provider.siteId });
  expect((await provider.call(siteRoutes.list)).items).toMatchObject([{ name: 'Big ovens' }]);
});

test("a workspace's clients need only a name and a rate, and are its own", async () => {
  const world = await startWorld();
  const { admin } = await world.workspace();
  const client = await admin.call(providerRoutes.create, {
    companyName: 'Our kitchen',
    companyNumber: null,
    allInRatePence: 0,
  });
  await admin.call(siteRoutes.add, { providerId: client.id, ...site });
  expect(client.approved).toBe(true);
  expect((await admin.call(siteRoutes.list)).items).toMatchObject([
    { providerName: 'Our kitchen' },
  ]);
  expect((await world.coordinator.refusal(providerRoutes.get, { id: client.id })).status).toBe(404);
});
