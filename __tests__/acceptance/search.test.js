import { screen } from '@testing-library/react-native';
import { createOwnedPaint } from '../../dev/sampleData/createRecords';
import { PAINT_IDS } from '../../dev/sampleData/paintIds';
import { renderApp } from '../support/renderApp';
import {
  enterTargetColor,
  findDisplayedRecipes,
  searchForColor,
} from '../support/searchActions';

test('acceptance check 5: HEX 12GG00 shows an error and disables Search', async () => {
  const app = await renderApp({ tab: 'Search' });

  await enterTargetColor(app, '12GG00');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /HEX is 6 characters, 0–9 and A–F/,
  );
  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});

test('acceptance check 5: HEX 1A2B3C gives five results by ascending ΔE', async () => {
  const app = await renderApp({ tab: 'Search' });

  await searchForColor(app, '1A2B3C');

  const deltaEs = (await findDisplayedRecipes()).map(({ deltaE }) => deltaE);
  expect(deltaEs).toHaveLength(5);
  expect(deltaEs).toEqual([...deltaEs].sort((first, second) => first - second));
});

test('acceptance check 6: an owned-only search with two paints uses only those two', async () => {
  const ownedPaints = [PAINT_IDS.C1, PAINT_IDS.C5].map(id =>
    createOwnedPaint(id),
  );
  const app = await renderApp({ state: { ownedPaints }, tab: 'Search' });
  await app.press(/Only paints I own/, 'switch');
  await app.press('Up to 2 paints', 'radio');

  await searchForColor(app, '7FA6D0');

  const [recipe, ...otherRecipes] = await findDisplayedRecipes();
  expect(otherRecipes).toHaveLength(0);
  expect(recipe.paintRows).toHaveLength(2);
  expect(recipe.paintRows[0]).toHaveTextContent(/C1 White/);
  expect(recipe.paintRows[1]).toHaveTextContent(/C5 Blue/);
});
