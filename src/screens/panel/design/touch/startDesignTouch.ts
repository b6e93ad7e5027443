// What one finger does in design mode: select, move, resize or draw a marquee.
import type { CanvasTouch, TouchSession } from '../../../../canvas/canvasTouch';
import { findHandleAt, findWidgetAt } from '../../../../designer/hitTest';
import { calculateBounds } from '../../../../domain/geometry';
import { startAutoPan } from './startAutoPan';
import { startMarqueeDrag, startTransformDrag, type Drag, type DragContext } from './drags';

export function startDesignTouch(context: DragContext, start: CanvasTouch): TouchSession {
  const { editor, ui, haptics, viewportController } = context;
  const { zoom } = viewportController.viewport.get();
  const startSelection = editor.selection.get();
  const movableWidgets = editor.getSelectedWidgets().filter(({ isLocked }) => !isLocked);
  const handle =
    movableWidgets.length > 0
      ? findHandleAt(calculateBounds(movableWidgets), start.panelPoint, zoom)
      : undefined;
  const widget = findWidgetAt(editor.getPanel().widgets, start.panelPoint, zoom);
  // The selection can be dragged from behind another widget, or by its margin if it is thin.
  const isOnSelection = findWidgetAt(movableWidgets, start.panelPoint, zoom) !== undefined;
  const wasMultiSelecting = ui.isMultiSelecting.get();
  let isLongPress = false;
  let drag: Drag | null = null;

  function startDrag(): Drag | null {
    if (handle || isOnSelection) {
      // A finger that hesitated on the selection meant to move it.
      ui.isMultiSelecting.set(wasMultiSelecting);
      editor.select(startSelection);
      return startTransformDrag(context, start.panelPoint, handle);
    }
    if (ui.isMultiSelecting.get()) {
      return startMarqueeDrag(context, start.panelPoint, startSelection);
    }
    if (!widget || widget.isLocked) return null;
    editor.select([widget.id]);
    return startTransformDrag(context, start.panelPoint);
  }

  function handleTap(): void {
    if (widget && ui.isMultiSelecting.get()) editor.toggleSelected(widget.id);
    else if (widget) {
      editor.select([widget.id]);
      ui.showProperties();
    } else {
      editor.select([]);
      ui.dock.set(null);
      ui.isMultiSelecting.set(false);
    }
  }

  return {
    onLongPress() {
      // A finger that rests on a handle is about to resize.
      if (handle) return;
      isLongPress = true;
      haptics.play('press');
      ui.isMultiSelecting.set(true);
      if (widget) editor.select([...startSelection, widget.id]);
    },
    claimDrag() {
      const startedDrag = startDrag();
      drag = startedDrag && startAutoPan(context, startedDrag);
      return drag !== null;
    },
    onMove: (touch) => drag?.update(touch),
    onUp() {
      if (drag) drag.finish();
      else if (!isLongPress) handleTap();
      // Not earlier: closing the dock moves the panel under the finger.
      if (isLongPress && ui.isMultiSelecting.get()) ui.dock.set(null);
    },
    onCancel: () => drag?.cancel(),
  };
}
