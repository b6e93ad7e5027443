// Hands the data source to the widgets below it. Live values never pass through the context.
import { createContext, useContext } from 'react';
import type { WidgetDataSource } from './WidgetDataSource';

export const WidgetDataContext = createContext<WidgetDataSource | null>(null);

export function useWidgetDataSource(): WidgetDataSource {
  const source = useContext(WidgetDataContext);
  if (!source) throw new Error('WidgetView must be rendered inside a WidgetDataContext');
  return source;
}
