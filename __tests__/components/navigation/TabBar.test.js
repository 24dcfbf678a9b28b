import { screen } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';

test('the app opens on the Mix tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Mix' })).toBeSelected();
});

test.each(['Search', 'My Paints', 'Lists', 'Settings'])(
  'the %s tab opens its screen',
  async name => {
    await renderApp({ tab: name });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);
