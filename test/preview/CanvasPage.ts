// Real touches on the panel canvas, through Chromium's input protocol.
import type { CDPSession, Page } from '@playwright/test';
import type { Point, Rect } from '../../src/domain/geometry';

/** A canvas whose widgets are visible and take touches. */
export const READY_CANVAS_SELECTOR = '[data-testid=panel-canvas][aria-busy=false]';
const MOVE_STEP_COUNT = 8;

export class CanvasPage {
  private readonly fingers = new Map<number, Point>();
  private client: Promise<CDPSession> | undefined;

  constructor(private readonly page: Page) {}

  /** Where the whole panel is on the page, once its widgets take touches. */
  async getPanelRect(): Promise<Rect> {
    await this.page.locator(READY_CANVAS_SELECTOR).last().waitFor();
    const box = await this.page.getByTestId('panel-frame').last().boundingBox();
    if (!box) throw new Error('panel-frame has no bounding box');
    return { x: box.x, y: box.y, w: box.width, h: box.height };
  }

  /** The page position of a point in panel pixels, or of the center of a widget. */
  async locate(target: Point | Rect): Promise<Point> {
    const { x, y, w } = await this.getPanelRect();
    const panelWidth = await this.page
      .getByTestId('panel-frame')
      .last()
      .evaluate((element: HTMLElement) => element.offsetWidth);
    const zoom = w / panelWidth;
    const size = 'w' in target ? target : { w: 0, h: 0 };
    return { x: x + (target.x + size.w / 2) * zoom, y: y + (target.y + size.h / 2) * zoom };
  }

  async getZoomPercent(): Promise<number> {
    const zoomPill = this.page.getByRole('button', { name: /^Zoom \d+%/ }).last();
    return Number((await zoomPill.getAttribute('aria-label'))?.match(/\d+/)?.[0]);
  }

  /** Puts a finger on a page position. */
  async press(point: Point, fingerId = 0): Promise<void> {
    this.fingers.set(fingerId, point);
    await this.dispatch('touchStart', this.fingers);
  }

  /** Moves fingers 0, 1, ... to page positions, together. */
  async move(...targets: Point[]): Promise<void> {
    const starts = targets.map((_, fingerId) => this.fingers.get(fingerId)!);
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      targets.forEach((target, fingerId) => {
        const { x, y } = starts[fingerId]!;
        this.fingers.set(fingerId, {
          x: x + (target.x - x) * fraction,
          y: y + (target.y - y) * fraction,
        });
      });
      await this.dispatch('touchMove', this.fingers);
    }
  }

  /** Lifts one finger, or all of them. */
  async lift(fingerId?: number): Promise<void> {
    const liftedFingers = [...this.fingers].filter(([id]) => id === (fingerId ?? id));
    for (const [id] of liftedFingers) this.fingers.delete(id);
    await this.dispatch('touchEnd', liftedFingers);
  }

  /** A finger that lifts while it moves is a fling, and Chromium swallows the tap that follows. */
  async liftAtRest(): Promise<void> {
    await this.page.waitForTimeout(150);
    await this.lift();
  }

  /** Taps a point in panel pixels, or the center of a widget. */
  async tap(target: Point | Rect): Promise<void> {
    const { x, y } = await this.locate(target);
    await this.page.touchscreen.tap(x, y);
  }

  /** Drags between page positions. It moves as it lands, so that it cannot become a long press. */
  async drag(from: Point, to: Point): Promise<void> {
    const firstStep = { x: from.x + (to.x - from.x) / 2, y: from.y + (to.y - from.y) / 2 };
    await Promise.all([this.press(from), this.jump(firstStep)]);
    await this.move(to);
    await this.liftAtRest();
  }

  /** Two fingers, side by side around a page position. */
  async pinch(center: Point, fromDistance: number, toDistance: number): Promise<void> {
    const offset = (distance: number) => ({ x: center.x + distance / 2, y: center.y });
    await Promise.all([this.press(offset(-fromDistance), 0), this.press(offset(fromDistance), 1)]);
    await this.move(offset(-toDistance), offset(toDistance));
    await this.lift();
  }

  private jump(point: Point): Promise<void> {
    this.fingers.set(0, point);
    return this.dispatch('touchMove', this.fingers);
  }

  private async dispatch(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    fingers: Iterable<[number, Point]>,
  ): Promise<void> {
    const touchPoints = [...fingers].map(([id, { x, y }]) => ({ id, x, y }));
    this.client ??= this.page.context().newCDPSession(this.page);
    await (await this.client).send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
