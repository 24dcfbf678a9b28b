/** Lets a gesture's result reach React and the animated styles. */
export async function waitForFrames({ page }) {
  for (let frameIndex = 0; frameIndex < 4; frameIndex++) {
    await page.evaluate('new Promise(requestAnimationFrame)');
  }
}

/** Moves each finger, `{from, to}`, along a straight line. */
export async function moveFingers(app, fingers) {
  const session = await app.page.context().newCDPSession(app.page);
  const stepCount = 20;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(({ from, to }, id) => ({
        id,
        x: from.x + ((to.x - from.x) * step) / stepCount,
        y: from.y + ((to.y - from.y) * step) / stepCount,
      })),
    });
  }
  await waitForFrames(app);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await waitForFrames(app);
}
