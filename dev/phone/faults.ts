import type { BillingCall } from '@/dev/store/relay-billing';

/** Every call of the device that the app awaits. */
export type DeviceCall =
  | `${'storage' | 'secureStorage'}.${'get' | 'set' | 'remove'}`
  | `notifier.${'schedule' | 'show' | 'cancel' | 'dismiss' | 'pendingIds' | 'displayedIds'}`
  | `access.${'read' | 'request' | 'openSettings'}`
  | `motion.${'read' | 'request' | 'stepsBetween'}`
  | `speaker.${'ring' | 'silence'}`
  | `billing.${BillingCall}`;

export interface FailureScope {
  /** A storage key or a notification id. Without it, every one. */
  key?: string;
  /** Without it, until the faults are cleared. */
  times?: number;
}

/** Whether the app dies before or after the call has had its effect. */
export type KillMoment = 'before' | 'after';

/** Failures and kills that are waiting for their device call. */
export class Faults {
  /** Those that have met their call, oldest first. */
  readonly struck: { call: DeviceCall; killed: boolean }[] = [];
  private failures: { call: DeviceCall; key?: string; times: number }[] = [];
  private kill: { callsLeft: number; moment: KillMoment } | null = null;

  fail(call: DeviceCall, { key, times = Infinity }: FailureScope = {}): void {
    this.failures.push({ call, key, times });
  }

  killAt(nthCall: number, moment: KillMoment): void {
    this.kill = { callsLeft: nthCall, moment };
  }

  clear(): void {
    this.failures = [];
    this.kill = null;
  }

  takeFailure(call: DeviceCall, key?: string): boolean {
    const failure = this.failures.find((it) => it.call === call && it.times > 0 && (it.key ?? key) === key);
    if (!failure) return false;
    failure.times -= 1;
    this.struck.push({ call, killed: false });
    return true;
  }

  takeKill(call: DeviceCall): KillMoment | null {
    if (!this.kill || --this.kill.callsLeft > 0) return null;
    const { moment } = this.kill;
    this.kill = null;
    this.struck.push({ call, killed: true });
    return moment;
  }
}
