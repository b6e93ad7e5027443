// A stand-in for the app store, whose account and behavior the developer sets.
import { createObservable } from '../src/domain/observable';
import {
  BillingError,
  type Billing,
  type Entitlement,
  type Product,
  type PurchaseResult,
} from '../src/services/billing/billing';
import type { SettingsStorage } from '../src/services/devicePorts';

/** Restorable: the account owns Pro, but this installation learns of it only by restoring. */
export const FAKE_ACCOUNTS = ['Free', 'Pro', 'Expired', 'Restorable'] as const;
export const FAKE_BEHAVIORS = [
  'succeed',
  'cancel',
  'pending',
  'fail',
  'offline',
  'unavailable',
] as const;

export interface FakeStoreState {
  account: (typeof FAKE_ACCOUNTS)[number];
  behavior: (typeof FAKE_BEHAVIORS)[number];
}

const STORAGE_KEY = 'tagdeck.dev.fakeBilling';
const DAY_MS = 86_400_000;
const PRODUCTS: Product[] = [
  { id: 'pro.year', period: 'year', price: '$39.99' },
  { id: 'pro.month', period: 'month', price: '$4.99' },
];

export class FakeBilling implements Billing {
  readonly state = createObservable<FakeStoreState>({ account: 'Free', behavior: 'succeed' });

  private constructor(private readonly storage: SettingsStorage) {}

  static async load(storage: SettingsStorage): Promise<FakeBilling> {
    const billing = new FakeBilling(storage);
    const json = await storage.getItem(STORAGE_KEY);
    if (json) billing.state.set(JSON.parse(json) as FakeStoreState);
    return billing;
  }

  async update(changes: Partial<FakeStoreState>): Promise<void> {
    this.state.set({ ...this.state.get(), ...changes });
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.state.get()));
  }

  async getProducts(): Promise<Product[]> {
    this.assertReachable();
    return PRODUCTS;
  }

  async purchase(): Promise<PurchaseResult> {
    this.assertReachable();
    const { behavior } = this.state.get();
    if (behavior === 'fail') throw new BillingError('failed');
    if (behavior === 'cancel') return { status: 'cancelled' };
    if (behavior === 'pending') return { status: 'pending' };
    await this.update({ account: 'Pro' });
    return { status: 'purchased', entitlement: await this.getEntitlement() };
  }

  async restore(): Promise<Entitlement> {
    this.assertReachable();
    if (this.state.get().account === 'Restorable') await this.update({ account: 'Pro' });
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    this.assertReachable();
    const { account } = this.state.get();
    const remainingDayCount = { Pro: 365, Expired: -3, Free: null, Restorable: null }[account];
    return {
      tier: account === 'Pro' ? 'Pro' : 'Free',
      productId: remainingDayCount === null ? null : 'pro.year',
      expiresAt:
        remainingDayCount === null
          ? null
          : new Date(Date.now() + remainingDayCount * DAY_MS).toISOString(),
      lastCheckedAt: new Date().toISOString(),
    };
  }

  private assertReachable(): void {
    const { behavior } = this.state.get();
    if (behavior === 'offline' || behavior === 'unavailable') throw new BillingError(behavior);
  }
}
