import type { Locator } from '@playwright/test';

const STEP_COUNT = 8;
const STEP_DISTANCE = 20;

/** Swipes from the centre of `target` with touch events. A mouse drag would also click it. */
export async function swipeLeft(target: Locator): Promise<void> {
  const page = target.page();
  const box = (await target.boundingBox())!;
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x - step * STEP_DISTANCE, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
