import fc from 'fast-check';
import { expect, test } from 'vitest';
import { onPostgres } from './databases';
import { startDemoWorld } from './demo-world';
import { sampleInput } from './sample-input';
import { createCallFinder } from './working-call';

const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

const WRONG_TYPES = [null, true, [], {}, [[1]], [null], [{}], { a: 1 }, '', 0];
const ODD_TEXT = [
  ' ',
  '\0',
  '\ud800',
  "'; drop table account; --",
  '%_\\',
  '=1+1',
  '<b>Zoë Łąka 🙂</b>',
  '${path}',
  'x'.repeat(3000),
  '__proto__',
  '-1',
  '1e999',
];
const EXTREMES = [-1, 0.5, 2 ** 31, 2 ** 53, -(2 ** 53), 1e308];
const ODD_TIMES = [
  '1900-01-01',
  '2099-12-31',
  '2027-02-30',
  '1900-01-01T00:00',
  '2099-12-31T23:59',
  '2027-03-28T01:30',
  '2027-01-14T24:00',
  '2027-01-20T09:00+99:99',
  '00:00',
];
const ODD_CURSORS = [
  [],
  [1],
  ['\0'],
  ['\0', '\0'],
  [1e308, 1e308],
  [1.5],
  ['x', '00000000-0000-4000-8000-000000000000'],
  [1e308, '00000000-0000-4000-8000-000000000000'],
].map(cursorOf);

function oddValuesFor(name: string, usual: unknown): unknown[] {
  if (name === 'cursor') return [...ODD_CURSORS, ...WRONG_TYPES];
  if (name === 'file') return ['', '\0\0', '"', ',\n,\n'].map((text) => Buffer.from(text));
  const ofItsKind =
    typeof usual === 'number'
      ? EXTREMES
      : /^\d+[-:]\d\d/.test(String(usual))
        ? ODD_TIMES
        : ODD_TEXT;
  return [...WRONG_TYPES, ...ofItsKind, ...fc.sample(fc.jsonValue({ maxDepth: 2 }), 1)];
}

/** The value with one part at a time made odd, however deep. */
function* oddVersions(name: string, value: unknown): Generator<unknown> {
  yield* oddValuesFor(name, value);
  if (typeof value !== 'object' || value === null || name === 'file') return;
  for (const [key, child] of Object.entries(value)) {
    for (const odd of oddVersions(key, child))
      yield Array.isArray(value) ? [odd] : { ...value, [key]: odd };
  }
}

test.runIf(onPostgres())(
  'no route answers wrong types, extremes or odd text with a fault',
  { timeout: 600_000 },
  async () => {
    const demo = await startDemoWorld();
    const { find, send } = await createCallFinder(demo);
    const faults: string[] = [];
    for (const route of demo.routes) {
      const call = await find(route);
      if (call.status >= 500)
        faults.push(`${route.method} ${route.path} with ${JSON.stringify(call.input)}`);
      const everyField = sampleInput(route, {
        now: demo.services.clock.now(),
        idFor: () => call.account.id,
        optionals: true,
      });
      for (const name of Object.keys({ ...route.input?.fields, ...everyField })) {
        for (const odd of oddVersions(name, call.input[name] ?? everyField[name])) {
          // No client can put half a surrogate pair in a URL.
          if (route.path.includes(`:${name}`) && !String(odd).isWellFormed()) continue;
          const { statusCode } = await send({ ...call, input: { ...call.input, [name]: odd } });
          if (statusCode >= 500)
            faults.push(
              `${route.method} ${route.path} with ${name} = ${JSON.stringify(odd).slice(0, 120)}`,
            );
        }
      }
    }
    expect(faults).toEqual([]);
  },
);
