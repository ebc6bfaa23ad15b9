import { ok } from 'node:assert';
import { isDeepStrictEqual } from 'node:util';

import type { Setup } from '@/dev/phone/setup';
import type { Edit } from '@/domain/edits/edit';
import { holidayTable } from '@/services/holidays';
import { createStorage } from '@/services/storage';
import type { Collection, UserData } from '@/types/stored-data';

import { Audit, type Step } from './audit';
import { Model, PLATFORMS } from './model/model';
import { endOf } from './model/rings';
import { wallClock } from './model/time';
import { Observer, type Seen } from './observer';
import { type Cause, count, type Tally } from './tally';

const TRACE_STEPS = 40;
const EVENT_LABELS: Partial<Record<Cause, string>> = {
  off: 'reboots',
  zone: 'zone changes',
  clock: 'clock changes',
};

/** A phone and the model of it, moved on together one audited step at a time. */
export class World {
  private readonly observer = new Observer();
  private readonly steps: { label: string; seen: Seen }[] = [];
  readonly phone = this.observer.phone;
  model!: Model;
  audit!: Audit;
  /** Time that has really passed, whatever the clock was set to. */
  elapsed = 0;

  constructor(readonly tally: Tally) {}

  get now() {
    return this.phone.system.clock.now();
  }

  async install(setup: Setup) {
    await this.phone.install(setup);
    const { uses, history, alarms, ...data } = this.phone.engine.store.getState().data;
    const holidaysOn = (date: string) =>
      holidayTable(this.model.facts.data.settings.region).on(date)?.keys ?? [];
    const facts = {
      data,
      zone: setup.zone!,
      premium: Boolean(setup.owns),
      lapsedAt: null,
      canCountSteps: true,
    };
    this.model = new Model({ ...facts, holidaysOn }, PLATFORMS[setup.platform!]);
    this.audit = new Audit(this.model, this.tally);
    await this.step(`install ${JSON.stringify(setup)}`, async () => {});
  }

  async step(label: string, command: () => Promise<unknown>, step: Step = {}) {
    await command();
    const seen = this.observer.look();
    if (this.steps.push({ label, seen }) > TRACE_STEPS) this.steps.shift();
    for (const { killed } of seen.struck)
      count(this.tally, 'Simulated', killed ? 'kills during a call' : 'failed calls');
    count(this.tally, 'Simulated', 'steps');
    if (step.event) count(this.tally, 'Simulated', EVENT_LABELS[step.event] ?? 'permission changes');
    this.audit.check(seen, step);
  }

  /** Stops wherever the model, the phone or the app expects anything to happen. */
  async wait(duration: number) {
    const { phone, audit, model } = this;
    const until = this.now + duration;
    this.elapsed += duration;
    while (this.now < until) {
      const stops = [
        ...audit.window.expected.map(({ at }) => at),
        ...model.rings.underWay.map(endOf),
        phone.system.notifications.nextAt(),
        phone.system.store.nextEventAt(),
        phone.launcher.app?.engine.store.getState().wakeAt ?? until,
      ];
      await this.step('wait', () => phone.advanceTo(Math.min(until, ...stops.filter((at) => at > this.now))));
    }
  }

  /** An edit counts if the app said that it was saved or, where the app died first, if it is on disk. */
  async edit(label: string, edit: Edit) {
    const { phone, model } = this;
    const { data } = model.facts;
    let changes: Partial<UserData> = {};
    const noted: Edit = (context) => (changes = edit({ ...context, data }));
    const save = async () => {
      const result = await phone.act((engine) => engine.edit(noted));
      const changed = Object.entries(changes).filter(
        ([name, rows]) => !isDeepStrictEqual(rows, data[name as keyof UserData]),
      );
      const onDisk = await Promise.all(
        changed.map(async ([name, rows]) => isDeepStrictEqual(await this.stored(name as Collection), rows)),
      );
      ok(
        onDisk.every((saved) => saved === (result?.ok ?? onDisk[0])),
        `Not saved as reported: ${label}`,
      );
      if (onDisk[0]) count(this.tally, 'Saved edits', label.split(' ')[0]);
      else changes = {};
    };
    await this.step(label, save, { effect: () => model.learn({ data: { ...data, ...changes } }) });
  }

  trace(): string {
    const lines = this.steps.map(({ label, seen }) => {
      const notes = [
        seen.onScreen ? 'on screen' : seen.screens.length > 0 ? 'ran off screen' : 'did not run',
        ...(seen.playing ? ['playing'] : []),
        ...new Set(seen.struck.map(({ call, killed }) => `${killed ? 'KILLED at' : 'FAILED'} ${call}`)),
        ...new Set(
          seen.delivered.map(
            ({ kind, id, serious }) => `delivered ${serious ? 'Serious ' : ''}${kind} ${id}`,
          ),
        ),
      ];
      return `${wallClock(seen.now, seen.zone)}  ${label}  (${notes.join(', ')})`;
    });
    return lines.join('\n');
  }

  private async stored(name: Collection) {
    const { storage, clock } = this.phone.system;
    const disk = { get: async (key: string) => storage.get(key) ?? null };
    return (await createStorage(disk as never, clock as never).read(name)).value;
  }
}
