import { ukDateOf, type Instant } from '@flexshift/rules/time/instants';
import type { PlainDate } from '@flexshift/rules/time/dates';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { businessNow, clockOffsetMs } from '@/services/clock';

const TICK_MS = 5000;

/** The server's business time. It renders again when the minute changes. */
export function useNow(): Instant {
  const [now, setNow] = useState(businessNow);
  useEffect(() => {
    const tick = (): void => {
      const next = businessNow();
      setNow((shown) => (shown.slice(0, 16) === next.slice(0, 16) ? shown : next));
    };
    tick();
    const timer = setInterval(tick, TICK_MS);
    // Timers stop in the background.
    const stops = [clockOffsetMs.subscribe(tick), focusManager.subscribe(tick)];
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, []);
  return now;
}

export function useToday(): PlainDate {
  return ukDateOf(useNow());
}
