// Which tier the user has, and the Upgrade screen that opens when an action needs Pro.
import type { Clock } from '../../domain/clock';
import type { DeviceState, RecordTable } from '../../domain/deviceState';
import { createObservable } from '../../domain/observable';
import {
  findTierLimit,
  type Tier,
  type TierLimit,
  type TierRequest,
} from '../../domain/tierLimits';
import {
  entitlementSchema,
  type Billing,
  type Entitlement,
  type Product,
  type PurchaseResult,
} from './billing';

const RECORD_KEY = 'current';

export interface UpgradePrompt {
  /** Null if the user opened the screen from Settings. */
  limit: TierLimit | null;
  close(): void;
}

interface EntitlementDependencies {
  billing: Billing;
  clock: Clock;
  deviceState: DeviceState;
  countProjects(): Promise<number>;
}

export class EntitlementService {
  readonly entitlement = createObservable<Entitlement | null>(null);
  readonly upgradePrompt = createObservable<UpgradePrompt | null>(null);
  private readonly table: RecordTable<Entitlement>;
  private updateCount = 0;

  constructor(private readonly dependencies: EntitlementDependencies) {
    this.table = dependencies.deviceState.openTable('entitlement', entitlementSchema);
  }

  async loadStored(): Promise<void> {
    this.entitlement.set((await this.table.get(RECORD_KEY)) ?? null);
  }

  getTier(): Tier {
    const entitlement = this.entitlement.get();
    if (entitlement?.tier !== 'Pro') return 'Free';
    const expiresAtMs = entitlement.expiresAt ? Date.parse(entitlement.expiresAt) : Infinity;
    return this.dependencies.clock.getWallMs() < expiresAtMs ? 'Pro' : 'Free';
  }

  /** Asks the store. If that fails, the stored entitlement stays in use. */
  async refresh(): Promise<void> {
    const updateCount = this.updateCount;
    const [result] = await Promise.allSettled([this.dependencies.billing.getEntitlement()]);
    // The store's purchase sheet resumes the app, and that check must not undo the purchase.
    const isCurrent = updateCount === this.updateCount;
    if (result.status === 'fulfilled' && isCurrent) await this.update(result.value);
  }

  getProducts(): Promise<Product[]> {
    return this.dependencies.billing.getProducts();
  }

  async purchase(productId: string): Promise<PurchaseResult['status']> {
    const result = await this.dependencies.billing.purchase(productId);
    if (result.status === 'purchased') await this.update(result.entitlement);
    return result.status;
  }

  async restore(): Promise<Tier> {
    await this.update(await this.dependencies.billing.restore());
    return this.getTier();
  }

  /** Resolves when the user closes the screen. */
  openUpgrade(limit: TierLimit | null): Promise<void> {
    this.upgradePrompt.get()?.close();
    return new Promise((resolve) => {
      const close = (): void => {
        this.upgradePrompt.set(null);
        resolve();
      };
      this.upgradePrompt.set({ limit, close });
    });
  }

  /** True if request may go ahead, either at once or because the user has just upgraded. */
  async requestAccess(request: TierRequest): Promise<boolean> {
    // Counting waits for every project to load, which no other limit depends on.
    const projectCount =
      request.kind === 'createProject' ? await this.dependencies.countProjects() : 0;
    const limit = findTierLimit(request, { tier: this.getTier(), projectCount });
    if (!limit) return true;
    await this.openUpgrade(limit);
    return this.getTier() === 'Pro';
  }

  private async update(entitlement: Entitlement): Promise<void> {
    this.updateCount += 1;
    this.entitlement.set(entitlement);
    // A full disk must not turn a paid purchase into an error; the next refresh stores it.
    await Promise.allSettled([this.table.set(RECORD_KEY, entitlement)]);
  }
}
