// What the dock shows, or null while it is closed.
import { useObservable } from '../../../hooks/useObservable';
import type { Designer } from './designer';
import type { DesignerLayout } from './designerLayout';
import type { DockContent } from './DesignerUi';
import { useSelectedWidgets } from './useSelectedWidgets';

export function useDockContent(designer: Designer, layout: DesignerLayout): DockContent | null {
  const content = useObservable(designer.ui.dock);
  const hasSelection = useSelectedWidgets(designer).length > 0;
  if (layout === 'tablet') return 'properties';
  return content === 'properties' && !hasSelection ? null : content;
}
