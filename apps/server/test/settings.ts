import { readSettings } from '#platform/settings';

export function testSettings(env: Record<string, string> = {}) {
  return readSettings(
    {
      FLEXSHIFT_KEY: 'ab'.repeat(32),
      LOG_LEVEL: 'error',
      FLEXSHIFT_RATE_LIMIT: '1000000000',
      ...env,
    },
    'unused',
  );
}
