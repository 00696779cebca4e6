export type Billing = Record<never, never>;

export const storeBilling: Billing = {};
