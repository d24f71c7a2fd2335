import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as yup from 'yup';
import { SetupError } from './refusal';

export const KEY_PATTERN = /^[\da-f]{64}$/i;

function urlOf(...schemes: string[]): yup.StringSchema {
  return yup
    .string()
    .test(
      'url',
      `\${path} must be a URL that starts with ${schemes[0]}://`,
      (value) =>
        value === undefined ||
        (URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1))),
    );
}

/** `read` gives an entry as it is used, or nothing for one that is wrong. */
function listOf(things: string, read: (entry: string) => string | undefined): yup.StringSchema {
  const entriesOf = (list = ''): string[] => list.split(/[\s,]+/).filter(Boolean);
  return yup
    .string()
    .transform((list: string) =>
      entriesOf(list)
        .map((entry) => read(entry) ?? entry)
        .join(),
    )
    .test('list', `\${path} must be a comma-separated list of ${things}`, (list) =>
      entriesOf(list).every(read),
    );
}

function readOrigin(entry: string): string | undefined {
  return /^[a-z]+:\/\/[^/*]+\/?$/i.test(entry) ? entry.toLowerCase().replace(/\/$/, '') : undefined;
}

function readRange(entry: string): string | undefined {
  const isNamed = ['loopback', 'linklocal', 'uniquelocal'].includes(entry);
  return isNamed || isIP(entry.replace(/\/[\d.]+$/, '')) ? entry : undefined;
}

function wholeNumber(
  fallback: number,
  min: number,
  max: number,
): yup.NumberSchema<number, yup.AnyObject, number, 'd'> {
  const message = `\${path} must be a whole number from ${min} to ${max}`;
  return yup
    .number()
    .defined()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .default(fallback);
}

const environment = yup.object({
  PORT: wholeNumber(4000, 0, 65_535),
  HOST: yup.string().default('127.0.0.1'),
  FLEXSHIFT_DATA: yup.string(),
  DATABASE_URL: urlOf('postgres', 'postgresql').when('DATABASE_REPLICA_URL', {
    is: Boolean,
    then: (url) => url.required('${path} is needed with DATABASE_REPLICA_URL'),
  }),
  DATABASE_REPLICA_URL: urlOf('postgres', 'postgresql'),
  DATABASE_POOL_SIZE: wholeNumber(10, 2, 500),
  FLEXSHIFT_KEY: yup.string().matches(KEY_PATTERN, '${path} must be 64 hexadecimal digits'),
  FLEXSHIFT_PUBLIC_URL: urlOf('https', 'http'),
  FLEXSHIFT_CORS_ORIGINS: listOf('origins, like https://staff.example', readOrigin),
  FLEXSHIFT_TRUSTED_PROXIES: listOf('addresses or ranges, like 10.0.0.0/8', readRange),
  FLEXSHIFT_RATE_LIMIT: wholeNumber(6000, 60, 1_000_000_000),
  FLEXSHIFT_METRICS_TOKEN: yup.string().min(16),
  FLEXSHIFT_JOBS: yup.string().oneOf(['on', 'off']).default('on'),
  SMTP_URL: urlOf('smtps', 'smtp'),
  SMTP_FROM: yup.string().when('SMTP_URL', {
    is: Boolean,
    then: (from) => from.required('${path} is needed with SMTP_URL'),
  }),
  PAYMENT_GATEWAY_URL: urlOf('https', 'http').test(
    'secure',
    '${path} must use https',
    (value) => !value || /^(https:|http:\/\/(127\.0\.0\.1|localhost)[:/])/.test(value),
  ),
  PAYMENT_GATEWAY_SECRET: yup
    .string()
    .min(32)
    .when('PAYMENT_GATEWAY_URL', {
      is: Boolean,
      then: (secret) => secret.required('${path} is needed with PAYMENT_GATEWAY_URL'),
    }),
  LOG_LEVEL: yup.string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = yup.InferType<typeof environment> & { FLEXSHIFT_DATA: string };

export function readSettings(env: NodeJS.ProcessEnv, defaultDataFolder: string): Settings {
  const given = Object.entries(env).filter(
    ([name, value]) => value && Object.hasOwn(environment.fields, name),
  );
  try {
    const settings = environment.validateSync(Object.fromEntries(given), { abortEarly: false });
    return { ...settings, FLEXSHIFT_DATA: resolve(settings.FLEXSHIFT_DATA ?? defaultDataFolder) };
  } catch (error) {
    throw yup.ValidationError.isError(error) ? new SetupError(error.errors.join('\n')) : error;
  }
}
