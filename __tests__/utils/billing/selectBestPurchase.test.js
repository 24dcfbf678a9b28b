import { selectBestPurchase } from '../../../src/utils/billing/selectBestPurchase';

const paidHere = { status: 'purchased', installId: 'abc' };
const paidElsewhere = { status: 'purchased', installId: null };
const pending = { status: 'pending', installId: 'abc' };
const revoked = { status: 'revoked', installId: 'abc' };

test.each([
  ['prefers this install, in any case', [paidElsewhere, paidHere], paidHere],
  ['prefers paid to pending', [pending, paidElsewhere], paidElsewhere],
  ['falls back to pending', [revoked, pending], pending],
  ['never selects a revoked purchase', [revoked], undefined],
])('%s', (title, purchases, expected) => {
  expect(selectBestPurchase(purchases, 'ABC')).toBe(expected);
});
