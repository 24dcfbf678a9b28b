import { screen } from '@testing-library/react-native';
import { PAINT_IDS } from '../../../dev/sampleData/paintIds';
import { renderMix } from '../../support/mixScreen';

const { C1, C2, C5 } = PAINT_IDS;

async function openDrops(percentsById, options) {
  const app = await renderMix(percentsById, options);
  await app.press('Drops');
  await screen.findByLabelText('Paint before thinner (drops)');
  return app;
}

test('converts an amount in ml with the drop volume from Settings', async () => {
  const { press, user } = await openDrops(
    { [C1]: 75, [C2]: 25 },
    { state: { settings: { dropMl: 0.1 } } },
  );

  await press('ml', 'radio');
  await user.paste(screen.getByLabelText('Paint before thinner (ml)'), '1,2');

  expect(screen.getByText('9 drops')).toBeOnTheScreen();
  expect(screen.getByText('0.90 ml')).toBeOnTheScreen();
});

test('remembers the unit after a restart', async () => {
  const { press, restartApp } = await openDrops({ [C1]: 75, [C2]: 25 });
  await press('ml', 'radio');

  await restartApp();
  await press('Drops');

  expect(
    await screen.findByText('Paint before thinner (ml)'),
  ).toBeOnTheScreen();
});

test('adds a row for thinner and counts it in the total', async () => {
  const { press } = await openDrops({ [C1]: 75, [C2]: 25 });

  await press('1:1.5', 'radio');

  expect(screen.getByText('30 drops')).toBeOnTheScreen();
  expect(
    screen.getByText('Exact ratio 50 drops, 2.50 ml in the cup'),
  ).toBeOnTheScreen();
});

test('shows the real total when it differs from the request', async () => {
  await openDrops({ [C1]: 33, [C2]: 33, [C5]: 34 });

  expect(screen.getByText(/21 drops, 1.05 ml in the cup/)).toBeOnTheScreen();
});

test('offers a total that removes the rounding warning', async () => {
  const { press } = await openDrops({ [C1]: 99, [C2]: 1 });
  expect(screen.getByText(/shift this color by ΔE/)).toBeOnTheScreen();

  await press(/^Use \d+ drops instead/);

  expect(screen.queryByText(/shift this color/)).toBeNull();
});

test('an invalid count shows the valid range and hides the results', async () => {
  const { user } = await openDrops({ [C1]: 50, [C2]: 50 });

  await user.paste(
    screen.getByLabelText('Paint before thinner (drops)'),
    '1000',
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/from 2 to 999/);
  expect(screen.queryByText(/in the cup/)).toBeNull();
});
