import { serializeNewest } from './saved-queries';

async function keptOf(queries) {
  const text = await serializeNewest({ clientState: { queries } }, () => false);
  return { text, kept: JSON.parse(text).clientState.queries };
}

test('what is saved fits the 2 MB that Android can read back, newest first', async () => {
  const { text, kept } = await keptOf(
    Array.from({ length: 50 }, (_, age) => ({
      queryKey: [age],
      state: { data: '語'.repeat(age === 1 ? 900_000 : 40_000), dataUpdatedAt: -age },
    })),
  );
  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  expect(kept.slice(0, 3).map(({ queryKey }) => queryKey)).toEqual([[0], [2], [3]]);
});

test('only the start of a long list is saved', async () => {
  const pages = Array.from({ length: 100 }, (_, page) => page);
  const { kept } = await keptOf([
    { queryKey: ['/shifts', {}, 'pages'], state: { data: { pages, pageParams: pages } } },
  ]);
  expect(kept[0].state.data).toEqual({ pages: [0, 1, 2, 3, 4], pageParams: [0, 1, 2, 3, 4] });
});
