import { opening } from '@/domain/plan/alarm-notifications';
import { readNotificationId } from '@/domain/rings/ids';
import { isSounding } from '@/domain/rings/ring';
import type { PlannedNotification } from '@/types/notification';

import { succeeds } from './attempt';
import type { Device } from './device';
import type { EngineState } from './engine-state';

/** Keeps the speaker and the delivered notifications in step with what is ringing. */
export class Ringer {
  private playing: boolean = false;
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

    const play = sounding.length > 0 && (foreground || speaker.worksInBackground);
    if (play !== this.playing && (await succeeds(() => (play ? speaker.ring(sound) : speaker.silence())))) {
      this.playing = play;
    }

    const soundingIds = sounding.flatMap((ring) => [ring.id, ...(ring.mission?.joined ?? [])]);
    const kept: string[] = [];
    for (const id of displayedIds) {
      const ringId = readNotificationId(id)?.ringId;
      const isStale = ringId !== undefined && !soundingIds.includes(ringId);
      if (!isStale || !(await succeeds(() => notifier.dismiss(id)))) kept.push(id);
    }

    // An alarm that was jumped over starts now, and the phone has no trigger for now.
    const unannounced = sounding
      .filter(
        (ring) =>
          !foreground && ring.soundsAt === now && Date.parse(ring.fireAt) < now && ring.snoozesUsed === 0,
      )
      .map((ring) => opening(ring, state.locale.hour12))
      .filter(({ id }) => !kept.includes(id));
    for (const notification of [...unannounced, ...notices]) {
      if (await succeeds(() => notifier.show(notification, sound))) kept.push(notification.id);
    }
    return kept;
  }
}
