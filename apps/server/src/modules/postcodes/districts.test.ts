import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { milesBetween } from '@flexshift/rules/distance';
import { describe, expect, test } from 'vitest';
import { referenceFile } from '../../../../../test/reference-data';
import { placeByDistrict } from './districts';
import table from './districts.json' with { type: 'json' };

describe('placing a postcode by its district', () => {
  test.each([
    ['ls14ap', 'LS1 4AP', 'Leeds', 'england'],
    ['  l s 1  4 a p ', 'LS1 4AP', 'Leeds', 'england'],
    ['LS14', 'LS14', 'Seacroft', 'england'],
    ['ls1 4', 'LS1 4', 'Leeds', 'england'],
    ['LS1 4A', 'LS1 4', 'Leeds', 'england'],
    ['ls274', 'LS27 4', 'Morley', 'england'],
    ['sw1a1aa', 'SW1A 1AA', 'Westminster', 'england'],
    ['cf', 'CF', 'Cardiff', 'wales'],
    ['TR21 0AA', 'TR21 0AA', 'Isles of Scilly', 'england'],
    ['ZE1', 'ZE1', 'Lerwick', 'scotland'],
    ['bt48 6aa', 'BT48 6AA', 'Londonderry', 'northernIreland'],
  ])('reads %j as %s', (typed, postcode, locality, nation) => {
    expect(placeByDistrict(typed)).toMatchObject({ postcode, locality, nation });
  });

  test.each([
    ['CH1 1AA', 'england'],
    ['CH4 0AA', 'wales'],
    ['CH5 1AA', 'wales'],
    ['SY16 1AA', 'wales'],
    ['NP16 7AA', 'england'],
    ['TD15 1AA', 'england'],
    ['DG16 5AA', 'scotland'],
  ])('puts %s on the right side of the border', (postcode, nation) => {
    expect(placeByDistrict(postcode)?.nation).toBe(nation);
  });

  test('an unknown district of a known area falls back to the area', () => {
    expect(placeByDistrict('LS98 1AA')).toEqual({ ...placeByDistrict('LS'), postcode: 'LS98 1AA' });
  });

  test.each(['', 'Leeds', '12345', 'QQ1 1AA', 'JE2 3AB', 'IM1 1AA', 'D02 X285', 'constructor'])(
    'does not place %j',
    (text) => expect(placeByDistrict(text)).toBeNull(),
  );

  test('places 99% of official postcodes, half within 3 km and 95% within 12 km', (context) => {
    const listed = new Set(table.map(([code]) => code));
    const lines = gunzipSync(readFileSync(referenceFile(context, 'postcodes/units.csv.gz')))
      .toString()
      .trim()
      .split('\n')
      .slice(1);
    const kilometres = Float64Array.from(
      lines.filter((line) => listed.has(line.split(' ')[0])),
      (line) => {
        const [postcode, lat, lng] = line.split(',');
        return 1.609344 * milesBetween(placeByDistrict(postcode), { lat: +lat, lng: +lng });
      },
    ).sort();
    const measured = {
      placed: kilometres.length / lines.length,
      median: kilometres[Math.floor(kilometres.length / 2)],
      p95: kilometres[Math.floor(kilometres.length * 0.95)],
    };
    context.annotate(JSON.stringify(measured));

    expect(measured.placed).toBeGreaterThanOrEqual(0.99);
    expect(measured.median).toBeLessThanOrEqual(3);
    expect(measured.p95).toBeLessThanOrEqual(12);
  });
});
