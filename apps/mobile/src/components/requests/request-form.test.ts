import { draftOf } from './request-form';

const form = {
  siteId: '00000003-0000-4000-8000-000000000001',
  role: 'care-assistant',
  headcount: 2,
  term: 'longTerm',
  date: '2027-02-01',
  startTime: '20:00',
  endTime: '08:00',
  repeat: 'weekdays',
  weekdays: [6, 7],
  on: 4,
  off: 4,
  ongoing: false,
  until: '2027-03-01',
  skip: [],
};

test('a pattern starts on the first chosen weekday, and its night ends the next morning', () => {
  expect(draftOf(form)).toMatchObject({
    start: '2027-02-06T20:00:00.000Z',
    end: '2027-02-07T08:00:00.000Z',
    pattern: { weekdays: [6, 7], until: '2027-03-01' },
  });
});

test('fields that are out of sight neither block a request nor go with it', () => {
  expect(draftOf({ ...form, repeat: 'rotation', weekdays: [], ongoing: true })?.pattern).toEqual({
    rotation: { on: 4, off: 4 },
    skip: [],
    until: null,
  });
  const oneOff = draftOf({ ...form, term: 'oneOff', on: 99, byApplication: true });
  expect(oneOff?.start).toBe('2027-02-01T20:00:00.000Z');
  expect(oneOff).not.toHaveProperty('pattern');
  expect(oneOff).not.toHaveProperty('byApplication');
});

test('a long-term request needs its days, and an end or to be ongoing', () => {
  expect(draftOf({ ...form, weekdays: [] })).toBeNull();
  expect(draftOf({ ...form, until: '' })).toBeNull();
});
