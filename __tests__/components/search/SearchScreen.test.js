import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { enterTargetColor } from '../../support/searchActions';

const getSearchButton = () => screen.getByRole('button', { name: 'Search' });

test('an empty color disables Search without an error', async () => {
  await renderApp({ tab: 'Search' });

  expect(getSearchButton()).toBeDisabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an RGB value out of range gets an error that gives the range', async () => {
  const app = await renderApp({ tab: 'Search' });

  await enterTargetColor(app, '26, 43, 300');

  expect(screen.getByRole('alert')).toHaveTextContent(/from 0 to 255/);
});

test('a half-typed HEX shows no error while the field has focus', async () => {
  const { user } = await renderApp({ tab: 'Search' });

  await user.type(screen.getByLabelText('HEX or RGB'), '1A2', {
    skipBlur: true,
  });

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an RGB value previews as its HEX', async () => {
  const app = await renderApp({ tab: 'Search' });

  await enterTargetColor(app, '26, 43, 60');

  expect(screen.getByText('#1A2B3C')).toBeOnTheScreen();
});

test('choosing no paint type disables Search and says why', async () => {
  const app = await renderApp({ tab: 'Search' });
  await enterTargetColor(app, '1A2B3C');

  for (const type of ['Acrylic', 'Lacquer', 'Enamel']) {
    await app.press(type, 'checkbox');
  }

  expect(getSearchButton()).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose at least one paint type.',
  );
});

test('a picked paint becomes the target', async () => {
  const { press, user } = await renderApp({ tab: 'Search' });
  await press('Paint', 'radio');
  await press('Choose a paint');
  await user.paste(screen.getByLabelText('Code or name'), 'c117');

  await press(/^C117/);

  expect(screen.getByText(/RLM 76 Light Blue/)).toBeOnTheScreen();
  expect(getSearchButton()).toBeEnabled();
});

test('a picked standard becomes the target', async () => {
  const { press, user } = await renderApp({ tab: 'Search' });
  await press('Standard', 'radio');
  await press('Choose a standard');
  await user.paste(
    screen.getByLabelText('Number, such as FS 36375'),
    'fs36375',
  );

  await press('FS 36375');

  expect(screen.getByText('FS 36375')).toBeOnTheScreen();
  expect(getSearchButton()).toBeEnabled();
});

test('the target and options survive a restart', async () => {
  const app = await renderApp({ tab: 'Search' });
  await enterTargetColor(app, '1A2B3C');
  await app.press('Metallic', 'checkbox');

  await app.restartApp();
  await app.openTab('Search');

  expect(screen.getByLabelText('HEX or RGB')).toHaveDisplayValue('1A2B3C');
  expect(screen.getByRole('checkbox', { name: 'Metallic' })).toBeChecked();
});

test('a premium user can choose four paints', async () => {
  const { press } = await renderApp({ tab: 'Search', isPremium: true });

  await press('Up to 4 paints', 'radio');

  expect(screen.getByRole('radio', { name: 'Up to 4 paints' })).toBeChecked();
});
