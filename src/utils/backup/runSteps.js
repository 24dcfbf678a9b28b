const SLICE_DURATION_MS = 12;

/** Runs a generator to its end and returns its result. */
export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

/** Like runSteps, but awaits onPause(lastYieldedValue) about once a frame. */
export async function runStepsInSlices(steps, onPause) {
  let sliceEndTime = Date.now() + SLICE_DURATION_MS;
  let step = steps.next();
  while (!step.done) {
    if (Date.now() >= sliceEndTime) {
      await onPause(step.value);
      sliceEndTime = Date.now() + SLICE_DURATION_MS;
    }
    step = steps.next();
  }
  return step.value;
}
