import { runInNewContext } from 'node:vm';
import { serializeWorklet } from '../../scripts/bench/hermes/serializeWorklet';

// A mock of react-native-worklets that follows its runtimes.native.ts and
// threads.native.ts. Unlike the library's own mock, it runs serialized code in
// a realm of its own.

const createdRuntimes = [];

/** Worklet runtimes see this clock, which advances by msPerReading at each reading. */
export const workerClock = { time: 0, msPerReading: 0 };

export function getCreatedRuntimes() {
  return createdRuntimes;
}

export function createWorkletRuntime({ name }) {
  const globals = {
    Date: { now: () => (workerClock.time += workerClock.msPerReading) },
    enqueueCallback: (callback, args) =>
      Promise.resolve().then(() => callback(...args)),
  };
  const runtime = { name, globals, queue: Promise.resolve() };
  createdRuntimes.push(runtime);
  return runtime;
}

export function createSynchronizable(initialValue) {
  let value = initialValue;
  return {
    getBlocking: () => value,
    setBlocking: nextValue => {
      value = nextValue;
    },
  };
}

export function scheduleOnRN(callback, ...args) {
  'worklet';
  globalThis.enqueueCallback(callback, args);
}

/** Jobs run in order, each in a later task, and their results are copied. */
export function runOnRuntimeAsync(runtime, worklet, ...args) {
  const job = runtime.queue.then(async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    const result = runInNewContext(
      serializeWorklet(worklet),
      runtime.globals,
    )(...args);
    return JSON.parse(JSON.stringify(result));
  });
  runtime.queue = Promise.allSettled([job]);
  return job;
}
