import { IANAZone } from 'luxon';

import type { Instant } from '@/types/fields';

import type { PhoneState } from './state';

/** ISO text or milliseconds. */
export type InstantInput = string | Instant;

export function toInstant(input: InstantInput): Instant {
  const instant = new Date(input).getTime();
  if (Number.isNaN(instant)) throw new Error(`"${input}" is not an instant. Give ISO text or milliseconds.`);
  return instant;
}

export function checkedZone(zone: string): string {
  if (!IANAZone.create(zone).isValid) throw new Error(`"${zone}" is not an IANA time zone.`);
  return zone;
}

/** The phone's wall clock: held still, or running beside the real one. */
export class PhoneClock {
  constructor(private readonly state: PhoneState) {}

  get isHeld(): boolean {
    return this.state.heldAt !== null;
  }

  now(): Instant {
    return this.state.heldAt ?? Date.now() + this.state.clockOffset;
  }

  zone(): string {
    return this.state.zone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }

  set(instant: Instant): void {
    if (this.isHeld) this.state.heldAt = instant;
    else this.state.clockOffset = instant - Date.now();
  }
}
