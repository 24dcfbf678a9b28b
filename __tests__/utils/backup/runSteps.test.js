import { runStepsInSlices } from '../../../src/utils/backup/runSteps';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function* createSteps(stepDurationMs) {
  for (const fraction of [0.25, 0.5, 0.75, 1]) {
    jest.advanceTimersByTime(stepDurationMs);
    yield fraction;
  }
  return 'result';
}

test.each([
  [1, []],
  [8, [[0.5], [1]]],
])(
  'with steps of %i ms, pauses with the progress %j',
  async (stepDurationMs, expectedCalls) => {
    const onPause = jest.fn();

    expect(await runStepsInSlices(createSteps(stepDurationMs), onPause)).toBe(
      'result',
    );
    expect(onPause.mock.calls).toEqual(expectedCalls);
  },
);
