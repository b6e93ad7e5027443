// What the users of one endpoint ask for, merged into one tag list and one poll interval.
import type { DriverTag } from '../drivers/driver';

/** With no tag to read, a scan only checks that the device still answers. */
const IDLE_POLL_MS = 2000;

interface Demand {
  tags: readonly DriverTag[];
  pollMs: number;
}

export const NO_DEMAND: Demand = { tags: [], pollMs: IDLE_POLL_MS };

export class LeaseDemands<User> {
  /** The same array while the set is the same, since a driver caches its read plan on it. */
  tags: readonly DriverTag[] = [];

  private readonly demands = new Map<User, Demand>();

  get size(): number {
    return this.demands.size;
  }

  has(user: User): boolean {
    return this.demands.has(user);
  }

  set(user: User, demand: Demand): void {
    this.demands.set(user, demand);
    this.mergeTags();
  }

  /** Returns false if user has no demand. */
  delete(user: User): boolean {
    const isDeleted = this.demands.delete(user);
    if (isDeleted) this.mergeTags();
    return isDeleted;
  }

  getPollMs(): number {
    const polling = [...this.demands.values()].filter(({ tags }) => tags.length > 0);
    return polling.length > 0 ? Math.min(...polling.map(({ pollMs }) => pollMs)) : IDLE_POLL_MS;
  }

  private mergeTags(): void {
    const tagsById = new Map<string, DriverTag>();
    for (const { tags } of this.demands.values()) tags.forEach((tag) => tagsById.set(tag.id, tag));
    if (tagsById.size === this.tags.length && this.tags.every(({ id }) => tagsById.has(id))) return;
    this.tags = [...tagsById.values()];
  }
}
