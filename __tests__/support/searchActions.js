import { screen, within } from '@testing-library/react-native';

export async function enterTargetColor({ user }, text) {
  await user.paste(await screen.findByLabelText('HEX or RGB'), text);
}

export async function searchForColor(app, text) {
  await enterTargetColor(app, text);
  await app.press('Search');
}

/** Resolves to `{deltaE, paintRows}` for each recipe on the Results screen. */
export async function findDisplayedRecipes() {
  const cards = await screen.findAllByTestId('recipe-card');
  return cards.map(card => ({
    deltaE: Number(
      within(card).getByText(/^ΔE/).props.children.replace('ΔE', ''),
    ),
    paintRows: within(card).getAllByRole('button', { name: /\d%/ }),
  }));
}
