// Fits the panel again when the simulation banner or the view-only notice comes or goes, so that
// neither covers its last row. Any other resize of the canvas leaves the panel where it is.
import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useAppServices } from '../../../hooks/useAppServices';
import { useIsViewOnly } from '../../lock/useIsViewOnly';
import { useIsSimulating } from '../../simulation/useIsSimulating';
import type { PanelModeContext } from '../panelMode';

/** The canvas reports its new size a frame or two after the render. */
const LAYOUT_TIMEOUT_MS = 1000;

export function useFitAroundBanners(context: PanelModeContext): void {
  const { isActive, document, viewportController } = context;
  const { clock } = useAppServices();
  const projectId = document.project.id;
  const isSimulating = useIsSimulating(projectId, ...document.connections.map(({ id }) => id));
  const isViewOnly = useIsViewOnly(projectId);
  const isMounted = useRef(false);

  const fitAfterLayout = useEffectEvent(() => {
    if (!isActive) return undefined;
    const unsubscribe = viewportController.canvasSize.subscribe(() =>
      // After setCanvasFrame has finished its own move.
      queueMicrotask(() => viewportController.fitPanel()),
    );
    const cancelTimer = clock.setTimer(LAYOUT_TIMEOUT_MS, unsubscribe);
    return () => {
      cancelTimer();
      unsubscribe();
    };
  });

  useLayoutEffect(() => {
    if (isMounted.current) return fitAfterLayout();
    isMounted.current = true;
    return undefined;
  }, [isSimulating, isViewOnly]);
}
