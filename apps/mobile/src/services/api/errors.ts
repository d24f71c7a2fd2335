import type { RefusalBody } from '@flexshift/contract/core/route';

export const OFFLINE_MESSAGE = "You're offline";

/** A refusal from the server or, with status 0, a call that got no answer. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number, { code, message, fields = {} }: RefusalBody) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  /** The server may or may not have acted. */
  get wasUnanswered(): boolean {
    return this.status === 0;
  }

  /** Whether the same call might work if it were sent again. */
  get isTemporary(): boolean {
    return this.wasUnanswered || this.status === 429 || this.status >= 500;
  }
}

export const failures = {
  offline: { code: 'offline', message: OFFLINE_MESSAGE },
  timeout: { code: 'timeout', message: 'The server took too long to answer' },
  signedOut: { code: 'unauthenticated', message: 'Please sign in again' },
  unreadable: { code: 'unavailable', message: 'Something went wrong at our end' },
} satisfies Record<string, RefusalBody>;
