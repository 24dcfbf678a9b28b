import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../dev/sampleData/paintIds';
import { parseHex } from '../../src/utils/color/hex';
import {
  dragSlider,
  getMixHex,
  getPercents,
  renderMix,
} from '../support/mixScreen';

const { C1, C2, C3 } = PAINT_IDS;

test('acceptance check 2: white and black at 50/50 are neutral, and each 1% step changes the HEX', async () => {
  const { press } = await renderMix({ [C1]: 50, [C2]: 50 });
  const hexes = [getMixHex()];

  for (let stepCount = 0; stepCount < 3; stepCount++) {
    await press('Increase Percent of C1 White');
    hexes.push(getMixHex());
  }

  const { r, g, b } = parseHex(hexes[0]);
  expect([g, b]).toEqual([r, r]);
  expect(new Set(hexes).size).toBe(4);
  expect(getPercents()).toEqual([53, 47]);
});

test('acceptance check 3: dragging slot 1 of three to 60 rebalances the others to a total of 100', async () => {
  await renderMix({ [C1]: 33, [C2]: 33, [C3]: 34 });

  await dragSlider(C1, [40, 50, 60]);

  expect(getPercents()).toEqual([60, 20, 20]);
});

test('acceptance check 4: 20 drops at 50/50 are 10 drops and 0.50 ml of each paint', async () => {
  const { press, user } = await renderMix({ [C1]: 50, [C2]: 50 });

  await press('Drops');
  await user.paste(
    await screen.findByLabelText('Paint before thinner (drops)'),
    '20',
  );

  expect(screen.getAllByText('10 drops')).toHaveLength(2);
  expect(screen.getAllByText('0.50 ml')).toHaveLength(2);
});

test('acceptance check 9: Add missing lists the unowned paint with source "mix", and again makes the quantity 2', async () => {
  const { press, openTab, readStoredState } = await renderMix(
    { [C1]: 50, [C3]: 50 },
    { state: { ownedPaints: [createOwnedPaint(C1)] } },
  );

  await press('Add missing to shopping list');
  expect((await readStoredState()).shoppingItems).toMatchObject([
    { catalogId: C3, source: 'mix', quantity: 1 },
  ]);

  await press('Add missing to shopping list');
  expect((await readStoredState()).shoppingItems).toMatchObject([
    { catalogId: C3, quantity: 2 },
  ]);

  await openTab('Lists');
  expect(await screen.findByText(/From Mix/)).toBeOnTheScreen();
});
