import { instantAt, type Instant } from '@flexshift/rules/time/instants';
import { createSavedStore } from './store';

const NETWORK_JITTER_MS = 2000;

/** How far the server's business time is ahead of this device's clock. */
export const clockOffsetMs = createSavedStore('clock-offset', 0);

export function followBusinessTime(serverTime: Instant): void {
  const offset = Date.parse(serverTime) - Date.now();
  if (Math.abs(offset - clockOffsetMs.get()) > NETWORK_JITTER_MS) clockOffsetMs.set(offset);
}

export function businessNow(): Instant {
  return instantAt(Date.now() + clockOffsetMs.get());
}
