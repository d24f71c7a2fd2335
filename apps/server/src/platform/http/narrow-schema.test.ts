import { randomUUID } from 'node:crypto';
import { searchRoutes } from '@flexshift/contract/search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { modules } from '#modules/index';
import { sampleInput } from '#test/sample-input';
import { narrowing } from './narrow-schema';

function outcomeOf(schema, input) {
  try {
    return schema.validateSync(input, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    return error.errors;
  }
}

test('the optional fields that an input leaves out are dropped', () => {
  const schema = narrowing(searchRoutes.search.input)({ miles: 5, unknown: 1 });
  expect(Object.keys(schema.fields)).toEqual(['miles']);
});

test("whatever is left out or wrong, the outcome is the whole schema's, for every route", () => {
  const sampling = { now: '2027-01-04T09:00:00.000Z', idFor: () => randomUUID(), optionals: true };
  for (const { route } of modules.flatMap(({ handlers = [] }) => handlers)) {
    if (!route.input) continue;
    const schemaFor = narrowing(route.input);
    const fields = Object.entries(sampleInput(route, sampling)).map(([name, value]) => [
      name,
      fc.constantFrom(value, value, false, null, ''),
    ]);
    fc.assert(
      fc.property(
        fc.record(Object.fromEntries(fields), { requiredKeys: [], noNullPrototype: true }),
        (input) => {
          expect(outcomeOf(schemaFor(input), input)).toEqual(outcomeOf(route.input, input));
        },
      ),
      { numRuns: 30 },
    );
  }
});
