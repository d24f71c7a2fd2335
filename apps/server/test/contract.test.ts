import { expect, test } from 'vitest';
import { modules } from '#modules/index';
import { startWorld } from './world';

const files = import.meta.glob(
  ['../../../packages/contract/src/*.ts', '!**/demo.ts', '!**/*.test.ts'],
  { eager: true },
);
const declared = Object.values(files).flatMap((file) =>
  Object.entries(file)
    .filter(([name]) => name.endsWith('Routes'))
    .flatMap(([, routes]) => Object.values(routes)),
);
const nameOf = ({ method, path }) => `${method} ${path}`;

test('every route in the contract has exactly one handler', () => {
  const handled = modules
    .flatMap((module) => module.handlers ?? [])
    .map(({ route }) => nameOf(route));
  expect(handled.sort()).toEqual(declared.map(nameOf).sort());
});

test('OpenAPI describes every route, and those not marked public refuse a stranger', async () => {
  const { app } = await startWorld();
  const { paths } = (await app.inject('/openapi.json')).json();
  for (const route of declared) {
    expect(
      paths[route.path.replaceAll(/:(\w+)/g, '{$1}')][route.method.toLowerCase()].summary,
    ).toBe(route.summary);
    if (route.access === 'public') continue;
    expect(
      (await app.inject({ method: route.method, url: route.path })).statusCode,
      nameOf(route),
    ).toBe(401);
  }
});
