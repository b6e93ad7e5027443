// What the Designer shows around the canvas. Each part subscribes to what it needs, so a change
// here never renders the panel screen.
import type { Insets } from '../../../canvas/viewport';
import type { Guide } from '../../../designer/snapping';
import type { Rect } from '../../../domain/geometry';
import { createObservable } from '../../../domain/observable';

export type DockContent = 'palette' | 'properties';
export type PropertiesTab = 'data' | 'style' | 'layout';
export type DesignerSheet =
  'copy' | 'more' | 'check' | 'fromTags' | 'retargetSelection' | 'retargetPanel';

export interface DragFeedback {
  guides: readonly Guide[];
  marquee?: Rect;
  /** Which numbers to show beside the selection. */
  readout?: 'position' | 'size';
}

export class DesignerUi {
  /** The pane that leaves the canvas usable: a sheet in portrait, a side pane in landscape. */
  readonly dock = createObservable<DockContent | null>(null);
  readonly propertiesTab = createObservable<PropertiesTab>('data');
  readonly sheet = createObservable<DesignerSheet | null>(null);
  readonly drag = createObservable<DragFeedback | null>(null);
  /** Taps add to the selection, and a drag outside it draws a marquee. */
  readonly isMultiSelecting = createObservable(false);
  readonly isSnapEnabled = createObservable(true);
  /** The part of the canvas that the dock covers. */
  readonly coveredInsets = createObservable<Insets>({});

  showProperties(tab = this.propertiesTab.get()): void {
    this.propertiesTab.set(tab);
    this.dock.set('properties');
  }
}
