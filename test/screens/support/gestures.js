import {expect} from '@playwright/test';

const LONG_PRESS_MS = 700;

async function middleOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Moves a step in each frame, as a finger does. */
async function slide(page, from, to) {
  const steps = 12;
  for (let step = 1; step <= steps; step++) {
    const along = axis => from[axis] + ((to[axis] - from[axis]) * step) / steps;
    await page.mouse.move(along('x'), along('y'));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Timed by the page, so that a busy machine cannot shorten the press. */
async function hold(locator) {
  await locator.hover();
  await locator.page().mouse.down();
  await locator
    .page()
    .evaluate(ms => new Promise(done => setTimeout(done, ms)), LONG_PRESS_MS);
}

export async function longPress(locator) {
  await hold(locator);
  await locator.page().mouse.up();
}

export async function drag(locator, target) {
  await locator.hover();
  const from = await middleOf(locator);
  const {y} = await middleOf(target);
  await hold(locator);
  await slide(locator.page(), from, {x: from.x, y});
  await locator.page().mouse.up();
}

export async function swipeLeft(locator, points) {
  await locator.hover();
  const from = await middleOf(locator);
  const {mouse} = locator.page();
  const begun = {x: from.x - 20, y: from.y};
  // Sent together, so that a busy machine does not make it a long press.
  await Promise.all([mouse.down(), mouse.move(begun.x, begun.y)]);
  await slide(locator.page(), begun, {x: from.x - points, y: from.y});
  await mouse.up();
}

/** Turns the wheel until `locator` is on screen. */
export async function scrollTo(locator, pixelsEachTurn) {
  const {mouse} = locator.page();
  await mouse.move(195, 420);
  await expect(async () => {
    await mouse.wheel(0, pixelsEachTurn);
    await expect(locator).toBeInViewport({timeout: 150});
  }).toPass({intervals: [0], timeout: 40000});
}
