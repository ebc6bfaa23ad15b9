import { readNotificationId } from '@/domain/rings/ids';
import { isSounding } from '@/domain/rings/ring';
import type { PlannedNotification } from '@/types/notification';

import { succeeds } from './attempt';
import type { Device } from './device';
import type { EngineState } from './engine-state';

/** Keeps the speaker and the delivered notifications in step with what is ringing. */
export class Ringer {
  /** The rings that the speaker plays for. Null after a call that failed, since it may still have had its effect. */
  private playingFor: string[] | null = [];
  private readonly device: Device;

  constructor(device: Device) {
    this.device = device;
  }

  /** Gives the ids that are still displayed afterwards. */
  async follow(
    state: EngineState,
    displayedIds: string[],
    notices: PlannedNotification[],
  ): Promise<string[]> {
    const { speaker, notifier } = this.device;
    const { now, foreground } = state;
    const { soundId, vibrate } = state.data.settings;
    const sound = { soundId, vibrate };
    const sounding = state.data.alarms.rings.filter((ring) => isSounding(ring, now));

    const playFor = foreground || speaker.worksInBackground ? sounding.map(({ id }) => id) : [];
    const play = playFor.length > 0;
    // Off screen the player gives up by itself, so a ring shares only the sound of one that is still going.
    const inStep = play ? this.playingFor?.some((id) => playFor.includes(id)) : this.playingFor?.length === 0;
    this.playingFor =
      inStep || (await succeeds(() => (play ? speaker.ring(sound) : speaker.silence()))) ? playFor : null;

    const soundingIds = sounding.flatMap((ring) => [ring.id, ...(ring.mission?.joined ?? [])]);
    const kept: string[] = [];
    for (const id of displayedIds) {
      const ringId = readNotificationId(id)?.ringId;
      const isStale = ringId !== undefined && !soundingIds.includes(ringId);
      if (!isStale || !(await succeeds(() => notifier.dismiss(id)))) kept.push(id);
    }

    for (const notification of notices) {
      if (await succeeds(() => notifier.show(notification, sound))) kept.push(notification.id);
    }
    return kept;
  }
}
