import type { Device, NotificationEvent } from '@/services/device';
import type { Engine } from '@/services/engine';
import { isAlarm } from '@/types/notification';

import { AppProcess } from './app-process';
import { createDevice } from './simulated-device';
import { freshState, type Delivery } from './state';
import type { System } from './system';

interface RunningApp {
  process: AppProcess;
  device: Device;
  engine: Engine;
  /** False while it has only run headless, for a notification or the background task. */
  hasScreens: boolean;
}

/** Starts, wakes and kills the app, as the operating system does. Each promise waits for the engine to rest. */
export class Launcher {
  app: RunningApp | null = null;

  constructor(
    readonly system: System,
    private readonly createEngine: (device: Device) => Engine,
    private readonly onChange: () => void,
  ) {}

  get isForeground(): boolean {
    return this.app?.process.foreground ?? false;
  }

  /** Runs `work` in the app, started headless if it is closed. Resolves to undefined if the app dies first. */
  run<T>(work: (engine: Engine) => T | Promise<T>): Promise<T | undefined> {
    const { process, engine } = this.app ?? this.spawn(false);
    const finish = async (): Promise<T> => {
      const result = await work(engine);
      await engine.idle();
      return result;
    };
    return process.outlive(finish());
  }

  async settle(): Promise<void> {
    await this.app?.process.outlive(this.app.engine.idle());
  }

  async open(): Promise<void> {
    const app = this.app ?? this.spawn(true);
    app.hasScreens = true;
    await this.run((engine) => {
      app.process.setForeground(true);
      return engine.start();
    });
  }

  async background(): Promise<void> {
    this.app?.process.setForeground(false);
    await this.settle();
  }

  kill(): void {
    this.app?.process.die();
    this.app = null;
    this.system.permissions.prompts = [];
    this.system.store.disconnect();
  }

  uninstall(): void {
    const { state, storage, secureStorage } = this.system;
    this.kill();
    storage.clear();
    if (state.platform === 'android') secureStorage.clear();
    Object.assign(state, { pending: [], displayed: [], permissions: freshState().permissions });
  }

  /** Nothing tells an app that a system setting changed. It only sees the user leave and come back. */
  async visitSettings(change: () => void): Promise<void> {
    const visitor = this.isForeground ? this.app : null;
    if (visitor) await this.background();
    change();
    visitor?.process.setForeground(true);
    await this.settle();
  }

  /** Android wakes the app for any delivery, and opens it for an alarm. iOS tells only an app on screen. */
  async announce(deliveries: Delivery[]): Promise<void> {
    const { platform, permissions } = this.system.state;
    const android = platform === 'android';
    for (const { id } of deliveries) {
      if (android || this.isForeground) await this.send({ id, action: 'delivered' });
    }
    const fullScreen = android && permissions.fullScreen === 'granted' && deliveries.some(isAlarm);
    if (fullScreen && !this.isForeground) await this.open();
  }

  async press(id: string, action: NotificationEvent['action']): Promise<void> {
    const delivery = this.system.state.deliveries.findLast((it) => it.id === id);
    if (!delivery) throw new Error(`No notification "${id}" has been delivered.`);
    const ios = this.system.state.platform === 'ios';
    // An Android alarm stays until the app removes it, and its Snooze and Stop run headless.
    if (ios || action === 'dismissed' || !isAlarm(delivery)) this.system.notifications.dismiss(id);
    const opensApp = ios ? action !== 'dismissed' : action === 'press' || action === 'walk';
    await Promise.all([this.send({ id, action }), opensApp && this.open()]);
  }

  private send(event: NotificationEvent): Promise<void> {
    return this.run((engine) => engine.onNotification(event));
  }

  private spawn(foreground: boolean): RunningApp {
    const process = new AppProcess(this.system, { onKillFault: () => this.kill(), onChange: this.onChange });
    process.foreground = foreground;
    const device = createDevice(this.system, process, (delivery) => void this.announce([delivery]));
    this.app = { process, device, engine: this.createEngine(device), hasScreens: false };
    return this.app;
  }
}
