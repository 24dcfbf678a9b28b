import { getPurchaseMessage } from '../../../src/utils/billing/getPurchaseMessage';

const FREE = { premium: false, isPending: false };
const PENDING = { premium: false, isPending: true };
const PREMIUM = { premium: true, isPending: false };

const buildResult = (operation, status, wasPremium = false) => ({
  operation,
  status,
  wasPremium,
});

test.each([
  ['a cancelled payment', FREE, buildResult('buy', 'cancelled'), undefined],
  ['a pending payment after a restart', PENDING, null, 'pending'],
  [
    'an offline attempt while pending',
    PENDING,
    buildResult('buy', 'offline'),
    'offline',
  ],
  [
    'an offline attempt followed by a late success',
    PREMIUM,
    buildResult('buy', 'offline'),
    undefined,
  ],
  [
    'an offline restore by a premium user',
    PREMIUM,
    buildResult('restore', 'offline', true),
    'offline',
  ],
  [
    'a purchase followed by a refund',
    FREE,
    buildResult('buy', 'purchased'),
    undefined,
  ],
])('selects the message for %s', (title, purchase, result, expectedName) => {
  expect(getPurchaseMessage(purchase, result)?.name).toBe(expectedName);
});
