import { execFileSync } from 'node:child_process';

import { PREMIUM_PRODUCT_ID } from './billing';
import { createFakeBilling } from '../../dev/fakes/app/fakeBilling';

const PAID_PURCHASE = {
  productId: PREMIUM_PRODUCT_ID,
  token: 'token',
  isPending: false,
  isAcknowledged: false,
};

function createBillingWithPurchase(fields = {}) {
  const billing = createFakeBilling({ isPremium: false });
  billing.store.purchases = [{ ...PAID_PURCHASE, ...fields }];
  jest.spyOn(billing.store, 'acknowledgePurchase');
  return billing;
}

test('a purchase is acknowledged', async () => {
  const billing = createFakeBilling({ isPremium: false });
  await billing.purchase(PREMIUM_PRODUCT_ID);
  expect(billing.store.purchases).toMatchObject([{ isAcknowledged: true }]);
});

test('a paid purchase is granted even if the query after it fails', async () => {
  const billing = createFakeBilling({ isPremium: false });
  jest.spyOn(billing.store, 'getPurchases').mockRejectedValue(new Error('disconnected'));
  expect(await billing.purchase(PREMIUM_PRODUCT_ID)).toMatchObject({
    premium: true,
    productId: PREMIUM_PRODUCT_ID,
  });
});

test('a failed acknowledgement is retried by the next query', async () => {
  const billing = createBillingWithPurchase();
  billing.store.acknowledgePurchase.mockRejectedValueOnce(new Error('disconnected'));
  await billing.getEntitlement();
  await billing.getEntitlement();
  expect(billing.store.purchases).toMatchObject([{ isAcknowledged: true }]);
});

test.each([{ isAcknowledged: true }, { isPending: true }])(
  'a purchase with %j gets no acknowledgement',
  async (fields) => {
    const billing = createBillingWithPurchase(fields);
    await billing.getEntitlement();
    expect(billing.store.acknowledgePurchase).not.toHaveBeenCalled();
  },
);

test.each([{ isPending: true }, { productId: 'other' }])(
  'a purchase with %j grants nothing',
  async (fields) => {
    expect(await createBillingWithPurchase(fields).getEntitlement()).toMatchObject({
      premium: false,
      productId: null,
    });
  },
);

test('reading the entitlement never prompts for a sign-in', async () => {
  const billing = createBillingWithPurchase();
  const syncPurchases = jest.spyOn(billing.store, 'syncPurchases');
  await billing.getEntitlement();
  expect(syncPurchases).not.toHaveBeenCalled();
});

test('a cancelled sign-in rejects a restore', async () => {
  const billing = createBillingWithPurchase();
  jest.spyOn(billing.store, 'syncPurchases').mockResolvedValue(false);
  await expect(billing.restore()).rejects.toMatchObject({ kind: 'cancelled' });
});

test.each([
  ['apple', 'StoreBillingModule'],
  ['android', 'app.rawi.storebilling.StoreBillingModule'],
])('autolinking for %s resolves %s', (platform, expectedClassName) => {
  const output = execFileSync(
    'npx',
    ['--no', '--', 'expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  const billingModule = JSON.parse(output).modules.find(
    ({ packageName }) => packageName === 'store-billing',
  );
  expect(JSON.stringify(billingModule)).toContain(`"${expectedClassName}"`);
});
