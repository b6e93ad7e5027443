// While the dock is open, keeps the selection in the part of the canvas that it leaves free.
import { useEffect, useEffectEvent, useRef } from 'react';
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
  const handleSelectionChange = useEffectEvent(() => {
    if (isDockOpen && !ui.drag.get()) revealSelection(designer);
  });
  useEffect(() => handleDockChange(), [isDockOpen, canvasSize]);
  useEffect(() => handleSelectionChange(), [isDockOpen, canvasSize, insets, selection, panel]);
}
