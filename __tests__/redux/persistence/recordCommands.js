// Commands for the property test. Each pairs a Redux action with its effect on a plain model:
// {owned: {catalogId: quantity}, notes: {catalogId: note}, shopping: {catalogId: quantity}, colors: {id: name}, isPremium}.
import fc from 'fast-check';
import {
  createCustomColor,
  deleteCustomColor,
} from '../../../src/redux/customColorsSlice';
import {
  addOwnedPaints,
  changeOwnedQuantity,
  deleteOwnedPaint,
  setOwnedNote,
} from '../../../src/redux/ownedPaintsSlice';
import { setPurchase } from '../../../src/redux/purchaseSlice';
import {
  createUserPaint,
  markItemsBought,
} from '../../../src/redux/sharedActions';
import {
  addShoppingItems,
  deleteShoppingItem,
} from '../../../src/redux/shoppingItemsSlice';
import { buildCustomColor, buildUserPaint } from '../../support/buildRecords';

const catalogIdArbitrary = fc.constantFrom(
  'paint-0',
  'paint-1',
  'red',
  'green',
  'blue',
);
const catalogIdsArbitrary = fc.array(catalogIdArbitrary, {
  minLength: 1,
  maxLength: 3,
});

function addQuantity(quantities, catalogId, quantity) {
  quantities[catalogId] = (quantities[catalogId] ?? 0) + quantity;
}

export const commandArbitrary = fc.oneof(
  catalogIdsArbitrary.map(catalogIds => ({
    action: addOwnedPaints(catalogIds),
    updateModel: ({ owned }) =>
      catalogIds.forEach(id => addQuantity(owned, id, 1)),
  })),
  fc
    .tuple(catalogIdArbitrary, fc.constantFrom(-1, 1, 600))
    .map(([catalogId, delta]) => ({
      action: changeOwnedQuantity({ catalogId, delta }),
      updateModel({ owned }) {
        if (catalogId in owned) {
          owned[catalogId] = Math.max(owned[catalogId] + delta, 0);
        }
      },
    })),
  fc
    .tuple(catalogIdArbitrary, fc.string({ unit: 'binary', minLength: 1 }))
    .map(([catalogId, note]) => ({
      action: setOwnedNote({ catalogId, note }),
      updateModel({ owned, notes }) {
        if (catalogId in owned) {
          notes[catalogId] = note;
        }
      },
    })),
  catalogIdArbitrary.map(catalogId => ({
    action: deleteOwnedPaint(catalogId),
    updateModel({ owned, notes }) {
      delete owned[catalogId];
      delete notes[catalogId];
    },
  })),
  catalogIdsArbitrary.map(catalogIds => ({
    action: addShoppingItems({ catalogIds, source: 'manual' }),
    updateModel: ({ shopping }) =>
      catalogIds.forEach(id => addQuantity(shopping, id, 1)),
  })),
  catalogIdArbitrary.map(catalogId => ({
    action: deleteShoppingItem(catalogId),
    updateModel: ({ shopping }) => delete shopping[catalogId],
  })),
  catalogIdsArbitrary.map(catalogIds => ({
    action: markItemsBought(catalogIds),
    updateModel({ owned, shopping }) {
      for (const catalogId of catalogIds) {
        if (catalogId in shopping) {
          addQuantity(owned, catalogId, shopping[catalogId]);
          delete shopping[catalogId];
        }
      }
    },
  })),
  fc.constantFrom('Hull', '甲板', '__proto__').map(name => {
    const action = createCustomColor(buildCustomColor('', { name }));
    return {
      action,
      updateModel: ({ colors }) =>
        Object.assign(colors, { [action.payload.id]: name }),
    };
  }),
  catalogIdArbitrary.map(id => ({
    action: deleteCustomColor(id),
    updateModel: ({ colors }) => delete colors[id],
  })),
  fc.constantFrom(undefined, '00000000').map(barcode => {
    const action = createUserPaint({ fields: buildUserPaint(), barcode });
    return {
      action,
      updateModel: ({ owned }) => addQuantity(owned, action.payload.id, 1),
    };
  }),
  fc.boolean().map(isPremium => ({
    action: setPurchase({ premium: isPremium }),
    updateModel: model => Object.assign(model, { isPremium }),
  })),
);
