// Subscribes a widget to its own tags and status. Only the latest reading is kept, so values that
// arrive faster than they render are dropped.
import { useMemo, useSyncExternalStore } from 'react';
import type { Observable } from '../../domain/observable';
import { listBindings } from '../../domain/references';
import type { Widget } from '../definitions';
import type { WidgetDataSource } from '../WidgetDataSource';
import { readWidget, type WidgetReading } from './readWidget';
import { createSampleValue } from './sampleValues';

/** readWidget sets the same keys every time. */
function areReadingsEqual(first: WidgetReading, second: WidgetReading): boolean {
  return (Object.keys(first) as (keyof WidgetReading)[]).every((key) => first[key] === second[key]);
}

function observeReading(
  widget: Widget,
  { live, translate }: WidgetDataSource,
  unit: string,
): Observable<WidgetReading> {
  const sampleValue = createSampleValue(widget, unit, translate('widgets.sampleText'));
  let reading = readWidget(widget, live, sampleValue);
  return {
    get: () => reading,
    subscribe(listener) {
      if (!live) return () => undefined;
      function updateReading(): void {
        const nextReading = readWidget(widget, live, sampleValue);
        if (areReadingsEqual(nextReading, reading)) return;
        reading = nextReading;
        listener();
      }
      const unsubscribers = [
        live.subscribeToStatus(widget.id, updateReading),
        ...listBindings(widget).map(([, tagId]) => live.subscribe(tagId, updateReading)),
      ];
      // A value may have changed between the render and this subscription.
      updateReading();
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export function useWidgetReading(
  widget: Widget,
  source: WidgetDataSource,
  unit: string,
): WidgetReading {
  const observable = useMemo(() => observeReading(widget, source, unit), [widget, source, unit]);
  return useSyncExternalStore(observable.subscribe, observable.get);
}
