import type { Locator } from '@playwright/test';

const MOVES = 12;

/** Drags across most of the screen's width, level with `target`, through the browser's own input pipeline. */
export async function swipe(target: Locator, direction: 'left' | 'right', by: 'touch' | 'mouse' = 'touch') {
  const page = target.page();
  await target.scrollIntoViewIfNeeded();
  const box = (await target.boundingBox())!;
  const screen = (await page.locator('#app').boundingBox())!;
  const y = box.y + box.height / 2;
  const [from, to] = (direction === 'left' ? [0.8, 0.2] : [0.2, 0.8]).map(
    (at) => screen.x + screen.width * at,
  );

  if (by === 'mouse') {
    await page.mouse.move(from, y);
    await page.mouse.down();
    await page.mouse.move(to, y, { steps: MOVES });
    await page.mouse.up();
    return;
  }

  const input = await page.context().newCDPSession(page);
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: from, y }] });
  for (let move = 1; move <= MOVES; move += 1) {
    const x = from + ((to - from) * move) / MOVES;
    await input.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await input.detach();
}
