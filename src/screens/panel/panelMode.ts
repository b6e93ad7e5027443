// What the panel screen gives each of its two modes, and what a mode puts around the one canvas.
import type { ReactNode } from 'react';
import type { CanvasTouchHandler } from '../../canvas/canvasTouch';
import type { ViewportController } from '../../canvas/ViewportController';
import type { Rect } from '../../domain/geometry';
import type { MutableObservable } from '../../domain/observable';
import type { Panel } from '../../domain/panel';
import type { ProjectDocument } from '../../domain/projectDocument';

/** Each mode is a hook that is called on every render, so its state survives the toggle. */
export interface PanelModeContext {
  isActive: boolean;
  document: ProjectDocument;
  panel: Panel;
  viewportController: ViewportController;
  /** Rectangles by widget id that replace the stored ones during a drag. Only those widgets render. */
  previewRects: MutableObservable<ReadonlyMap<string, Rect>>;
  /** Goes to the other mode. Like any navigation, it saves. */
  toggleMode(): void;
  openPanel(panelId: string): void;
  goBack(): void;
}

export interface PanelModeSlots {
  /** Above everything; it includes the top safe area. */
  header: ReactNode;
  /** Beside the canvas, which shrinks to make room. */
  leftPane?: ReactNode;
  rightPane?: ReactNode;
  /** Below the canvas; it includes the bottom safe area. */
  footer?: ReactNode;
  /**
   * Over the widgets, in screen coordinates of viewportController.viewport. It moves with the panel
   * during a gesture and takes no touches.
   */
  canvasOverlay?: ReactNode;
  /** Last in the screen's root view: sheets, and anything else that is positioned absolutely. */
  sheets?: ReactNode;
  /** The latest one is used, so it needs no memoization. */
  onTouchStart: CanvasTouchHandler;
}
