/** Slides one finger sideways, from the middle of one element to the middle of another. */
export async function slideAlong(page, from, to) {
  await from.scrollIntoViewIfNeeded();
  const [start, end] = await Promise.all([from.boundingBox(), to.boundingBox()]);
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, ...shares) =>
    cdp.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: shares.map((share) => ({
        x: start.x + start.width / 2 + (end.x - start.x) * share,
        y: start.y + start.height / 2,
      })),
    });
  await touch('touchStart', 0);
  for (let step = 1; step <= 10; step += 1) await touch('touchMove', step / 10);
  await touch('touchEnd');
}
