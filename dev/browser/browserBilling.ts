export const browserBilling = {};
