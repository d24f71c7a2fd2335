import { readdirSync } from 'node:fs';
import { authRoutes } from '@flexshift/contract/auth';
import { accountRoles } from '@flexshift/contract/core/route';
import { screen, waitFor } from '@testing-library/react-native';
import { account, freshDevice, launch } from '@/test/launch';
import { sampleReply } from '@/test/samples';
import { mapFor } from '../app-map';
import { screens } from '.';

const contract = `${__dirname}/../../../../../packages/contract/src`;
const routes = readdirSync(contract)
  .filter((file) => /^[\w-]+\.ts$/.test(file))
  .flatMap((file) => Object.entries(require(`${contract}/${file}`)))
  .filter(([name]) => name.endsWith('Routes'))
  .flatMap(([, group]) => Object.values(group));

const accounts = [
  null,
  ...accountRoles.map((role) => account({ role })),
  account({ workerStatus: null }),
  account({ workerStatus: 'submitted' }),
  account({ role: 'provider', providerStatus: null }),
];

const opens = (me, name) => {
  const { tabs, stacked } = mapFor(me, screens);
  return stacked.includes(name) || tabs.some((tab) => tab.screen === name && !tab.isLocked);
};

test('no two screens of one account share an address', () => {
  for (const me of accounts) {
    const paths = Object.values(mapFor(me, screens).screens).map(({ path }) =>
      path.replace(/:\w+/g, ':'),
    );
    expect(paths).toEqual([...new Set(paths)]);
  }
});

test.each(Object.keys(screens))(
  '%s renders what the contract says it may be sent',
  async (name) => {
    const me = accounts.find((candidate) => opens(candidate, name));
    expect(me).toBeDefined();
    const api = await freshDevice(me);
    for (const route of routes) {
      if (route.reply !== 'file' && route !== authRoutes.me) api.on(route, sampleReply(route));
    }

    await launch(`/${screens[name].path.replace(/:\w+/g, '2027-01-14')}`);
    await waitFor(() => expect(screen.queryAllByTestId('loading')).toHaveLength(0));

    expect(screen.UNSAFE_getByType((await screens[name].load()).default)).toBeTruthy();
    expect(screen.queryByText(/stopped working|could not (load|be downloaded)/)).toBeNull();
  },
);
