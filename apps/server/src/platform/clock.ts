import { instantAt, type Instant } from '@flexshift/rules/time/instants';

/** Business time. Tests and the demo move it; tokens and rate limits use real time instead. */
export interface Clock {
  now(): Instant;
}

export const realClock: Clock = { now: () => instantAt(Date.now()) };
