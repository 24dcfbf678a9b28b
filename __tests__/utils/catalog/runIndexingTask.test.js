import paints from '../../../assets/catalog.json';
import { createCatalog } from '../../../src/utils/catalog/createCatalog';
import { runIndexingTask } from '../../../src/utils/catalog/runIndexingTask';

/** Makes each slice appear to take sliceDurationMs. */
function mockClock(sliceDurationMs) {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += sliceDurationMs));
}

afterEach(() => jest.restoreAllMocks());

test('stops when its time is spent', () => {
  const catalog = createCatalog(paints);
  mockClock(1);

  expect(runIndexingTask(catalog)).toBe(false);
  expect(catalog.indexes.lookup.isBuilt()).toBe(false);
});

test('builds every index in one task when the time allows', () => {
  const catalog = createCatalog(paints);
  mockClock(0);

  expect(runIndexingTask(catalog)).toBe(true);
  expect(Object.values(catalog.indexes).every(index => index.isBuilt())).toBe(
    true,
  );
});

test('completes even when one slice exceeds the time of a task', () => {
  const catalog = createCatalog(paints.slice(0, 100));
  mockClock(1000);

  const results = Array.from({ length: 100 }, () => runIndexingTask(catalog));

  expect(results).toContain(true);
});
