import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { postcodeRoutes } from '@flexshift/contract/postcodes';
import { searchRoutes } from '@flexshift/contract/search';
import { afterAll, expect, test } from 'vitest';
import { startWorld } from '#test/world';
import { importPostcodes } from './import-postcodes';
import { readPostcodeFile } from './read-postcode-file';

const folder = mkdtempSync(join(tmpdir(), 'flexshift-postcodes-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(content, name = 'postcodes.csv') {
  writeFileSync(join(folder, name), content);
  return join(folder, name);
}

async function rowsOf(file) {
  const rows = [];
  for await (const row of readPostcodeFile(file)) rows.push(row);
  return rows;
}

// The coordinates are made up.
const CLEAN = 'postcode,lat,lng\nLS1 4AP,53.7,-1.5\nLS2 7EY,53.8,-1.5\n';

test.each([
  [
    'semicolons and decimal commas',
    'Postcode;Latitude;Longitude\r\nls14ap;53,7;-1,5\r\nLS2  7EY;53,8;-1,5',
  ],
  [
    'a title, blank rows and tabs',
    '\uFEFFOur list\n\nlong\tlat\tPost code\n-1.5\t53.7\tLS1 4AP\n\t\t\n-1.5\t53.8\tLS2 7EY\n',
  ],
  ['gzip', gzipSync(CLEAN), 'postcodes.csv.gz'],
])('a file with %s reads as a clean one does', async (_, content, name?) => {
  const expected = await rowsOf(fileOf(CLEAN));
  expect(expected).toHaveLength(2);
  expect(await rowsOf(fileOf(content, name))).toEqual(expected);
});

test("the ONS directory's nation wins over the district's, and its unplaced rows are left out", async () => {
  const rows = await rowsOf(
    fileOf(
      'pcd,pcds,ctry25cd,lat,long\nCH1 4QJ,CH1 4QJ,W92000004,53.2,-2.9\nJE2 3AB,JE2 3AB,L93000001,99.999999,0.000000\n',
    ),
  );
  expect(rows).toEqual([{ postcode: 'CH1 4QJ', nation: 'wales', lat: 53.2, lng: -2.9 }, null]);
});

test('an import is all or nothing, and moves sites and seekers to their exact points', async () => {
  const world = await startWorld();
  const seeker = await world.seeker();
  await world.shift('2027-01-12T09:00', '2027-01-12T17:00');
  const run = (content) => importPostcodes(world.context(), fileOf(content), () => {});

  await expect(
    run(`${CLEAN}${'LS3 1AA,53.8,-1.5\n'.repeat(20_000)}LS4 1AA,-1.5,53.8\n`),
  ).rejects.toThrow(/row 20004: .* not a point in the UK/);
  await expect(run('name,town\nA,B')).rejects.toThrow('needs a header row');
  expect(await seeker.call(searchRoutes.search)).toMatchObject({
    isApproximate: true,
    items: [{ miles: 0 }],
  });

  expect(await run(CLEAN)).toMatch('Moved 1 site and 1 worker');
  expect(await seeker.call(searchRoutes.search)).toMatchObject({
    isApproximate: false,
    items: [{ miles: 6.9 }],
  });
  expect((await seeker.call(searchRoutes.count, { miles: 5 })).count).toBe(0);
  expect(await seeker.call(postcodeRoutes.get, { postcode: 'ls14ap' })).toMatchObject({
    postcode: 'LS1 4AP',
    lat: 53.7,
    isApproximate: false,
  });
  expect(await seeker.call(postcodeRoutes.get, { postcode: 'ls1' })).toMatchObject({
    locality: 'Leeds',
    isApproximate: true,
  });
});
