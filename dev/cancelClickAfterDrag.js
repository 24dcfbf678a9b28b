const MAX_CLICK_DISTANCE = 15;

/** A phone cancels a press once a swipe starts. A browser still sends a click after a mouse drag. */
export function cancelClickAfterDrag() {
  let startX = 0;
  window.addEventListener(
    'pointerdown',
    event => {
      startX = event.clientX;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      // detail is 0 for a click from the keyboard.
      if (
        event.detail > 0 &&
        Math.abs(event.clientX - startX) > MAX_CLICK_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
