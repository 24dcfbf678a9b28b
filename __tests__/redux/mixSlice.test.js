import fc from 'fast-check';
import {
  addPaint,
  applyParts,
  dragPercent,
  enterPercent,
  isValidMixState,
  loadRecipe,
  mixSlice,
  removePaint,
  replacePaint,
  resetAdjustment,
  startFromPaint,
  stepPercent,
  toggleLock,
} from '../../src/redux/mixSlice';

const IDS = ['a', 'b', 'c', 'd', 'e'];

const loadPercents = percents =>
  loadRecipe({
    components: percents.map((percent, index) => ({
      catalogId: IDS[index],
      percent,
    })),
  });
const reduceActions = (percents, actions = []) =>
  [loadPercents(percents), ...actions].reduce(mixSlice.reducer, undefined);
const getPercents = state => state.components.map(({ percent }) => percent);
const createDrag = (catalogId, percent) => dragPercent({ catalogId, percent });
const createEntry = (catalogId, percent) =>
  enterPercent({ catalogId, percent });

describe('moving a slot', () => {
  test('rebalances the others in proportion', () => {
    const state = reduceActions([20, 60, 20], [createDrag('a', 60)]);

    expect(getPercents(state)).toEqual([60, 30, 10]);
  });

  test('gives the leftover to the last unlocked slot other than the moved one', () => {
    const state = reduceActions([25, 25, 25, 25], [createDrag('d', 27)]);

    expect(getPercents(state)).toEqual([24, 24, 25, 27]);
  });

  test('stops where each other unlocked slot has 1%', () => {
    const state = reduceActions(
      [25, 25, 25, 25],
      [toggleLock('b'), createDrag('a', 99)],
    );

    expect(getPercents(state)).toEqual([73, 25, 1, 1]);
  });

  test('restores the proportions when one drag returns from the maximum', () => {
    const state = reduceActions(
      [20, 60, 20],
      [createDrag('a', 98), createDrag('a', 20)],
    );

    expect(getPercents(state)).toEqual([20, 60, 20]);
  });

  test('rebalances a new drag from its own start', () => {
    const state = reduceActions(
      [20, 60, 20],
      [createDrag('a', 98), resetAdjustment(), createDrag('a', 20)],
    );

    expect(getPercents(state)).toEqual([20, 40, 40]);
  });

  test('keeps the proportions of the others over repeated taps', () => {
    const taps = Array(20).fill(stepPercent({ catalogId: 'a', delta: 1 }));

    expect(getPercents(reduceActions([40, 30, 30], taps))).toEqual([
      60, 20, 20,
    ]);
  });

  test('releases the oldest lock when no other slot is unlocked', () => {
    const state = reduceActions(
      [40, 30, 30],
      [toggleLock('c'), toggleLock('b'), createDrag('a', 50)],
    );

    expect(getPercents(state)).toEqual([50, 30, 20]);
    expect(state.lockedIds).toEqual(['b']);
  });
});

test('typing 85 and then 10 gives 85/10/5', () => {
  const state = reduceActions(
    [33, 33, 34],
    [createEntry('a', 85), createEntry('b', 10)],
  );

  expect(getPercents(state)).toEqual([85, 10, 5]);
});

test.each([
  ['a preset', applyParts({ catalogIds: ['a', 'b'], parts: [2, 1] })],
  ['a loaded recipe', loadPercents([10, 90])],
])('%s clears the locks', (_, action) => {
  expect(reduceActions([50, 50], [toggleLock('a'), action]).lockedIds).toEqual(
    [],
  );
});

test('an added paint takes an equal share', () => {
  expect(getPercents(reduceActions([75, 25], [addPaint('c')]))).toEqual([
    50, 17, 33,
  ]);
});

test('an added paint leaves a locked slot unchanged', () => {
  const state = reduceActions([50, 50], [createEntry('a', 80), addPaint('c')]);

  expect(getPercents(state)).toEqual([80, 10, 10]);
});

test("a removed paint's percent is shared in proportion", () => {
  expect(getPercents(reduceActions([60, 20, 20], [removePaint('b')]))).toEqual([
    75, 25,
  ]);
});

test.each([
  ['a fifth paint', [25, 25, 25, 25], addPaint('e')],
  ['removal at two paints', [50, 50], removePaint('a')],
  ['adding a paint twice', [50, 50], addPaint('a')],
  [
    "another slot's paint",
    [50, 50],
    replacePaint({ previousId: 'a', catalogId: 'b' }),
  ],
])('refuses %s', (_, percents, action) => {
  expect(reduceActions(percents, [action])).toEqual(reduceActions(percents));
});

test.each([
  ['null', null],
  ['a wrong total', reduceActions([50, 40])],
  ['one paint', reduceActions([100])],
  ['a drop count of 0', { ...reduceActions([50, 50]), dropCount: 0 }],
  ['an incomplete adjustment', { ...reduceActions([50, 50]), adjustment: {} }],
])('rejects a stored state with %s', (_, state) => {
  expect(isValidMixState(state)).toBe(false);
});

describe('after any sequence of actions', () => {
  const catalogId = fc.constantFrom(...IDS);
  const percent = fc.integer({ min: -5, max: 105 });
  const actions = fc.array(
    fc.oneof(
      fc.record({ catalogId, percent }).map(dragPercent),
      fc.record({ catalogId, percent }).map(enterPercent),
      fc.record({ catalogId, delta: fc.constantFrom(-1, 1) }).map(stepPercent),
      fc.record({ catalogId, previousId: catalogId }).map(replacePaint),
      catalogId.map(toggleLock),
      catalogId.map(addPaint),
      catalogId.map(removePaint),
    ),
    { maxLength: 30, size: 'max' },
  );

  test('the state is valid', () => {
    fc.assert(
      fc.property(actions, sequence =>
        isValidMixState(reduceActions([50, 50], sequence)),
      ),
      { seed: 6, numRuns: 500 },
    );
  });

  test('a drag changes no other slot that stays locked', () => {
    fc.assert(
      fc.property(actions, catalogId, percent, (sequence, movedId, value) => {
        const before = reduceActions([50, 50], sequence);
        const after = mixSlice.reducer(before, createDrag(movedId, value));
        const isFixed = ({ catalogId: id }) =>
          id !== movedId && after.lockedIds.includes(id);

        expect(after.components.filter(isFixed)).toEqual(
          before.components.filter(isFixed),
        );
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});

test('starting from a paint replaces the first slot and detaches the custom color', () => {
  const openedState = { ...reduceActions([70, 30]), customColorId: 'saved' };

  expect(mixSlice.reducer(openedState, startFromPaint('c'))).toMatchObject({
    components: [
      { catalogId: 'c', percent: 70 },
      { catalogId: 'b', percent: 30 },
    ],
    customColorId: null,
  });
});
