// Viewport arithmetic. "Screen" coordinates are points from the canvas's top left corner.
import { clamp, type Point, type Rect, type Size } from '../domain/geometry';

const MIN_ZOOM = 0.1;
const MAX_ZOOM = 8;
/** Points of the panel that stay on screen in each direction, so that it cannot be lost. */
const MIN_VISIBLE_LENGTH = 96;

/** screen = panel x zoom + (x, y) */
export interface Viewport extends Point {
  zoom: number;
}

/** Points at each edge of the canvas that something covers, such as a sheet. */
export interface Insets {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export function toPanelPoint(viewport: Viewport, point: Point): Point {
  'worklet';
  return { x: (point.x - viewport.x) / viewport.zoom, y: (point.y - viewport.y) / viewport.zoom };
}

export function toPanelRect(viewport: Viewport, rect: Rect): Rect {
  return { ...toPanelPoint(viewport, rect), w: rect.w / viewport.zoom, h: rect.h / viewport.zoom };
}

export function toScreenPoint(viewport: Viewport, point: Point): Point {
  return { x: point.x * viewport.zoom + viewport.x, y: point.y * viewport.zoom + viewport.y };
}

export function toScreenRect(viewport: Viewport, rect: Rect): Rect {
  return { ...toScreenPoint(viewport, rect), w: rect.w * viewport.zoom, h: rect.h * viewport.zoom };
}

function constrainOffset(offset: number, panelLength: number, canvasLength: number): number {
  'worklet';
  const visibleLength = Math.min(MIN_VISIBLE_LENGTH, panelLength, canvasLength);
  return clamp(offset, visibleLength - panelLength, canvasLength - visibleLength);
}

export function constrainViewport(viewport: Viewport, panelSize: Size, canvasSize: Size): Viewport {
  'worklet';
  const zoom = clamp(viewport.zoom, MIN_ZOOM, MAX_ZOOM);
  return {
    zoom,
    x: constrainOffset(viewport.x, panelSize.w * zoom, canvasSize.w),
    y: constrainOffset(viewport.y, panelSize.h * zoom, canvasSize.h),
  };
}

/** Scales by zoomFactor, and puts the panel point that was under `from` under `to`. */
export function transformViewport(
  viewport: Viewport,
  from: Point,
  to: Point,
  zoomFactor: number,
): Viewport {
  'worklet';
  const anchor = toPanelPoint(viewport, from);
  const zoom = clamp(viewport.zoom * zoomFactor, MIN_ZOOM, MAX_ZOOM);
  return { zoom, x: to.x - anchor.x * zoom, y: to.y - anchor.y * zoom };
}

export function subtractInsets(canvasSize: Size, insets: Insets): Rect {
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets;
  return {
    x: left,
    y: top,
    w: Math.max(1, canvasSize.w - left - right),
    h: Math.max(1, canvasSize.h - top - bottom),
  };
}

/** The whole panel within area: centered horizontally, and at the top like a page. */
export function calculateFitViewport(panelSize: Size, area: Rect): Viewport {
  const zoom = clamp(Math.min(area.w / panelSize.w, area.h / panelSize.h), MIN_ZOOM, MAX_ZOOM);
  return { zoom, x: area.x + (area.w - panelSize.w * zoom) / 2, y: area.y };
}

function calculateRevealShift(
  start: number,
  length: number,
  areaStart: number,
  areaLength: number,
): number {
  const startShift = areaStart - start;
  const endShift = startShift + areaLength - length;
  return clamp(0, Math.min(startShift, endShift), Math.max(startShift, endShift));
}

/** The shortest pan that brings panelRect into area, or fills area with it if it is larger. */
export function calculateRevealViewport(viewport: Viewport, panelRect: Rect, area: Rect): Viewport {
  const rect = toScreenRect(viewport, panelRect);
  return {
    zoom: viewport.zoom,
    x: viewport.x + calculateRevealShift(rect.x, rect.w, area.x, area.w),
    y: viewport.y + calculateRevealShift(rect.y, rect.h, area.y, area.h),
  };
}
