/** `pending` awaits a parent's approval or a cash payment; `unreachable` covers every store failure. */
export type BillingFailureKind = 'cancelled' | 'pending' | 'refused' | 'unreachable';

/** A billing call that ended without an entitlement. The stored entitlement stays as it is. */
export class BillingError extends Error {
  readonly kind: BillingFailureKind;

  constructor(kind: BillingFailureKind, options?: ErrorOptions) {
    super(`Billing call failed with kind ${kind}`, options);
    this.kind = kind;
  }
}
