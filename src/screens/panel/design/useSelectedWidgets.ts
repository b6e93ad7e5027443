// The selected widgets, from back to front.
import { listWidgets } from '../../../designer/frames';
import { useObservable } from '../../../hooks/useObservable';
import type { Widget } from '../../../widgets/definitions';
import type { Designer } from './designer';

export function useSelectedWidgets({ panel, editor }: Designer): Widget[] {
  return listWidgets(panel, useObservable(editor.selection));
}
