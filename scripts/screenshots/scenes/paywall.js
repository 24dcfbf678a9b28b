function openFromSettings(descriptionKey) {
  return async ({ openTab, page, t }) => {
    await openTab('settings');
    await page.getByText(t(descriptionKey)).click();
  };
}

const openOffer = openFromSettings('purchase.freeDescription');

async function buyPremium(app) {
  await openOffer(app);
  await app.press(app.t('paywall.unlockForPrice', { price: '$4.99' }));
}

export const scenes = [
  { name: 'paywall-offer', query: 'data=sample', prepare: openOffer },
  {
    name: 'paywall-limit',
    query: 'data=limit',
    async prepare({ openTab, press, t }) {
      await openTab('myPaints');
      await press(t('inventory.add'));
    },
  },
  {
    name: 'paywall-offline',
    query: 'data=sample&failure=offline',
    async prepare(app) {
      await openOffer(app);
      await app.press(app.t('paywall.unlock'));
    },
  },
  {
    name: 'paywall-pending',
    query: 'data=sample&failure=purchasePending',
    prepare: buyPremium,
  },
  {
    name: 'paywall-refused',
    query: 'data=sample&failure=purchaseRefused',
    prepare: buyPremium,
  },
  {
    name: 'paywall-success',
    query: 'data=sample',
    async prepare(app) {
      await openOffer(app);
      await app.waitForText(app.t('paywall.onePayment'));
      // Disables the timer that closes the screen.
      await app.page.evaluate(
        'const start = setTimeout; setTimeout = (run, delayMs) => delayMs >= 500 ? 0 : start(run, delayMs); 0',
      );
      await app.press(app.t('paywall.unlockForPrice', { price: '$4.99' }));
    },
  },
  {
    name: 'paywall-premium',
    query: 'data=sample&premium',
    prepare: openFromSettings('purchase.premiumDescription'),
  },
];
