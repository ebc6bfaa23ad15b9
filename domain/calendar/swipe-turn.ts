/** As shares of the width: a drag this long always turns the page, and a shorter one if it would coast this far. */
const SURE_DRAG = 0.4;
const TURNING_COAST = 0.25;
const COAST_SECONDS = 0.2;

/** 1 for the next page, -1 for the one before, and 0 to stay. A finger that recoils as it lifts changes little. */
export function swipeTurn(dragged: number, velocity: number, width: number): number {
  'worklet';
  const way = Math.sign(dragged);
  const coasted = way * (dragged + velocity * COAST_SECONDS);
  return Math.abs(dragged) > SURE_DRAG * width || coasted > TURNING_COAST * width ? -way : 0;
}
