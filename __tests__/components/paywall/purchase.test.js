import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime, renderApp } from '../../support/renderApp';

const PAID_PURCHASE = {
  purchaseId: 'earlier',
  status: 'purchased',
  installId: 'old-phone',
};

async function renderPaywall(options) {
  const app = await renderApp({ tab: 'Settings', ...options });
  await app.press(/See what Premium adds|Everything is unlocked/);
  return app;
}

test('a purchase is confirmed, and then the Paywall closes', async () => {
  const { press } = await renderPaywall();

  await press('Unlock for $4.99');
  expect(screen.getByText('Premium unlocked')).toBeOnTheScreen();
  await advanceTime(1000);

  expect(screen.queryByText('Premium unlocked')).toBeNull();
  expect(screen.getByText(/^Everything is unlocked/)).toBeOnTheScreen();
});

test('stays open for a user who already has premium', async () => {
  await renderPaywall({ isPremium: true });

  await advanceTime(2000);

  expect(screen.getByText('Tintbench Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unlock/ })).toBeNull();
});

test('Buy is enabled without a price', async () => {
  await renderPaywall({ failures: ['noPrice'] });

  expect(screen.getByRole('button', { name: 'Unlock Premium' })).toBeEnabled();
});

test('a refused payment is explained', async () => {
  const { press } = await renderPaywall({ failures: ['purchaseRefused'] });

  await press('Unlock for $4.99');

  expect(screen.getByText(/did not complete the purchase/)).toBeOnTheScreen();
});

test('a cancelled payment shows no error', async () => {
  const { press } = await renderPaywall({ failures: ['purchaseCancelled'] });

  await press('Unlock for $4.99');

  expect(screen.queryByText(/try again/)).toBeNull();
  expect(
    screen.getByRole('button', { name: 'Unlock for $4.99' }),
  ).toBeEnabled();
});

test('a store that is silent for 10 seconds shows "Connection needed"', async () => {
  const { press } = await renderPaywall({ failures: ['storeSlow'] });

  await press('Unlock Premium');
  expect(screen.getByRole('button', { name: 'Unlock Premium' })).toBeBusy();
  await advanceTime(10_000);

  expect(screen.getByText(/^Connection needed/)).toBeOnTheScreen();
});

test('a pending payment unlocks when the store approves it', async () => {
  const { press, services } = await renderPaywall({
    failures: ['purchasePending'],
  });
  await press('Unlock for $4.99');
  expect(screen.getByText(/^Payment pending/)).toBeOnTheScreen();

  await act(async () => services.billing.account.approvePayment());

  expect(screen.getByText('Premium unlocked')).toBeOnTheScreen();
});

test('a purchase that could not be saved is recovered by Restore', async () => {
  const { press, failures } = await renderPaywall({ failures: ['writeError'] });
  await press('Unlock for $4.99');
  expect(screen.getByText(/^Your purchase is safe/)).toBeOnTheScreen();

  failures.clear();
  await press('Restore purchase');

  expect(screen.getByText('Premium unlocked')).toBeOnTheScreen();
});

describe('in Settings', () => {
  test('Restore finds the purchase of another phone', async () => {
    const { press, services } = await renderApp({ tab: 'Settings' });
    services.billing.account.purchase = { ...PAID_PURCHASE };

    await press('Restore purchase');

    expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
  });

  test('Restore says when there is no purchase', async () => {
    const { press } = await renderApp({ tab: 'Settings' });

    await press('Restore purchase');

    expect(screen.getByText(/^No purchase found/)).toBeOnTheScreen();
  });

  test('returning to the foreground picks up a purchase', async () => {
    AppState.addEventListener.mockClear();
    const { services } = await renderApp({ tab: 'Settings' });
    services.billing.account.purchase = { ...PAID_PURCHASE };

    await act(async () =>
      AppState.addEventListener.mock.calls
        .filter(([type]) => type === 'change')
        .forEach(([, listener]) => listener('active')),
    );

    expect(screen.getByText(/^Everything is unlocked/)).toBeOnTheScreen();
  });
});
