import type { SoundId } from '@/constants/sounds';
import type { Unsubscribe } from '@/services/device';
import type { Instant } from '@/types/fields';
import type { AlarmSound } from '@/types/notification';

import type { DeviceCall } from './faults';
import type { System } from './system';

/** One second of walking: two steps, seen as five readings in g. */
const STRIDE = [1.45, 0.62, 1.34, 0.58, 1.4];
const SAMPLES_PER_STEP = STRIDE.length / 2;

let processCount = 0;

interface ProcessEvents {
  onKillFault(): void;
  onChange(): void;
}

/** One run of the app's JavaScript: its timers, its subscriptions and its calls to the system. */
export class AppProcess {
  readonly id = ++processCount;
  alive = true;
  foreground = false;
  ringing: { sound: AlarmSound; since: Instant } | null = null;
  readonly previews = new Set<{ soundId: SoundId }>();
  readonly awakeHolds = new Set<object>();
  readonly timers = new Set<{ dueAt: Instant; run(): void }>();
  readonly foregroundWatchers = new Set<{ report(): void }>();
  readonly stepWatchers = new Set<{ total: number; report(total: number): void }>();
  readonly accelerationWatchers = new Set<{ report(g: number): void }>();
  private readonly deathWatchers = new Set<() => void>();

  constructor(
    private readonly system: System,
    private readonly events: ProcessEvents,
  ) {}

  /** Crosses to the system, where faults strike. A dead process's calls do nothing and never resolve. */
  call<T>(name: DeviceCall, effect: () => T | Promise<T>, key?: string): Promise<T> {
    return new Promise((resolve, reject) => {
      if (!this.alive) return;
      const { faults, calls } = this.system;
      calls[name] = (calls[name] ?? 0) + 1;
      const kill = faults.takeKill(name);
      if (kill !== 'before') {
        const attempt = async (): Promise<T> => {
          if (faults.takeFailure(name, key)) throw new Error(`Simulated failure of ${name}.`);
          return effect();
        };
        attempt().then(
          (result) => this.alive && resolve(result),
          (error) => this.alive && reject(error),
        );
      }
      if (kill) this.events.onKillFault();
      this.events.onChange();
    });
  }

  /** Keeps `item` in one of this process's sets until it is released, or the process dies. */
  hold<T>(set: Set<T>, item: T): Unsubscribe {
    if (this.alive) set.add(item);
    this.events.onChange();
    return () => {
      if (set.delete(item)) this.events.onChange();
    };
  }

  /** Resolves to undefined if the process dies before `work` ends. */
  outlive<T>(work: Promise<T>): Promise<T | undefined> {
    return new Promise((resolve, reject) => {
      const onDeath = (): void => resolve(undefined);
      if (this.alive) this.deathWatchers.add(onDeath);
      else onDeath();
      void work.then(resolve, reject).then(() => this.deathWatchers.delete(onDeath));
    });
  }

  die(): void {
    this.alive = false;
    this.foreground = false;
    this.deathWatchers.forEach((onDeath) => onDeath());
    [this.timers, this.foregroundWatchers, this.stepWatchers, this.accelerationWatchers].forEach((set) =>
      set.clear(),
    );
  }

  setForeground(foreground: boolean): void {
    if (!this.alive || this.foreground === foreground) return;
    this.foreground = foreground;
    [...this.foregroundWatchers].forEach(({ report }) => report());
    this.reportSteps();
  }

  /** Infinity when none will fire: timers do not run off screen. */
  nextTimerAt(): Instant {
    return this.foreground ? Math.min(...[...this.timers].map(({ dueAt }) => dueAt)) : Infinity;
  }

  runDueTimers(): void {
    const now = this.system.clock.now();
    for (const timer of [...this.timers].sort((a, b) => a.dueAt - b.dueAt)) {
      if (this.foreground && timer.dueAt <= now && this.timers.delete(timer)) timer.run();
    }
  }

  /** `counted` is how many of the steps the pedometer noticed. */
  feelWalking(steps: number, counted: number): void {
    // Off screen iOS keeps counting and catches up on return. Android's sensor may not.
    if (counted > 0 && (this.foreground || this.system.state.platform === 'ios')) {
      for (const watcher of this.stepWatchers) watcher.total += counted;
      this.reportSteps();
    }
    for (let sample = 0; this.foreground && sample < steps * SAMPLES_PER_STEP; sample += 1) {
      if (this.accelerationWatchers.size === 0) return;
      for (const { report } of this.accelerationWatchers) report(STRIDE[sample % STRIDE.length] ?? 1);
    }
  }

  private reportSteps(): void {
    if (!this.foreground) return;
    for (const { total, report } of [...this.stepWatchers]) if (total > 0) report(total);
  }
}
