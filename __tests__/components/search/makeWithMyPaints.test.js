import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { mixSlice } from '../../../src/redux/mixSlice';
import { getMixHex } from '../../support/mixScreen';
import { renderApp } from '../../support/renderApp';
import { findDisplayedRecipes } from '../../support/searchActions';

const { C1, C2, C8 } = PAINT_IDS;

test('a metallic mix is matched with owned metallics', async () => {
  const components = [
    { catalogId: C8, percent: 90 },
    { catalogId: C2, percent: 10 },
  ];
  const state = {
    mix: { ...mixSlice.getInitialState(), components },
    ownedPaints: [C1, C2, C8].map(id => createOwnedPaint(id)),
  };
  const { press } = await renderApp({ state });

  await press('Make it with my paints');

  const [bestRecipe] = await findDisplayedRecipes();
  expect(bestRecipe.paintRows[0]).toHaveTextContent(/C8 Silver/);
});

test('Change options opens the form on the same color and options', async () => {
  const { press } = await renderApp();
  const mixHex = getMixHex();
  await press('Make it with my paints');

  await press('Change options');

  expect(screen.getByLabelText('HEX or RGB')).toHaveDisplayValue(mixHex);
  expect(
    screen.getByRole('switch', { name: /Only paints I own/ }),
  ).toBeChecked();
});
