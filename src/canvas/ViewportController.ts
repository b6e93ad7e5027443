// The zoom and position of one canvas, which design mode and run mode share.
import type { SharedValue } from 'react-native-reanimated';
import type { Rect, Size } from '../domain/geometry';
import { createObservable, type Observable } from '../domain/observable';
import {
  calculateFitViewport,
  calculateRevealViewport,
  constrainViewport,
  subtractInsets,
  toPanelRect,
  transformViewport,
  type Insets,
  type Viewport,
} from './viewport';

export const INITIAL_VIEWPORT: Viewport = { x: 0, y: 0, zoom: 1 };

export class ViewportController {
  private readonly committedViewport = createObservable(INITIAL_VIEWPORT);
  private readonly measuredFrame = createObservable<Rect>({ x: 0, y: 0, w: 0, h: 0 });
  private panelSize: Size = { w: 1, h: 1 };
  private fitInsets: Insets = {};
  /** True until the user moves the panel; only then does a rotation fit it again. */
  private isFitted = true;

  /** What widgets and overlays are drawn at. It changes when a pinch or pan ends, not during it. */
  readonly viewport: Observable<Viewport> = this.committedViewport;
  readonly canvasSize: Observable<Size> = this.measuredFrame;
  /** x is the width of the pane at the canvas's left. */
  readonly canvasFrame: Observable<Rect> = this.measuredFrame;

  /** liveViewport follows the fingers on the UI thread. */
  constructor(readonly liveViewport: Pick<SharedValue<Viewport>, 'get' | 'set'>) {}

  /** The part of the panel's plane that insets leave uncovered, in panel pixels. */
  getVisibleRect(insets: Insets = {}): Rect {
    return toPanelRect(this.viewport.get(), subtractInsets(this.canvasSize.get(), insets));
  }

  fitPanel(insets: Insets = this.fitInsets): void {
    const area = subtractInsets(this.canvasSize.get(), insets);
    this.setViewport(calculateFitViewport(this.panelSize, area));
    this.isFitted = true;
  }

  /** Moves the panel by screen points. Cheap enough to call once a frame. */
  panBy(deltaX: number, deltaY: number): void {
    const { x, y, zoom } = this.viewport.get();
    this.setViewport({ x: x + deltaX, y: y + deltaY, zoom });
  }

  /** Zooms about the center of the canvas. */
  zoomBy(zoomFactor: number): void {
    const { w, h } = this.canvasSize.get();
    const center = { x: w / 2, y: h / 2 };
    this.setViewport(transformViewport(this.viewport.get(), center, center, zoomFactor));
  }

  /** Pans as little as possible to show panelRect within insets. The zoom stays. */
  revealRect(panelRect: Rect, insets: Insets = {}): void {
    const area = subtractInsets(this.canvasSize.get(), insets);
    this.setViewport(calculateRevealViewport(this.viewport.get(), panelRect, area));
  }

  setViewport(viewport: Viewport): void {
    const constrainedViewport = constrainViewport(viewport, this.panelSize, this.canvasSize.get());
    this.liveViewport.set(constrainedViewport);
    this.commitViewport(constrainedViewport);
  }

  /** Draws at a viewport that a gesture has reached. */
  commitViewport(viewport: Viewport): void {
    const { x, y, zoom } = this.viewport.get();
    if (x === viewport.x && y === viewport.y && zoom === viewport.zoom) return;
    this.isFitted = false;
    this.committedViewport.set(viewport);
  }

  setFitInsets(insets: Insets): void {
    this.fitInsets = insets;
  }

  setPanelSize(panelSize: Size): void {
    this.panelSize = panelSize;
  }

  /** A toolbar or pane that comes or goes leaves the panel where it is; a rotation does not. */
  setCanvasFrame(frame: Rect, hasWindowChanged: boolean): void {
    const previousFrame = this.canvasFrame.get();
    const { isFitted } = this;
    this.measuredFrame.set(frame);
    if (previousFrame.w === 0 || (hasWindowChanged && isFitted)) {
      this.fitPanel();
    } else if (hasWindowChanged) {
      this.panBy((frame.w - previousFrame.w) / 2, (frame.h - previousFrame.h) / 2);
    } else {
      this.panBy(previousFrame.x - frame.x, 0);
      this.isFitted = isFitted;
    }
  }
}
