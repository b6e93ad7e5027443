// Pans the canvas while a drag rests near its edge.
import { subtractInsets, toPanelPoint, toScreenRect } from '../../../../canvas/viewport';
import { AUTO_PAN_INTERVAL_MS, calculateAutoPanStep } from '../../../../designer/autoPan';
import type { CancelTimer } from '../../../../domain/clock';
import type { Point } from '../../../../domain/geometry';
import type { Drag, DragContext } from './drags';

/** Wraps drag, which is updated after each pan because another panel point is under the finger. */
export function startAutoPan(context: DragContext, drag: Drag): Drag {
  const { editor, ui, viewportController, clock } = context;
  const { viewport, canvasSize } = viewportController;
  const { width, height } = editor.getPanel();
  let screenPoint: Point;
  let cancelTimer: CancelTimer | null = null;

  function panOneStep(): void {
    const step = calculateAutoPanStep(
      screenPoint,
      subtractInsets(canvasSize.get(), ui.coveredInsets.get()),
      toScreenRect(viewport.get(), { x: 0, y: 0, w: width, h: height }),
    );
    cancelTimer = null;
    if (step.x === 0 && step.y === 0) return;
    viewportController.panBy(step.x, step.y);
    drag.update({ screenPoint, panelPoint: toPanelPoint(viewport.get(), screenPoint) });
    cancelTimer = clock.setTimer(AUTO_PAN_INTERVAL_MS, panOneStep);
  }

  return {
    update(touch) {
      screenPoint = touch.screenPoint;
      drag.update({ screenPoint, panelPoint: toPanelPoint(viewport.get(), screenPoint) });
      cancelTimer ??= clock.setTimer(AUTO_PAN_INTERVAL_MS, panOneStep);
    },
    finish() {
      cancelTimer?.();
      drag.finish();
    },
    cancel() {
      cancelTimer?.();
      drag.cancel();
    },
  };
}
