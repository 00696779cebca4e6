export type Entitlement = { premium: boolean; productId: string | null; verifiedAt: string };
