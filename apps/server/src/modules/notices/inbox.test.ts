import { noticeRoutes } from '@flexshift/contract/notices';
import { expect, test } from 'vitest';
import { startWorld } from '#test/world';
import { notify } from './notify';

const { feed, list, markRead } = noticeRoutes;

test('an inbox pages, feeds its unread notices, and is marked by its owner alone', async () => {
  const world = await startWorld();
  const [owner, other] = [await world.seeker(), await world.seeker()];
  const send = (title: string) =>
    notify(world.context(), [owner.id], { kind: 'pay', title, body: '' });
  const unread = async () => (await owner.call(feed)).items.map(({ title }) => title);
  for (const title of ['One', 'Two', 'Three']) await send(title);

  const page = await owner.call(list, { limit: 2 });
  expect((await owner.call(list, { cursor: page.nextCursor! })).items).toMatchObject([
    { title: 'One', isRead: false },
  ]);
  const [three, two] = page.items;
  await other.call(markRead, { id: three!.id, andEarlier: true });
  expect(await other.call(feed)).toEqual({ items: [], unread: 0 });

  await owner.call(markRead, { id: two!.id });
  expect(await unread()).toEqual(['Three', 'One']);
  await send('Four');
  await owner.call(markRead, { id: three!.id, andEarlier: true });
  expect(await unread()).toEqual(['Four']);
});
