import { MAX_SPAN_MS, MIN_SPAN_MS, panWindow, resolveTimeRange, zoomWindow } from './timeWindow';

const bounds = { nowMs: 1_000_000, latestMs: 1_000_000 };
const liveWindow = { spanMs: 60_000, endMs: null };
const pastWindow = { spanMs: 60_000, endMs: 560_000 };

test('panning into the past stops following the present', () => {
  expect(panWindow(liveWindow, -0.5, bounds).endMs).toBe(970_000);
});

test('panning up to the present follows it again', () => {
  expect(panWindow(pastWindow, 100, bounds).endMs).toBeNull();
});

test('history that is ahead of a clock that was set back can be reached', () => {
  expect(panWindow(liveWindow, 100, { ...bounds, latestMs: 5_000_000 }).endMs).toBe(5_000_000);
});

test('zooming keeps the time under the fingers in position', () => {
  expect(resolveTimeRange(zoomWindow(pastWindow, 2, 0.25, bounds), 0)).toEqual([507_500, 537_500]);
});

test('a live window stays live when zoomed', () => {
  expect(zoomWindow(liveWindow, 2, 0.25, bounds)).toEqual({ spanMs: 30_000, endMs: null });
});

test.each([
  [Infinity, MIN_SPAN_MS],
  [0, MAX_SPAN_MS],
])('the zoom factor %d stops at a span of %d ms', (zoomFactor, expectedSpanMs) => {
  expect(zoomWindow(pastWindow, zoomFactor, 0.5, bounds).spanMs).toBe(expectedSpanMs);
});
