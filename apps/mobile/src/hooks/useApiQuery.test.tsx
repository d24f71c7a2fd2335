import { noticeRoutes } from '@flexshift/contract/notices';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ScreenContext } from '@/contexts/ScreenContext';
import { restoreSession } from '@/services/session';
import { createStore } from '@/services/store';
import { freshDevice } from '@/test/launch';
import { useApiList } from './useApiQuery';

const PAGE = 30;

/** A list of 1,000 rows, of which the reader has loaded some pages. */
async function listOf(pages) {
  const api = await freshDevice();
  await restoreSession();
  const server = { version: 1, ids: Array.from({ length: 1000 }, (_, id) => id) };
  api.on(noticeRoutes.list, ({ cursor = -1 }) => {
    const ids = server.ids.filter((id) => id > Number(cursor)).slice(0, PAGE);
    const { version } = server;
    return { version, items: ids.map((id) => ({ id, version })), nextCursor: String(ids.at(-1)) };
  });
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const place = { isRoot: true, isFocused: createStore(true) };
  const { result } = renderHook(() => useApiList(noticeRoutes.list), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>
        <ScreenContext value={place}>{children}</ScreenContext>
      </QueryClientProvider>
    ),
  });
  const rows = () => result.current.data?.items ?? [];
  for (let page = 1; page <= pages; page++) {
    if (page > 1) await act(() => result.current.fetchNextPage());
    await waitFor(() => expect(rows()).toHaveLength(page * PAGE));
  }
  /** Changes every row on the server, and gives the number of calls that the refresh took. */
  async function write() {
    const before = api.callsTo(noticeRoutes.list).length;
    server.version++;
    await act(() => client.invalidateQueries());
    if (place.isFocused.get())
      await waitFor(() => expect(result.current.data.version).toBe(server.version));
    return api.callsTo(noticeRoutes.list).length - before;
  }
  return { result, rows, server, place, write };
}

test('a write refetches only the pages around the reader, who keeps their place', async () => {
  const { result, rows, server, write } = await listOf(20);
  act(() => result.current.showRows(400, 405));
  server.ids = server.ids.filter((id) => id !== 402);

  expect(await write()).toBe(4);
  expect(rows().slice(400, 404)).toEqual([400, 401, 403, 404].map((id) => ({ id, version: 2 })));

  await act(() => result.current.fetchNextPage());
  await waitFor(() => expect(rows()).toHaveLength(480));
  expect(rows().map(({ id }) => id)).toEqual(server.ids.slice(0, 480));
});

test('rows that a refetch passed over are fetched as the reader scrolls back to them', async () => {
  const { result, rows, write } = await listOf(10);
  act(() => result.current.showRows(280, 285));
  await write();
  expect(rows()[100].version).toBe(1);

  act(() => result.current.showRows(100, 105));
  await waitFor(() => expect(rows()[100].version).toBe(2));
});

test('a list that does not say what it shows is refetched whole', async () => {
  const { rows, write } = await listOf(4);
  expect(await write()).toBe(4);
  expect(rows().filter(({ version }) => version === 2)).toHaveLength(4 * PAGE);
});

test('a covered screen fetches nothing until it is shown again', async () => {
  const { rows, place, write } = await listOf(1);
  act(() => place.isFocused.set(false));
  expect(await write()).toBe(0);

  act(() => place.isFocused.set(true));
  await waitFor(() => expect(rows()[0].version).toBe(2));
});
