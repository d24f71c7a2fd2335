import { qualifications } from '@flexshift/rules/vocabulary';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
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

/** Drops, doubles, swaps or replaces a letter in the middle of the longest word. */
function withTypo(text, kind) {
  const [word] = text.split(' ').sort((a, b) => b.length - a.length);
  if (word.length < 5) return text;
  const at = Math.floor(word.length / 2);
  const [a, b] = word.slice(at);
  return text.replace(
    word,
    word.slice(0, at) + [b, a + a + b, b + a, 'e' + b][kind % 4] + word.slice(at + 2),
  );
}

/** Model-written apart from the catalogue, and never used to change it. */
const everydayQueries = Object.entries({
  'warehouse-operative':
    'warehous jobs|wharehouse|amazon warehouse|warehouse nights|wh operative|distribution warehouse staff',
  'picker-packer': 'picking and packing|pick pack|order pickers|picker/packer',
  'forklift-driver':
    'folk lift driver|f.l.t|forklift truck operator|counter balance driver|forklifts',
  'parcel-sorter': 'royal mail sorting|sorting parcels|post man',
  'delivery-driver':
    'van driving|parcel courier|delivary driver|supermarket delivery driver|multidrop',
  'hgv-class-1-driver': 'hgv1|class one driver|artic lorry|c+e driver',
  'hgv-class-2-driver': 'hgv 2|class2|rigid truck driver',
  'bus-coach-driver': 'mini bus|coach driving|pcv licence',
  'care-assistant': 'carers|care asistant|looking after elderly|old peoples home|caring',
  'support-worker': 'suport worker|disability support|autism carer',
  'healthcare-assistant': 'health care assistant|nhs hca|band 2 healthcare|nursing aux',
  'registered-nurse': 'nursing|qualified nurse|rgn nights|nurce',
  'mental-health-nurse': 'rmn nurse|psychiatry nurse',
  'kitchen-porter': 'washing dishes|potwasher|kitchin porter|kitchen help',
  'chef-de-partie': 'cheff|sous-chef|agency chef|pub chef',
  'waiting-staff': 'waitressing|waiting on|table service|resturant',
  bartender: 'bar tender|pub work|barstaff|behind the bar',
  barista: 'barrista|coffee|café',
  'room-attendant': 'house keeping|hotel housekeeper|room cleaner',
  'retail-assistant': 'shop jobs|sales associate|retail staff|clothes shop',
  'checkout-operator': 'on the tills|checkouts|casheir',
  'shelf-stacker': 'stacking shelves|stock replenisher|shelf filling',
  cleaner: 'cleanner|evening cleaning|office cleaning|cleaning lady|part time cleaner',
  'refuse-collector': 'bin men|bin collection|recycling',
  'event-steward': 'football steward|festivals|events|stewards',
  'security-officer': 'secuirty|sia guard|night security|site security',
  'door-supervisor': 'door man|nightclub bouncer',
  'construction-labourer': 'labouring|site work|cscs labourer|laborers',
  'plant-operator': 'mini digger|360 excavator operator|tele handler',
  electrician: 'electrical|sparkie|electrican',
  'production-operative': 'factory jobs|production|factory operative|factroy',
  'machine-operator': 'cnc operator|machine operative',
  'fruit-picker': 'picking strawberries|harvesting|veg picking',
  'farm-worker': 'farm jobs|milking cows|farm labour',
  gardener: 'landscaping|gardner|lawn mowing',
  administrator: 'office admin|adminstrator|clerical assistant',
  receptionist: 'recepionist|gp receptionist|front desk clerk',
  'call-centre-agent': 'callcentre|call centre advisor|answering phones',
}).flatMap(([id, texts]) => texts.split('|').map((text) => ({ id, text })));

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
  ])('%s finds %s first', (text, id) => expect(match(text)[0].role.id).toBe(id));

  test('a precise name means one role, a broad word several, and other work none', () => {
    expect(meant('kitchen porter')).toEqual(['kitchen-porter']);
    expect(meant('hgv').sort()).toEqual(['hgv-class-1-driver', 'hgv-class-2-driver']);
    expect(meant('astronaut')).toEqual([]);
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
    const mistyped = everydayQueries.map(({ id, text }, n) => ({ id, text: withTypo(text, n) }));
    const [asTyped, withTypos] = [shareOf(everydayQueries, found), shareOf(mistyped, found)];
    context.annotate(JSON.stringify({ queries: everydayQueries.length, asTyped, withTypos }));
    expect(asTyped).toBeGreaterThanOrEqual(0.9);
    expect(withTypos).toBeGreaterThanOrEqual(0.8);
  });

  // A group's titles include trades that no role here covers, such as bell hanger, so this is the
  // harsher measure. The even rows were used for tuning, and only the odd rows are scored.
  test('most official job titles find a role of their occupation group', (context) => {
    const codes = new Set(roleCatalogue.map(({ socCode }) => socCode));
    const titles = referenceRows(context, 'jobs/soc2020_related_titles.csv')
      .filter((row) => codes.has(row.soc2020))
      .filter((_, row) => row % 2 === 1);
    const share = shareOf(titles, ({ title, soc2020 }) =>
      topThree(title).some(({ socCode }) => socCode === soc2020),
    );
    context.annotate(JSON.stringify({ titles: titles.length, share }));
    expect(share).toBeGreaterThanOrEqual(0.85);
  });
});
