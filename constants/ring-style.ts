import { RING_MINUTES } from './limits';

/** Pause, buzz, in milliseconds. */
export const VIBRATION = [600, 800];
export const RISE_MS = 15_000;
export const PREVIEW_MS = 5_000;

/** The engine ends every ring sooner. This bounds one that it can no longer reach. */
export const RING_LIMIT_MS = (RING_MINUTES + 1) * 60_000;
