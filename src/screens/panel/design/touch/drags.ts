// The drags of design mode. They only preview; the panel changes once, when the finger lifts.
import type { CanvasTouch } from '../../../../canvas/canvasTouch';
import type { ViewportController } from '../../../../canvas/ViewportController';
import { setFrames, type Frames, type WidgetIds } from '../../../../designer/frames';
import { findWidgetsInMarquee } from '../../../../designer/hitTest';
import type { PanelEditor } from '../../../../designer/PanelEditor';
import type { Guide } from '../../../../designer/snapping';
import {
  calculateMove,
  calculateResize,
  captureSnapshot,
  type Handle,
} from '../../../../designer/transform';
import type { Clock } from '../../../../domain/clock';
import { calculateBounds, type Point } from '../../../../domain/geometry';
import type { MutableObservable } from '../../../../domain/observable';
import type { Haptics } from '../../../../services/devicePorts';
import type { DesignerUi } from '../DesignerUi';

export interface DragContext {
  editor: PanelEditor;
  ui: DesignerUi;
  viewportController: ViewportController;
  previewRects: MutableObservable<Frames>;
  haptics: Haptics;
  clock: Clock;
}

export interface Drag {
  update(touch: CanvasTouch): void;
  finish(): void;
  cancel(): void;
}

function hasGuide(guides: readonly Guide[], guide: Guide): boolean {
  return guides.some(({ axis, position }) => axis === guide.axis && position === guide.position);
}

/** Resizes the selection by handle, or moves it without one. Null if all of it is locked. */
export function startTransformDrag(
  { editor, ui, viewportController, previewRects, haptics }: DragContext,
  startPoint: Point,
  handle?: Handle,
): Drag | null {
  const isSnapEnabled = ui.isSnapEnabled.get();
  const snapshot = captureSnapshot(editor.getPanel(), editor.selection.get(), isSnapEnabled);
  if (!snapshot) return null;

  function clearPreview(): void {
    previewRects.set(new Map());
    ui.drag.set(null);
  }

  return {
    update({ panelPoint }) {
      const offset = { x: panelPoint.x - startPoint.x, y: panelPoint.y - startPoint.y };
      const { zoom } = viewportController.viewport.get();
      const { frames, guides } = handle
        ? calculateResize(snapshot, handle, offset, zoom)
        : calculateMove(snapshot, offset, zoom);
      const previousGuides = ui.drag.get()?.guides ?? guides;
      if (guides.some((guide) => !hasGuide(previousGuides, guide))) haptics.play('snap');
      previewRects.set(frames);
      ui.drag.set({ guides, readout: handle ? 'size' : 'position' });
    },
    finish() {
      editor.apply((panel) => setFrames(panel, previewRects.get()));
      clearPreview();
    },
    cancel: clearPreview,
  };
}

/** Adds the widgets that the marquee touches to startSelection. */
export function startMarqueeDrag(
  { editor, ui }: DragContext,
  startPoint: Point,
  startSelection: WidgetIds,
): Drag {
  return {
    update({ panelPoint }) {
      // One pixel of size lets a perfectly straight stroke select what it crosses.
      const marquee = calculateBounds([startPoint, panelPoint].map((p) => ({ ...p, w: 1, h: 1 })));
      const widgets = findWidgetsInMarquee(editor.getPanel().widgets, marquee);
      editor.select([...startSelection, ...widgets.map((widget) => widget.id)]);
      ui.drag.set({ guides: [], marquee });
    },
    finish: () => ui.drag.set(null),
    cancel() {
      editor.select(startSelection);
      ui.drag.set(null);
    },
  };
}
