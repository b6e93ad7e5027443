import fc from 'fast-check';
import { intersectRects } from '../domain/geometry';
import {
  calculateFitViewport,
  calculateRevealViewport,
  constrainViewport,
  toPanelPoint,
  toScreenRect,
} from './viewport';
import { calculateGestureViewport } from './viewportGesture';

const canvasRect = { x: 0, y: 0, w: 400, h: 800 };
const viewport = { x: 0, y: 0, zoom: 1 };

function createFingers(centerX: number, distance: number) {
  return [
    { id: 0, x: centerX - distance / 2, y: 300 },
    { id: 1, x: centerX + distance / 2, y: 300 },
  ];
}

function calculatePinch(startDistance: number, endDistance: number) {
  const baseline = { viewport, fingers: createFingers(200, startDistance) };
  return calculateGestureViewport(baseline, createFingers(200, endDistance));
}

test('one finger pans and keeps the zoom', () => {
  const baseline = { viewport, fingers: [{ id: 0, x: 100, y: 100 }] };
  expect(calculateGestureViewport(baseline, [{ id: 0, x: 130, y: 80 }])).toEqual({
    x: 30,
    y: -20,
    zoom: 1,
  });
});

test('a pinch keeps the panel point between the fingers', () => {
  const pinchedViewport = calculatePinch(100, 200);
  expect(pinchedViewport.zoom).toBe(2);
  expect(toPanelPoint(pinchedViewport, { x: 200, y: 300 })).toEqual({ x: 200, y: 300 });
});

test.each([
  [300, 4, 0.1],
  [10, 390, 8],
])('a pinch from %d to %d points stops at zoom %d', (startDistance, endDistance, expectedZoom) => {
  expect(calculatePinch(startDistance, endDistance).zoom).toBe(expectedZoom);
});

test('a constrained viewport always shows part of the panel', () => {
  const offset = fc.integer({ min: -100_000, max: 100_000 });
  const length = fc.integer({ min: 320, max: 4096 });
  const zoom = fc.double({ min: 0.01, max: 20, noNaN: true });
  fc.assert(
    fc.property(
      fc.record({ x: offset, y: offset, zoom }),
      fc.record({ w: length, h: length }),
      (requestedViewport, panelSize) => {
        const constrained = constrainViewport(requestedViewport, panelSize, canvasRect);
        const panelRect = toScreenRect(constrained, { x: 0, y: 0, ...panelSize });
        const visibleRect = intersectRects(panelRect, canvasRect)!;
        expect(Math.min(visibleRect.w, visibleRect.h)).toBeGreaterThan(31);
      },
    ),
  );
});

test('a tall panel is fitted by height and centered', () => {
  expect(calculateFitViewport({ w: 400, h: 1600 }, canvasRect)).toEqual({
    x: 100,
    y: 0,
    zoom: 0.5,
  });
});

test('revealing a visible rectangle changes nothing', () => {
  const rect = { x: 10, y: 10, w: 50, h: 50 };
  expect(calculateRevealViewport(viewport, rect, canvasRect)).toEqual(viewport);
});

test('revealing a covered rectangle pans it to the edge of the free area', () => {
  const rect = { x: 10, y: 600, w: 50, h: 50 };
  expect(calculateRevealViewport(viewport, rect, { ...canvasRect, h: 400 }).y).toBe(-250);
});
