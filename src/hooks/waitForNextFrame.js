/** Resolves after pending state has been painted. Await it before work that blocks the JavaScript thread. */
export function waitForNextFrame() {
  return new Promise(resolve =>
    requestAnimationFrame(() => setTimeout(resolve, 0)),
  );
}
