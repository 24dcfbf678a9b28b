import { screen } from '@testing-library/react-native';
import { getPercents } from '../../support/mixScreen';
import { advanceTime, renderApp } from '../../support/renderApp';

async function enterRecipe(text) {
  const app = await renderApp();
  await app.press('Kit recipe');
  await app.user.paste(
    await screen.findByLabelText('What the manual says'),
    text,
  );
  await advanceTime(500);
  return app;
}

const getApplyButton = () =>
  screen.getByRole('button', { name: 'Use this mix' });

test('applies the recipe to Mix, with Undo', async () => {
  const { press } = await enterRecipe('XF-2:7 + XF-23:2 + XF-66:1');

  await press('Use this mix');
  expect(getPercents()).toEqual([70, 20, 10]);

  await press('Undo');
  expect(getPercents()).toEqual([67, 33]);
});

test('moves the other terms to the solvent of a changed paint', async () => {
  const { press } = await enterRecipe('XF-2:7 + XF-23:3');

  await press(/XF-2:7/);
  await press(/Enamel/, 'radio');
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: /XF-23:3/ })).toHaveTextContent(
    /Enamel/,
  );
});

test('names an unknown term, and accepts a picked paint for it', async () => {
  const { press, user } = await enterRecipe('C1 90% + C999 10%');
  expect(screen.getByText(/No paint matches “C999”/)).toBeOnTheScreen();
  expect(getApplyButton()).toBeDisabled();

  await press(/C999/);
  await user.paste(await screen.findByLabelText('Code or name'), 'C3');
  await press(/^C3 Red/);

  expect(getApplyButton()).toBeEnabled();
});

test.each([
  ['C1 85% + C13 10%', 'The percentages add up to 95%, not 100%.'],
  ['C1 85% + $t(tabs.mix)', /^“\$t\(tabs.mix\)” has no amount/],
  ['x'.repeat(501), 'This has 501 characters. The limit is 500.'],
])('refuses an invalid recipe with its cause (%#)', async (text, message) => {
  await enterRecipe(text);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(getApplyButton()).toBeDisabled();
});

test('asks before discarding typed text', async () => {
  const { press } = await enterRecipe('C1 85%');

  await press('Close');

  expect(await screen.findByText('Discard this recipe?')).toBeOnTheScreen();
});
