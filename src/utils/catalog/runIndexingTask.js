// A timer can wait for the next frame, so a task runs many slices. Half a frame remains for touches.
const TASK_DURATION_MS = 8;

/** Builds the catalog's indexes for about TASK_DURATION_MS. Returns true once all are built. */
export function runIndexingTask(catalog) {
  const deadline = Date.now() + TASK_DURATION_MS;
  while (!catalog.buildIndexes()) {
    if (Date.now() >= deadline) {
      return false;
    }
  }
  return true;
}
