// Subscribes a widget to its own tags and status.
import { useMemo, useSyncExternalStore } from 'react';

import { listBindings } from '../../domain/references';
import type { DisplayValue } from '../../runtime/tagValue';
import type { Widget } from '../definitions';
import type { LiveWidgetData } from '../WidgetDataSource';
import { readWidget, type WidgetReading } from './readWidget';

/** readWidget sets the same keys every time. */
function areReadingsEqual(first: WidgetReading, second: WidgetReading): boolean {
  return (Object.keys(first) as (keyof WidgetReading)[]).every((key) => first[key] === second[key]);
}

function createReadingStore(
  widget: Widget,
  live: LiveWidgetData | undefined,
  sampleValue: DisplayValue,
): { subscribe(listener: () => void): () => void; get(): WidgetReading } {
  let lastReading: WidgetReading | undefined;
  return {
    subscribe(listener) {
      const unsubscribers = live
        ? [
            live.subscribeToStatus(widget.id, listener),
            ...listBindings(widget).map(([, tagId]) => live.subscribe(tagId, listener)),
          ]
        : [];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    get() {
      const reading = readWidget(widget, live, sampleValue);
      if (!lastReading || !areReadingsEqual(reading, lastReading)) lastReading = reading;
      return lastReading;
    },
  };
}

export function useWidgetReading(
  widget: Widget,
  live: LiveWidgetData | undefined,
  sampleValue: DisplayValue,
): WidgetReading {
  const store = useMemo(
    () => createReadingStore(widget, live, sampleValue),
    [widget, live, sampleValue],
  );
  return useSyncExternalStore(store.subscribe, store.get);
}
