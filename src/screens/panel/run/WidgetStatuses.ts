// The run-time state of each widget that is not a tag value, such as being pressed.
import { createObservable, type MutableObservable } from '../../../domain/observable';
import type { WidgetStatus } from '../../../widgets/WidgetDataSource';

export class WidgetStatuses {
  private readonly statuses = new Map<string, MutableObservable<WidgetStatus>>();
  private readonly fingerCounts = new Map<string, number>();

  observe(widgetId: string): MutableObservable<WidgetStatus> {
    const status = this.statuses.get(widgetId) ?? createObservable<WidgetStatus>({});
    this.statuses.set(widgetId, status);
    return status;
  }

  update(widgetId: string, changes: WidgetStatus): void {
    const status = this.observe(widgetId);
    status.set({ ...status.get(), ...changes });
  }

  /** A widget is pressed while any finger is on it. */
  addFingers(widgetId: string, delta: 1 | -1): void {
    const fingerCount = (this.fingerCounts.get(widgetId) ?? 0) + delta;
    this.fingerCounts.set(widgetId, fingerCount);
    this.update(widgetId, { isPressed: fingerCount > 0 });
  }
}
