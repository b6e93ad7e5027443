// How a mode takes part in touches on the canvas. A touch that no mode takes pans or pinches.
import type { Point } from '../domain/geometry';

export interface CanvasTouch {
  /** Points from the canvas's top left corner. */
  screenPoint: Point;
  panelPoint: Point;
}

/** One finger, from its start to exactly one of onUp and onCancel. */
export interface TouchSession {
  /**
   * Asked once, when the finger first leaves the tap tolerance. True sends its moves to onMove;
   * false, or no method, cancels the session and pans.
   */
  claimDrag?(touch: CanvasTouch): boolean;
  /** The finger has rested for 400 ms. The session goes on, and may still claim a drag. */
  onLongPress?(touch: CanvasTouch): void;
  onMove?(touch: CanvasTouch): void;
  /** A tap, or the end of a claimed drag. */
  onUp(touch: CanvasTouch): void;
  /** A pan, a pinch, a change of mode or panel, or the system took the touch. */
  onCancel(): void;
  /** A second finger cancels every session and pinches, unless all of them set this. */
  allowsOtherFingers?: boolean;
}

/** Called as a finger lands. Null leaves the touch to the viewport. */
export type CanvasTouchHandler = (touch: CanvasTouch) => TouchSession | null;
