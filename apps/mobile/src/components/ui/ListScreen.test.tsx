import { noticeRoutes } from '@flexshift/contract/notices';
import { act, screen } from '@testing-library/react-native';
import { cacheFor } from '@/services/api/query-cache';
import { currentSession } from '@/services/session';
import { freshDevice, launch } from '@/test/launch';

const inboxOf = (...titles) => ({
  items: titles.map((title, id) => ({
    ...{ id, title, kind: 'pay', body: 'Made up', link: null },
    ...{ createdAt: '2027-01-12T09:00:00.000Z', isRead: true },
  })),
  nextCursor: null,
});

test("a row's size that arrives after the list has shrunk is ignored", async () => {
  const api = await freshDevice();
  api.on(noticeRoutes.list, inboxOf('First', 'Second', 'Third'));
  await launch('/inbox');
  let row = await screen.findByText('Third');
  while (!row.props.onLayout) row = row.parent;
  const { onLayout } = row.props;

  api.on(noticeRoutes.list, inboxOf('Only'));
  await act(() => cacheFor(currentSession.get()).client.invalidateQueries());
  await screen.findByText('Only');
  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 90 } } })).not.toThrow();
});
