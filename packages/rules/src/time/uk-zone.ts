import { FixedOffsetZone, Zone, type ZoneOffsetFormat } from 'luxon';

const summerByYear = new Map<number, [number, number]>();

function lastSundayAtOneUtc(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return Date.UTC(year, monthIndex, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

/** Minutes that UK clocks are ahead of UTC, by the summer time rule in force since 1996. */
export function ukOffsetMinutes(epochMs: number): number {
  const year = new Date(epochMs).getUTCFullYear();
  let summer = summerByYear.get(year);
  if (!summer) {
    summer = [lastSundayAtOneUtc(year, 2), lastSundayAtOneUtc(year, 9)];
    summerByYear.set(year, summer);
  }
  return epochMs >= summer[0] && epochMs < summer[1] ? 60 : 0;
}

// Hermes has faults in the Intl calls behind luxon's named zones, so the UK's rule is spelled out.
class UkZone extends Zone {
  override get type(): string {
    return 'uk';
  }
  override get name(): string {
    return 'Europe/London';
  }
  override get isUniversal(): boolean {
    return false;
  }
  override get isValid(): true {
    return true;
  }
  override offset(epochMs: number): number {
    return ukOffsetMinutes(epochMs);
  }
  override offsetName(epochMs: number): string {
    return this.offset(epochMs) ? 'BST' : 'GMT';
  }
  override formatOffset(epochMs: number, format: ZoneOffsetFormat): string {
    return FixedOffsetZone.instance(this.offset(epochMs)).formatOffset(epochMs, format);
  }
  override equals(other: Zone): boolean {
    return other.type === this.type;
  }
}

export const ukZone: Zone = new UkZone();
