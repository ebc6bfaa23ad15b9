import { HARNESS_RING, type Point, SUN_RADIUS } from '@/constants/artwork';
import type { SceneMotion } from '@/hooks/use-scene-motion';

/** The width, in the artwork's units, across which the pup and the sun move. */
const ACTION_WIDTH = 390;
/** Anything shorter is a banner, which keeps no room for text. */
const FULL_HEIGHT = 480;

/** Where things stand in a scene of a given size, in points. */
export interface Stage {
  width: number;
  height: number;
  /** Points for each unit of the artwork. */
  scale: number;
  /** The left edge of the action, which is centred on a wide stage. */
  left: number;
  ground: number;
  /** The line of the far hills that the sun starts behind. */
  ridge: number;
  /** The top of the sky that is free of text. */
  ceiling: number;
  sunEnd: Point;
  banner: boolean;
}

export interface LayerProps {
  stage: Stage;
  motion: SceneMotion;
}

export function stageFor(width: number, height: number): Stage {
  const banner = height < FULL_HEIGHT;
  const scale = Math.min(width / ACTION_WIDTH, height / (banner ? 225 : 700));
  const left = (width - ACTION_WIDTH * scale) / 2;
  const ground = banner ? height - 30 * scale : height * 0.72;
  const ceiling = banner ? 0 : height * 0.3;
  const sunEnd = banner
    ? { x: left + 135 * scale, y: height * 0.34 }
    : { x: width / 2, y: ceiling + 84 * scale };
  return {
    width,
    height,
    scale,
    left,
    ground,
    ridge: ground - (banner ? 66 : 100) * scale,
    ceiling,
    sunEnd,
    banner,
  };
}

export function sunCentre({ left, ridge, scale, sunEnd }: Stage, travel: number): Point {
  'worklet';
  const start = { x: left + 72 * scale, y: ridge - 14 * scale };
  // It climbs first and swings across later, in an arc.
  return { x: start.x + (sunEnd.x - start.x) * travel * travel, y: start.y + (sunEnd.y - start.y) * travel };
}

/** Where the rope meets the sun. It starts high on the rim, clear of the hills, and slides round as the sun rises. */
export function sunKnot(stage: Stage, travel: number): Point {
  'worklet';
  const { x, y } = sunCentre(stage, travel);
  const angle = travel * (stage.banner ? 0.6 : 1.25);
  const radius = SUN_RADIUS * stage.scale;
  return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
}

/** The spot on the ground under the pup. */
export function pupSpot({ left, ground, scale }: Stage, travel: number): Point {
  'worklet';
  return { x: left + (222 + 68 * travel) * scale, y: ground + 9 * scale };
}

/** How far the pup's body is lifted, in points. It rises twice in each stride. */
export function bounce({ scale }: Stage, strides: number, pace: number): number {
  'worklet';
  return (2 * Math.cos(4 * Math.PI * strides) - 0.5) * pace * scale;
}

export function harnessKnot(stage: Stage, travel: number, strides: number, pace: number): Point {
  'worklet';
  const { x, y } = pupSpot(stage, travel);
  return {
    x: x + HARNESS_RING.x * stage.scale,
    y: y + HARNESS_RING.y * stage.scale - bounce(stage, strides, pace),
  };
}

export function moveTo({ x, y }: Point): { transform: [{ translateX: number }, { translateY: number }] } {
  'worklet';
  return { transform: [{ translateX: x }, { translateY: y }] };
}
