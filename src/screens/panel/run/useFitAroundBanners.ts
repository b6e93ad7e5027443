// Fits the panel again when a banner or notice takes room from the canvas, so that none hides its
// last row. Any other resize of the canvas leaves the panel where it is.
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { containsPoint } from '../../../domain/geometry';
import { useAppServices } from '../../../hooks/useAppServices';
import { useIsViewOnly } from '../../lock/useIsViewOnly';
import { useIsSimulating } from '../../simulation/useIsSimulating';
import type { PanelModeContext } from '../panelMode';
import type { ControlCommands } from './ControlCommands';

/** The canvas reports its new size a frame or two after the render. */
const LAYOUT_TIMEOUT_MS = 1000;

export function useFitAroundBanners(
  context: PanelModeContext,
  commands: ControlCommands | null,
): void {
  const { isActive, document, panel, viewportController } = context;
  const { clock } = useAppServices();
  const projectId = document.project.id;
  const isSimulating = useIsSimulating(projectId, ...document.connections.map(({ id }) => id));
  const isViewOnly = useIsViewOnly(projectId);
  const isMounted = useRef(false);
  const session = commands?.session;

  const fitAfterLayout = useEffectEvent((): void => {
    if (!isActive) return;
    const unsubscribe = viewportController.canvasSize.subscribe(() =>
      // After setCanvasFrame has finished its own move.
      queueMicrotask(() => {
        commands?.startDoubleTapGuard();
        viewportController.fitPanel();
      }),
    );
    clock.setTimer(LAYOUT_TIMEOUT_MS, unsubscribe);
  });

  // A fault comes unasked, so it leaves a zoomed view alone, and moves nothing when it ends.
  const fitAroundFault = useEffectEvent((): void => {
    if (!session?.hasStorageFault.get() && !session?.unconfirmedReleases.get().length) return;
    const { x, y, w, h } = viewportController.getVisibleRect();
    const area = { x: x - 1, y: y - 1, w: w + 2, h: h + 2 };
    const corners = [
      { x: 0, y: 0 },
      { x: panel.width, y: panel.height },
    ];
    if (corners.every((corner) => containsPoint(area, corner))) fitAfterLayout();
  });

  useLayoutEffect(() => {
    if (isMounted.current) fitAfterLayout();
    isMounted.current = true;
  }, [isSimulating, isViewOnly]);
  useEffect(() => session?.hasStorageFault.subscribe(() => fitAroundFault()), [session]);
  useEffect(() => session?.unconfirmedReleases.subscribe(() => fitAroundFault()), [session]);
}
