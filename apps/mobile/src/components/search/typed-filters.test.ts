import { typedFilters } from './typed-filters';

const today = '2027-01-13';

test.each([
  ['Warehouse nights', { role: 'Warehouse', times: ['night'] }],
  ['part time jobs near me', { role: '', kinds: ['partTime'], miles: 10 }],
  ['cleaning in ls6 2ue', { role: 'cleaning', postcode: 'ls6 2ue', sort: 'nearest' }],
  ['mornings or evenings', { role: '', times: ['morning', 'night'] }],
  ['bar work tomorrow or today', { role: 'bar', from: today, to: '2027-01-14' }],
  ['nightclub steward', null],
  ['7.5t driver', null],
])('%s', (text, criteria) => {
  expect(typedFilters(text, today)).toEqual(criteria);
});
