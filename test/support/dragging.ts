const STEPS = 12;
// A row can't be picked up until it has been measured, or while it is still settling from a drop.
const REACHING_MS = 400;

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function reachFor(locator) {
  await locator.hover({ trial: true });
  await locator.evaluate((_, ms) => new Promise((resolve) => setTimeout(resolve, ms)), REACHING_MS);
}

async function pointerOn(page, kind) {
  if (kind === 'mouse') {
    const move = ({ x, y }) => page.mouse.move(x, y);
    return { down: (at) => move(at).then(() => page.mouse.down()), move, up: () => page.mouse.up() };
  }
  const session = await page.context().newCDPSession(page);
  const touch = (type) => (at) => session.send('Input.dispatchTouchEvent', { type, touchPoints: at ? [at] : [] });
  return { down: touch('touchStart'), move: touch('touchMove'), up: touch('touchEnd') };
}

/** Drags from the middle of an element, by `mouse` or `touch`. `held` is awaited before letting go. */
export async function drag(locator, kind, { dx = 0, dy = 0, held }) {
  const page = locator.page();
  await reachFor(locator);
  const [from, pointer] = [await middleOf(locator), await pointerOn(page, kind)];
  await pointer.down(from);
  for (let step = 1; step <= STEPS; step += 1) {
    await pointer.move({ x: from.x + (dx * step) / STEPS, y: from.y + (dy * step) / STEPS });
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await held?.();
  await pointer.up();
}

export async function dragOnto(locator, target, kind) {
  await reachFor(locator);
  await drag(locator, kind, { dy: (await middleOf(target)).y - (await middleOf(locator)).y });
}

/** Holds a finger on an element until `opened` shows, and lifts it. */
export async function pressAndHold(locator, opened) {
  const [at, finger] = [await middleOf(locator), await pointerOn(locator.page(), 'touch')];
  await finger.down(at);
  await opened.waitFor();
  await finger.up();
}

/** Slides one finger sideways, from the middle of one element to the middle of another. */
export async function slideAlong(from, to) {
  await reachFor(from);
  await drag(from, 'touch', { dx: (await middleOf(to)).x - (await middleOf(from)).x });
}
