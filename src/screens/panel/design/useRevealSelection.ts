// While the dock is open, keeps the selection in the part of the canvas that it leaves free.
import { useEffect, useEffectEvent, useRef } from 'react';
import { toScreenRect } from '../../../canvas/viewport';
import { inflateRect } from '../../../designer/hitTest';
import { calculateBounds, intersectRects } from '../../../domain/geometry';
import { useObservable } from '../../../hooks/useObservable';
import type { Designer } from './designer';

const HANDLE_CLEARANCE_PT = 16;

/** Pans as little as possible to leave no gap beside the panel, such as one that the dock made. */
export function revealPanel({ editor, viewportController }: Designer): void {
  const { width, height } = editor.getPanel();
  viewportController.revealRect({ x: 0, y: 0, w: width, h: height });
}

/** A dock at the side would otherwise leave a narrow panel against it, under the zoom button. */
function centerNarrowPanel({ editor, viewportController }: Designer): void {
  const { width, height } = editor.getPanel();
  const { x, w } = toScreenRect(viewportController.viewport.get(), {
    x: 0,
    y: 0,
    w: width,
    h: height,
  });
  const freeWidth = viewportController.canvasSize.get().w - w;
  if (freeWidth > 0) viewportController.panBy(freeWidth / 2 - x, 0);
}

export function revealSelection({ editor, ui, viewportController }: Designer): void {
  const widgets = editor.getSelectedWidgets();
  if (widgets.length === 0) return;
  const { width, height } = editor.getPanel();
  const clearance = HANDLE_CLEARANCE_PT / viewportController.viewport.get().zoom;
  const rect = intersectRects(inflateRect(calculateBounds(widgets), clearance), {
    x: 0,
    y: 0,
    w: width,
    h: height,
  });
  if (rect) viewportController.revealRect(rect, ui.coveredInsets.get());
}

export function useRevealSelection(designer: Designer): void {
  const { editor, ui, panel, viewportController } = designer;
  const selection = useObservable(editor.selection);
  const insets = useObservable(ui.coveredInsets);
  const canvasSize = useObservable(viewportController.canvasSize);
  const isDockOpen = useObservable(ui.dock) !== null;
  // Until then the viewport stays exactly as Runtime left it.
  const wasDockOpened = useRef(false);

  const handleDockChange = useEffectEvent(() => {
    wasDockOpened.current ||= isDockOpen;
    if (wasDockOpened.current) revealPanel(designer);
  });
  const handleWidthChange = useEffectEvent(() => {
    if (isDockOpen || wasDockOpened.current) centerNarrowPanel(designer);
  });
  const handleSelectionChange = useEffectEvent(() => {
    if (isDockOpen && !ui.drag.get()) revealSelection(designer);
  });
  useEffect(() => handleWidthChange(), [canvasSize.w]);
  useEffect(() => handleDockChange(), [isDockOpen, canvasSize]);
  useEffect(() => handleSelectionChange(), [isDockOpen, canvasSize, insets, selection, panel]);
}
