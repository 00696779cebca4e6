import { createPersistentFakeBilling } from '../fakes/app/fakeBilling';

export const browserBilling = createPersistentFakeBilling(localStorage);

// The preview's premium switch: call fakeStore.setPremium(true) in the browser's console.
Object.assign(window, { fakeStore: browserBilling.store });
