import type { Billing } from '@/services/billing';

export type FakeBilling = Billing;

export function createFakeBilling(_options: { isPremium: boolean }): FakeBilling {
  return {};
}
