// Decides who owns the fingers on the canvas: the active mode, or the viewport.
import type { Clock } from '../domain/clock';
import type { Point } from '../domain/geometry';
import type { CanvasTouch, CanvasTouchHandler, TouchSession } from './canvasTouch';

/** Screen points that a finger may move and still be a tap. */
const TAP_TOLERANCE = 10;
export const LONG_PRESS_MS = 400;

interface Finger {
  session: TouchSession | null;
  startPoint: Point;
  isDragging: boolean;
  cancelLongPress(): void;
}

export class TouchRouter {
  private readonly fingers = new Map<number, Finger>();
  private sequenceId = 0;
  /** The rest of this sequence starts no session. */
  private isSequenceClosed = false;
  private startSession: CanvasTouchHandler = () => null;

  /** After onViewportGesture, the fingers move the viewport until the last one lifts. */
  constructor(
    private readonly clock: Clock,
    private readonly onViewportGesture: (sequenceId: number) => void,
  ) {}

  setTouchHandler(handler: CanvasTouchHandler): void {
    this.startSession = handler;
  }

  /** A sequence lasts from the first finger down to the last finger up. */
  handleDown(sequenceId: number, fingerId: number, touch: CanvasTouch): void {
    if (sequenceId !== this.sequenceId) {
      this.cancelSessions();
      this.sequenceId = sequenceId;
      this.isSequenceClosed = false;
    }
    const otherFingers = [...this.fingers.values()];
    if (this.isSequenceClosed || otherFingers.some(({ session }) => !session?.allowsOtherFingers)) {
      this.startViewportGesture();
      return;
    }
    const session = this.startSession(touch);
    this.fingers.set(fingerId, {
      session,
      startPoint: touch.screenPoint,
      isDragging: false,
      cancelLongPress: this.clock.setTimer(LONG_PRESS_MS, () => session?.onLongPress?.(touch)),
    });
    if (otherFingers.length > 0 && !session?.allowsOtherFingers) this.startViewportGesture();
  }

  handleMove(fingerId: number, touch: CanvasTouch): void {
    const finger = this.fingers.get(fingerId);
    if (!finger) return;
    if (!finger.isDragging) {
      if (isWithinTapTolerance(finger, touch)) return;
      finger.cancelLongPress();
      finger.isDragging = finger.session?.claimDrag?.(touch) ?? false;
    }
    if (finger.isDragging) finger.session?.onMove?.(touch);
    else this.startViewportGesture();
  }

  handleUp(fingerId: number, touch: CanvasTouch): void {
    const finger = this.fingers.get(fingerId);
    if (!finger) return;
    this.fingers.delete(fingerId);
    finger.cancelLongPress();
    // A flick can end before any move is reported, and it is not a tap.
    if (finger.isDragging || isWithinTapTolerance(finger, touch)) finger.session?.onUp(touch);
    else finger.session?.onCancel();
  }

  cancelSessions(): void {
    const fingers = [...this.fingers.values()];
    this.fingers.clear();
    this.isSequenceClosed = true;
    for (const finger of fingers) {
      finger.cancelLongPress();
      finger.session?.onCancel();
    }
  }

  private startViewportGesture(): void {
    this.cancelSessions();
    this.onViewportGesture(this.sequenceId);
  }
}

function isWithinTapTolerance({ startPoint }: Finger, { screenPoint }: CanvasTouch): boolean {
  return Math.hypot(screenPoint.x - startPoint.x, screenPoint.y - startPoint.y) <= TAP_TOLERANCE;
}
