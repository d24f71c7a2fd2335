import { requestRoutes } from '@flexshift/contract/requests';
import { expect, test } from 'vitest';
import { addSite } from '#modules/providers/add-site';
import { startWorld } from '#test/world';

const { upload, template, list, cancel } = requestRoutes;
const HEADER = 'Site,Role,Date,Start,End,Headcount';
const night = (date: string) => `Test Depot,Warehouse operative,${date},20:00,08:00,2`;
const csv = (...lines: string[]) => ({ file: Buffer.from(lines.join('\r\n')), commit: true });
const posted = async (world) => (await world.provider.call(list)).items;

test('dates are read day first, a night ends the next day, and one bad row stops them all', async () => {
  const world = await startWorld();
  const good = [HEADER, night('03/02/2027'), night('13/02/2027')];
  const reply = await world.provider.call(upload, csv(...good, night('31/02/2027')));
  expect(reply).toMatchObject({ ready: 2, errors: 1, imported: 0 });
  expect(reply.rows[0]).toMatchObject({
    row: 3,
    state: 'error',
    summary: expect.stringContaining('31/02/2027'),
  });
  expect(await world.provider.call(upload, { ...csv(...good), commit: false })).toMatchObject({
    ready: 2,
    imported: 0,
  });
  expect(await posted(world)).toEqual([]);

  await world.provider.call(upload, csv(...good));
  expect(await posted(world)).toMatchObject([
    { startsAt: '2027-02-03T20:00:00.000Z', endsAt: '2027-02-04T08:00:00.000Z', needed: 2 },
    { startsAt: '2027-02-13T20:00:00.000Z', endsAt: '2027-02-14T08:00:00.000Z', needed: 2 },
  ]);
});

test('a file sent twice, even at once or saved another way, posts each row once', async () => {
  const world = await startWorld();
  const file = csv(HEADER, night('03/02/2027'), night('03/02/2027'));
  const replies = await Promise.all(
    [file, file].map((input) => world.provider.call(upload, input)),
  );
  expect(replies.map((reply) => reply.imported).sort()).toEqual([0, 2]);

  const resaved = csv(
    '\uFEFFFebruary nights',
    '',
    'HEADCOUNT;location;Job;Shift date;From;To',
    '2;ls14ap;warehouse operatives;3 Feb 27;8:00 PM;08:00:00',
    ';;;;;',
    '2;test depot;warehouse-operative;2027-02-04;20:00;8:00',
  );
  expect(await world.provider.call(upload, resaved)).toMatchObject({
    skipped: 1,
    imported: 1,
    errors: 0,
  });

  await world.provider.call(cancel, (await posted(world))[0]);
  expect(await world.provider.call(upload, file)).toMatchObject({ skipped: 1, imported: 1 });
});

test("each row's fault is named, and another provider's site is unknown", async () => {
  const world = await startWorld();
  const other = await world.newProvider({}, 'G12 8QQ');
  await addSite(world.context(), world.provider.providerId, {
    name: 'Annexe',
    postcode: 'LS1 4AP',
  });
  const { rows } = await world.provider.call(
    upload,
    csv(
      HEADER,
      'G12 8QQ,Cleaner,03/02/2027,09:00,17:00,1',
      'LS1 4AP,Cleaner,03/02/2027,09:00,17:00,1',
      'Annexe,Astronaut,03/02/2027,09:00,17:00,1',
      'Annexe,Cleaner,03/02/2026,09:00,17:00,1',
      'Annexe,Cleaner,03/02/2027,09:00,09:00,1',
      'Annexe,Cleaner,03/02/2027,09:00,17:00,201',
    ),
  );
  expect(rows.map((row) => row.summary)).toEqual([
    'Site "G12 8QQ" is not the name or postcode of one of your sites',
    'Site "LS1 4AP" could be Annexe or Test Depot. Write its name and then its postcode',
    'Role "Astronaut" is not on the list of roles. Write it as Post request does',
    'The start must be in the future',
    'A shift can be 16 hours at most',
    'Headcount must be 200 or less',
  ]);
  expect(
    (await other.refusal(upload, csv(HEADER, ...Array(5001).fill(night('03/02/2027'))))).message,
  ).toContain('more than 5,000 rows');
});

test('a break written in hours is refused, not read as minutes', async () => {
  const world = await startWorld();
  const { rows } = await world.provider.call(
    upload,
    csv(`${HEADER},Break`, `${night('03/02/2027')},1`, `${night('04/02/2027')},30 mins`),
  );
  expect(rows.map((row) => row.summary)).toEqual([
    'Break minutes "1" is not a number of minutes, like 30',
    expect.stringContaining('£448.50'),
  ]);
});

test('the template uploads as it is', async () => {
  const world = await startWorld();
  const { bytes } = await world.provider.call(template);
  expect(await world.provider.call(upload, { file: bytes, commit: true })).toMatchObject({
    imported: 1,
  });
});

test.each(['Break mins', 'Unpaid break minutes', 'Break length', 'Breaks'])(
  'a break headed "%s" is read, and shown in the preview',
  async (heading) => {
    const world = await startWorld();
    const file = csv(`${HEADER},${heading}`, `${night('04/02/2027')},30`);
    expect((await world.provider.call(upload, file)).rows).toMatchObject([
      { summary: expect.stringContaining('next day, 30 min unpaid break. 2 people, £448.50') },
    ]);
  },
);

test('the preview names each column that holds something and is not read', async () => {
  const world = await startWorld();
  const file = csv(`${HEADER},Lunch,Spare,Notes`, `${night('04/02/2027')},30,,Hoist trained`);
  expect(await world.provider.call(upload, { ...file, commit: false })).toMatchObject({
    ready: 1,
    unread: ['Lunch', 'Notes'],
  });
});
