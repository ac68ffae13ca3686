const STEP_COUNT = 6;

/** Returns the point at the fractions `x`, `y` of the locator's box. */
export async function getPoint(locator, x, y) {
  const box = await locator.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

export async function dragByMouse(page, start, end) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: STEP_COUNT });
  await page.mouse.up();
}

/** Moves one finger along each `[start, end]` of `paths`, once `onTouchStart` has resolved. */
export async function dragByTouch(page, paths, onTouchStart) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getTouchPoints = progress =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));

  await dispatchTouch("touchStart", getTouchPoints(0));
  await onTouchStart?.();
  for (let step = 1; step <= STEP_COUNT; step++)
    await dispatchTouch("touchMove", getTouchPoints(step / STEP_COUNT));
  await dispatchTouch("touchEnd", []);
}
