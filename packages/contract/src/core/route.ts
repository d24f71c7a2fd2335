import type { AnyObjectSchema, AnySchema, InferType } from 'yup';

export const accountRoles = ['seeker', 'provider', 'coordinator', 'wsAdmin', 'wsEmployee'] as const;
export type AccountRole = (typeof accountRoles)[number];

/** Those who work shifts and are paid. */
export const workers = ['seeker', 'wsEmployee'] as const;
/** Those who run a tenant: the agency, or one workspace. */
export const managers = ['coordinator', 'wsAdmin'] as const;
export const workersAndManagers = [...workers, ...managers] as const;

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Each `:name` is a field of the input. */
  path: string;
  summary: string;
  /** There is no default, so a route cannot be left open by accident. */
  access: 'public' | readonly AccountRole[];
  /** Path fields, with the query of a GET, DELETE or upload, or else the JSON body. */
  input?: AnyObjectSchema;
  reply: AnySchema | 'file';
  /** Codes of the 409 and 422 refusals that this route adds to the common ones. */
  refusals?: readonly string[];
  /** The body is a file's bytes. */
  upload?: true;
  /** It may rightly take over 10 seconds, so the app waits longer. */
  slow?: true;
  /** A repeat with the same `Idempotency-Key` header gets the first reply and changes nothing. */
  deduplicated?: true;
}

export function route<const Definition extends Route>(definition: Definition): Definition {
  return definition;
}

export type InputOf<R extends Route> = (R['input'] extends AnyObjectSchema
  ? InferType<R['input']>
  : object) &
  (R['upload'] extends true ? { file: Uint8Array } : unknown);

export interface FileReply {
  fileName: string;
  contentType: string;
  bytes: Uint8Array;
}

export type ReplyOf<R extends Route> = R['reply'] extends AnySchema
  ? InferType<R['reply']>
  : FileReply;

export interface RefusalBody {
  code: string;
  message: string;
  /** A message for each input field at fault. */
  fields?: Record<string, string>;
}

export const commonRefusals = [
  'invalid_input',
  'conflict',
  'unauthenticated',
  'forbidden',
  'not_found',
  'too_large',
  'too_many_requests',
  'unavailable',
] as const;

/** Every reply carries the server's business time, which the app follows instead of the phone's. */
export const BUSINESS_TIME_HEADER = 'x-business-time';
export const IDEMPOTENCY_HEADER = 'idempotency-key';

export function pathFieldsOf({ path }: Route): string[] {
  return Array.from(path.matchAll(/:(\w+)/g), (match) => match[1] as string);
}

export function hasJsonBody({ method, upload }: Route): boolean {
  return (method === 'POST' || method === 'PUT') && !upload;
}
