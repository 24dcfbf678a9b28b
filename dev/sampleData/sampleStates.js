import paints from '../../assets/catalog.json';
import { mixSlice } from '../../src/redux/mixSlice';
import { calculateHexDeltaE, roundDeltaE } from '../../src/utils/color/deltaE';
import { FREE_LIMITS } from '../../src/utils/records/limits';
import {
  createCustomColorRecord,
  createOwnedPaint,
  createShoppingItem,
  createUserPaintRecord,
  listPaintIds,
} from './createRecords';
import { PAINT_IDS } from './paintIds';

const {
  C1,
  C2,
  C3,
  C4,
  C5,
  C6,
  C8,
  C12,
  C13,
  C39,
  C58,
  C117,
  XF2,
  XF8,
  XF12,
  XF19,
  XF23,
  XF52,
  XF66,
} = PAINT_IDS;
const UNOWNED_IDS = [C6, C12, C117, XF8, XF19, XF52];
const QUANTITIES = { [C1]: 3, [C8]: 2, [C13]: 0, [XF2]: 2 };
const RLM_76_HEX = '#A4BAB2';
const LARGE_PAINT_COUNT = 2500;
const LONG_NAME = 'Late-war underside blue, faded and dusty';

function withTarget(customColor, targetHex) {
  return {
    ...customColor,
    targetHex,
    deltaE: roundDeltaE(calculateHexDeltaE(targetHex, customColor.hex)),
  };
}

function createCustomColors() {
  return [
    withTarget(
      createCustomColorRecord(
        'Bf 109 underside',
        { [XF23]: 30, [XF19]: 40, [XF12]: 30 },
        { note: 'Two thin coats over grey primer.' },
      ),
      RLM_76_HEX,
    ),
    createCustomColorRecord('Zaku green', { [C39]: 60, [C6]: 15, [C1]: 25 }),
    createCustomColorRecord('Armor white', { [C1]: 85, [C13]: 10, [C5]: 5 }),
    createCustomColorRecord('Rust', { [C3]: 40, [C58]: 45, [C2]: 15 }),
    createCustomColorRecord('Interior green', { [C4]: 70, [C6]: 30 }),
  ];
}

function createSampleState() {
  return {
    ownedPaints: Object.values(PAINT_IDS)
      .filter(id => !UNOWNED_IDS.includes(id))
      .map(id => createOwnedPaint(id, { quantity: QUANTITIES[id] ?? 1 })),
    shoppingItems: [
      createShoppingItem(C13, { quantity: 2, checked: true }),
      createShoppingItem(C6, { source: 'mix' }),
      createShoppingItem(XF19, { source: 'search' }),
      createShoppingItem(XF66),
    ],
    customColors: createCustomColors().slice(0, 4),
  };
}

function createLimitState() {
  const paintIds = Object.values(PAINT_IDS);
  return {
    ownedPaints: paintIds
      .slice(0, FREE_LIMITS.ownedPaints)
      .map(id => createOwnedPaint(id)),
    shoppingItems: paintIds
      .slice(0, FREE_LIMITS.shoppingItems)
      .map(id => createShoppingItem(id)),
    customColors: createCustomColors(),
  };
}

function createLargeState() {
  return {
    ...createSampleState(),
    ownedPaints: listPaintIds(LARGE_PAINT_COUNT).map((id, index) =>
      createOwnedPaint(id, { quantity: 1 + (index % 3) }),
    ),
  };
}

function createLongNamesState() {
  const userPaint = createUserPaintRecord({
    maker: 'Decanted from a hardware store spray can',
    code: 'JAR-2027-0103',
    name: LONG_NAME,
  });
  const paintIds = paints
    .filter(paint => paint.mixable)
    .sort((paintA, paintB) => paintB.names.en.length - paintA.names.en.length)
    .slice(0, 4)
    .map(paint => paint.id);
  const customColor = createCustomColorRecord(
    LONG_NAME,
    Object.fromEntries(paintIds.map(id => [id, 25])),
  );

  return {
    userPaints: [userPaint],
    ownedPaints: [
      userPaint.id,
      ...paintIds.slice(1),
      'removed/unknown-paint',
    ].map(id => createOwnedPaint(id, { quantity: 128 })),
    shoppingItems: [userPaint.id, ...paintIds].map(id =>
      createShoppingItem(id, { quantity: 12 }),
    ),
    customColors: [customColor],
  };
}

/** State factories by the value of the preview's `data` parameter. */
export const SAMPLE_STATES = {
  empty: () => ({}),
  sample: createSampleState,
  limit: createLimitState,
  large: createLargeState,
  longNames: createLongNamesState,
  unknownMixPaint: () => ({
    mix: {
      ...mixSlice.getInitialState(),
      components: [
        { catalogId: C5, percent: 70 },
        { catalogId: 'removed/unknown-paint', percent: 30 },
      ],
    },
  }),
  unreadable: () => ({ ...createSampleState(), shoppingItems: 'truncated' }),
};
