// The interface to an app store. docs/billing.md says what an adapter must do.
import { z } from 'zod';
import { ReasonError } from '../../domain/message';

export const entitlementSchema = z.object({
  tier: z.enum(['Free', 'Pro']),
  productId: z.string().nullable(),
  /** Null for a purchase that never ends. A past time with tier Free means that Pro has lapsed. */
  expiresAt: z.iso.datetime().nullable(),
  lastCheckedAt: z.iso.datetime(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export interface Product {
  id: string;
  period: 'month' | 'year' | 'lifetime';
  /** As the store formats it, with the currency. */
  price: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** Pending: the store waits for an approval or a payment. */
  | { status: 'pending' | 'cancelled' };

export class BillingError extends ReasonError {
  constructor(readonly code: 'offline' | 'unavailable' | 'failed') {
    super(`billing failed with code ${code}`, { key: `billing.errors.${code}` });
  }
}

/** Each method rejects with a BillingError. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
