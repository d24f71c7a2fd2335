import { createHash } from 'node:crypto';
import { qualifications } from '@flexshift/rules/vocabulary';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import heldOutQueries from '../../../test/held-out-role-queries.json' with { type: 'json' };
import roleQueries from '../../../test/role-queries.json' with { type: 'json' };
import { referenceRows } from '../../../../../test/reference-data';
import { roleCatalogue } from './catalogue';
import { createRoleMatcher, meantAmong } from './role-matcher';

const match = createRoleMatcher(roleCatalogue);
const topThree = (text) =>
  match(text)
    .slice(0, 3)
    .map(({ role }) => role);
const meant = (text) => meantAmong(match(text)).map(({ role }) => role.id);
const shareOf = (items, passes) => items.filter(passes).length / items.length;

/** Model-written after the catalogue and the matcher. Never change either to suit one of them. */
const everydayQueries = Object.entries(roleQueries).flatMap(([id, texts]) =>
  texts.map((text) => ({ id, text })),
);

/** Drops, doubles, swaps, replaces or adds a letter, anywhere in a word of four letters or more. */
function withTypo(text, [place, kind, letter]) {
  const places = [...text.matchAll(/[a-z]{4,}/gi)].flatMap((word) =>
    Array.from(word[0], (_, at) => word.index + at),
  );
  if (places.length === 0) return text;
  const at = places[place % places.length];
  const [a, b = ''] = text.slice(at);
  const other = String.fromCharCode(97 + letter);
  const slips = [b, a + a + b, b + a, other + b, a + other + b];
  return text.slice(0, at) + slips[kind] + text.slice(at + 2);
}
const typos = fc.tuple(fc.nat(999), fc.nat(4), fc.nat(25));

/** The other half may be studied. Look at no title of this half, or it stops being a test. */
const isHeldOut = ({ title }) => createHash('sha256').update(title).digest()[0] % 2 === 1;

describe('the role catalogue', () => {
  test('has unique slugs, known qualifications and real occupation codes', (context) => {
    expect(new Set(roleCatalogue.map(({ id }) => id)).size).toBe(roleCatalogue.length);
    const codes = referenceRows(context, 'jobs/soc2020_related_titles.csv').map(
      (row) => row.soc2020,
    );
    for (const role of roleCatalogue) {
      expect(qualifications).toEqual(expect.arrayContaining(role.qualifications));
      expect(codes).toContain(role.socCode);
    }
  });
});

describe('matching role text', () => {
  test('every role comes first for its own name', () => {
    for (const role of roleCatalogue) expect(match(role.name)[0].role.id).toBe(role.id);
  });

  test.each([
    ['FLT', 'forklift-driver'],
    ['fork lift', 'forklift-driver'],
    ['wareh', 'warehouse-operative'],
    ['CLEANERS', 'cleaner'],
    ['wiater', 'waiting-staff'],
    ["driver's mate", 'drivers-mate'],
    ['shef', 'chef-de-partie'],
    ['electrishun', 'electrician'],
    ['cleanerjobs', 'cleaner'],
    ['ware howse', 'warehouse-operative'],
    ['hgv2', 'hgv-class-2-driver'],
    ['part time warehouse nigths near me', 'warehouse-operative'],
    ['driver jobs in derby', 'delivery-driver'],
    ['night porter', 'hotel-porter'],
  ])('%s finds %s first', (text, id) => expect(match(text)[0].role.id).toBe(id));

  test('a precise name means one role, a broad word several, and other work none', () => {
    expect(meant('kitchen porter')).toEqual(['kitchen-porter']);
    expect(meant('hgv').sort()).toEqual(['hgv-class-1-driver', 'hgv-class-2-driver']);
    expect(meant('construction')).toHaveLength(12);
    for (const text of ['astronaut', 'lawyer', 'train driver', 'xyzzy', 'part time jobs near me'])
      expect(meant(text), text).toEqual([]);
  });

  test("an agency's own role wins over work that the catalogue lacks", () => {
    const own = { id: 'cabbie', name: 'Cabbie', sector: 'Driving', everydayNames: ['taxi driver'] };
    expect(createRoleMatcher([...roleCatalogue, own])('taxi driver')[0].role).toBe(own);
  });

  test('any text gives an ordered answer', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        const closeness = match(text).map((found) => found.closeness);
        expect(closeness).toEqual(closeness.toSorted((a, b) => b - a));
        expect(closeness.every(Number.isFinite)).toBe(true);
      }),
    );
  });

  test('nine in ten everyday queries find their role in the top three', (context) => {
    const found = ({ id, text }) => topThree(text).some((role) => role.id === id);
    const slips = fc.sample(fc.noBias(typos), everydayQueries.length);
    const mistyped = everydayQueries.map(({ id, text }, n) => ({
      id,
      text: withTypo(text, slips[n]),
    }));
    const [asTyped, withTypos] = [shareOf(everydayQueries, found), shareOf(mistyped, found)];
    context.annotate(JSON.stringify({ queries: everydayQueries.length, asTyped, withTypos }));
    expect(asTyped).toBeGreaterThanOrEqual(0.9);
    expect(withTypos).toBeGreaterThanOrEqual(0.9);
  });

  // Model-written and model-labelled from the roles' display names alone. Take no name from them.
  test('nine in ten held-out queries, typos included, find a right role in the top three', (context) => {
    const queries = Object.entries(heldOutQueries);
    const share = shareOf(queries, ([text, ids]) =>
      topThree(text).some(({ id }) => ids.includes(id)),
    );
    context.annotate(JSON.stringify({ queries: queries.length, share }));
    expect(share).toBeGreaterThanOrEqual(0.9);
  });

  // A group's titles include trades that no role here covers, so this is the harsher measure.
  test('most official job titles find a role of their occupation group', (context) => {
    const codes = new Set(roleCatalogue.map(({ socCode }) => socCode));
    const titles = referenceRows(context, 'jobs/soc2020_related_titles.csv')
      .filter((row) => codes.has(row.soc2020))
      .filter(isHeldOut);
    const share = shareOf(titles, ({ title, soc2020 }) =>
      topThree(title).some(({ socCode }) => socCode === soc2020),
    );
    context.annotate(JSON.stringify({ titles: titles.length, share }));
    expect(share).toBeGreaterThanOrEqual(0.85);
  });
});
