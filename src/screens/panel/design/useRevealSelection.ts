// Keeps the selection in the part of the canvas that the dock leaves free.
import { useEffect, useEffectEvent, useRef } from 'react';
import { listWidgets } from '../../../designer/frames';
import { inflateRect } from '../../../designer/hitTest';
import { calculateBounds, intersectRects } from '../../../domain/geometry';
import { useObservable } from '../../../hooks/useObservable';
import type { Designer } from './designer';

const HANDLE_CLEARANCE_PT = 16;

export function useRevealSelection({ editor, ui, panel, viewportController }: Designer): void {
  const selection = useObservable(editor.selection);
  const insets = useObservable(ui.coveredInsets);
  const canvasSize = useObservable(viewportController.canvasSize);
  const panelRect = { x: 0, y: 0, w: panel.width, h: panel.height };

  const revealSelection = useEffectEvent(() => {
    const widgets = listWidgets(panel, selection);
    // The panel must not move under a finger, or between the taps that build a selection.
    const isSelecting = ui.isMultiSelecting.get() && !ui.dock.get();
    if (widgets.length === 0 || ui.drag.get() || isSelecting) return;
    const clearance = HANDLE_CLEARANCE_PT / viewportController.viewport.get().zoom;
    const rect = intersectRects(inflateRect(calculateBounds(widgets), clearance), panelRect);
    if (rect) viewportController.revealRect(rect, insets);
  });

  // A closed dock would leave a gap where it pushed the panel aside.
  const isDockOpen = useObservable(ui.dock) !== null;
  const wasDockOpened = useRef(false);
  const revealPanel = useEffectEvent(() => viewportController.revealRect(panelRect));
  useEffect(() => {
    if (wasDockOpened.current && !isDockOpen) revealPanel();
    wasDockOpened.current ||= isDockOpen;
  }, [isDockOpen, canvasSize]);

  useEffect(() => revealSelection(), [selection, insets, canvasSize, panel]);
}
