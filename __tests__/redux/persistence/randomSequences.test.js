import fc from 'fast-check';
import {
  buildCustomColor,
  buildOwnedPaint,
  buildRecords,
  buildShoppingItem,
} from '../../support/buildRecords';
import { launchStore } from '../../support/launchStore';
import { commandArbitrary } from './recordCommands';

// Every collection starts just below its free limit, so that short sequences reach it.
const INITIAL_STATE = {
  ownedPaints: buildRecords(28, buildOwnedPaint),
  shoppingItems: buildRecords(9, buildShoppingItem),
  customColors: buildRecords(4, buildCustomColor),
};
const MODEL_LIMITS = { owned: 30, shopping: 10, colors: 5 };

const stepArbitrary = fc.record({
  // The commands of one step are dispatched without waiting for each other.
  commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 3 }),
  isWriteFailing: fc.constantFrom(false, false, true),
  nextEvent: fc.constantFrom('none', 'undo', 'restart'),
});

function convertToModel({
  ownedPaints,
  shoppingItems,
  customColors,
  purchase,
}) {
  const mapField = (records, keyField, valueField) =>
    Object.fromEntries(
      records.map(record => [record[keyField], record[valueField]]),
    );
  return {
    owned: mapField(ownedPaints, 'catalogId', 'quantity'),
    notes: mapField(
      ownedPaints.filter(({ note }) => note),
      'catalogId',
      'note',
    ),
    shopping: mapField(shoppingItems, 'catalogId', 'quantity'),
    colors: mapField(customColors, 'id', 'name'),
    isPremium: purchase.premium,
  };
}

function predictStatus(model, nextModel) {
  const countKeys = object => Object.keys(object).length;
  const isLimitExceeded = Object.entries(MODEL_LIMITS).some(
    ([name, limit]) =>
      countKeys(nextModel[name]) > limit &&
      countKeys(nextModel[name]) > countKeys(model[name]),
  );
  if (isLimitExceeded && !model.isPremium) {
    return 'limitExceeded';
  }
  return Object.values(nextModel.owned).some(quantity => quantity > 999)
    ? 'refused'
    : 'saved';
}

/** Returns the model after the step. Only changes that the store acknowledged apply to it. */
async function runStep(
  app,
  initialModel,
  { commands, isWriteFailing, nextEvent },
) {
  if (isWriteFailing) {
    app.failures.add('writeError');
  }
  const results = await Promise.all(
    commands.map(({ action }) => app.commit(action)),
  );
  app.failures.clear();

  let model = initialModel;
  let lastChange = null;
  results.forEach(({ status, undoAction }, index) => {
    const nextModel = JSON.parse(JSON.stringify(model));
    commands[index].updateModel(nextModel);
    const isInjectedFailure = isWriteFailing && status === 'writeFailed';
    expect(isInjectedFailure ? 'saved' : status).toBe(
      predictStatus(model, nextModel),
    );
    if (status === 'saved') {
      lastChange = {
        undoAction,
        revertedModel: { ...model, isPremium: nextModel.isPremium },
      };
      model = nextModel;
    }
  });

  if (nextEvent === 'restart') {
    await app.restart();
  } else if (nextEvent === 'undo' && lastChange) {
    const { status } = await app.commit(lastChange.undoAction);
    expect(status).toBe(predictStatus(model, lastChange.revertedModel));
    return status === 'saved' ? lastChange.revertedModel : model;
  }
  return model;
}

test('after 1,000 random sequences with write failures and restarts, stored and displayed state agree and no acknowledged change is lost', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 10 }),
      async steps => {
        const app = await launchStore(INITIAL_STATE);
        let model = convertToModel(app.getState());
        for (const step of steps) {
          model = await runStep(app, model, step);
          const { mix, searchOptions, inventoryView, ...displayedRecords } =
            app.getState();
          expect(convertToModel(displayedRecords)).toEqual(model);
          expect(JSON.stringify(await app.readStoredState())).toBe(
            JSON.stringify(displayedRecords),
          );
        }
      },
    ),
    { seed: 3, numRuns: 1000 },
  );
});
