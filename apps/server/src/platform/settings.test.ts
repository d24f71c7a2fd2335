import { expect, test } from 'vitest';
import { readSettings } from './settings';

test.each([
  ['FLEXSHIFT_TRUSTED_PROXIES', '10.0.0.0/8, ::1,loopback,', '10.0.0.0/8,::1,loopback'],
  [
    'FLEXSHIFT_CORS_ORIGINS',
    'https://Staff.example/, http://localhost:8081',
    'https://staff.example,http://localhost:8081',
  ],
])('%s can be %s', (name, typed, used) => {
  expect(readSettings({ [name]: typed }, 'data')).toHaveProperty(name, used);
});

test.each([
  ['FLEXSHIFT_TRUSTED_PROXIES', 'true'],
  ['FLEXSHIFT_TRUSTED_PROXIES', '10.0.0.1,proxy.example'],
  ['FLEXSHIFT_CORS_ORIGINS', 'https://staff.example/app'],
  ['FLEXSHIFT_CORS_ORIGINS', 'https://staff.example,other.example'],
  ['FLEXSHIFT_CORS_ORIGINS', '*'],
  ['DATABASE_REPLICA_URL', 'postgres://127.0.0.1/flexshift'],
])('%s alone cannot be %s', (name, value) => {
  expect(() => readSettings({ [name]: value }, 'data')).toThrow(name);
});
