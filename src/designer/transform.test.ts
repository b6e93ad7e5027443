import { buildPanel, buildWidget } from '../../test/documentBuilders';
import { calculateAutoPanStep } from './autoPan';
import { findHandleAt, findWidgetAt, findWidgetsInMarquee } from './hitTest';
import { calculateMove, calculateResize, captureSnapshot } from './transform';

const panel = buildPanel({
  width: 1000,
  height: 1000,
  widgets: [
    buildWidget({ id: 'a', x: 16, y: 16, w: 100, h: 50 }),
    buildWidget({ id: 'b', x: 203, y: 301, w: 300, h: 100 }),
  ],
});
const snapshot = captureSnapshot(panel, new Set('a'), true);

describe('moving', () => {
  test('snaps to the grid away from other widgets', () => {
    const { frames, guides } = calculateMove(snapshot, { x: 19, y: 109 }, 1);
    expect(frames.get('a')).toMatchObject({ x: 32, y: 128 });
    expect(guides).toEqual([]);
  });

  test('snaps to the edge of another widget and shows a guide', () => {
    const { frames, guides } = calculateMove(snapshot, { x: 183, y: 0 }, 1);
    expect(frames.get('a').x).toBe(203);
    expect(guides).toEqual([{ axis: 'x', position: 203 }]);
  });

  test('snaps to the center of the panel', () => {
    expect(calculateMove(snapshot, { x: 0, y: 461 }, 1).frames.get('a').y).toBe(475);
  });

  test('the snap distance shrinks in panel pixels as the zoom grows', () => {
    expect(calculateMove(snapshot, { x: 183, y: 0 }, 4).frames.get('a').x).toBe(200);
  });

  test('follows the finger when snapping is off', () => {
    const freeSnapshot = captureSnapshot(panel, new Set('a'), false);
    expect(calculateMove(freeSnapshot, { x: 183, y: 0 }, 1).frames.get('a').x).toBe(199);
  });

  test('stops at the edge of the panel', () => {
    const { frames } = calculateMove(snapshot, { x: 5000, y: -5000 }, 1);
    expect(frames.get('a')).toMatchObject({ x: 900, y: 0 });
  });
});

describe('resizing', () => {
  test('a drag along one axis leaves an off-grid size on the other', () => {
    const { frames } = calculateResize(snapshot, { x: 1, y: 1 }, { x: 43, y: 3 }, 1);
    expect(frames.get('a')).toEqual({ x: 16, y: 16, w: 144, h: 50 });
  });

  test('stops at the minimum size of the type instead of flipping', () => {
    const { frames } = calculateResize(snapshot, { x: 0, y: 0 }, { x: 700, y: 700 }, 1);
    expect(frames.get('a')).toEqual({ x: 100, y: 54, w: 16, h: 12 });
  });

  test('scales a group with its bounds', () => {
    const group = captureSnapshot(panel, new Set('ab'), false);
    const { frames } = calculateResize(group, { x: 1, y: 1 }, { x: 487, y: 0 }, 1);
    expect(frames.get('b')).toEqual({ x: 390, y: 301, w: 600, h: 100 });
  });
});

describe('hit testing', () => {
  const backdrop = buildWidget({ x: 0, y: 0, w: 300, h: 300 });
  const pipe = buildWidget({ x: 50, y: 100, w: 100, h: 8 });

  test('a near miss finds a thin widget on a backdrop', () => {
    expect(findWidgetAt([backdrop, pipe], { x: 100, y: 120 }, 1)).toBe(pipe);
    expect(findWidgetAt([backdrop, pipe], { x: 100, y: 120 }, 4)).toBe(backdrop);
  });

  test.each([0.25, 1, 8])('a handle reaches 22 pt at zoom %d', (zoom) => {
    expect(findHandleAt(backdrop, { x: 300 + 21 / zoom, y: 300 }, zoom)).toEqual({ x: 1, y: 1 });
    expect(findHandleAt(backdrop, { x: 300 + 23 / zoom, y: 300 }, zoom)).toBeUndefined();
  });

  test('the middle of a tiny widget is no handle', () => {
    expect(findHandleAt({ x: 0, y: 0, w: 16, h: 16 }, { x: 9, y: 9 }, 1)).toBeUndefined();
  });

  test('a marquee skips the backdrop around it', () => {
    expect(findWidgetsInMarquee([backdrop, pipe], { x: 40, y: 90, w: 30, h: 30 })).toEqual([pipe]);
  });
});

describe('auto-pan', () => {
  const visibleArea = { x: 0, y: 0, w: 400, h: 600 };
  const panelRect = { x: 0, y: 0, w: 2000, h: 2000 };

  test('moves the panel against a finger at the edge', () => {
    expect(calculateAutoPanStep({ x: 400, y: 300 }, visibleArea, panelRect)).toEqual({
      x: -12,
      y: 0,
    });
  });

  test('stops where the panel ends', () => {
    expect(calculateAutoPanStep({ x: 0, y: 0 }, visibleArea, panelRect)).toEqual({ x: 0, y: 0 });
  });
});
