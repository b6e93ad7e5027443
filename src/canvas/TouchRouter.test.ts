import { FakeClock } from '../../test/FakeClock';
import type { TouchSession } from './canvasTouch';
import { LONG_PRESS_MS, TouchRouter } from './TouchRouter';

function createTouch(x: number) {
  return { screenPoint: { x, y: 0 }, panelPoint: { x, y: 0 } };
}

function createRouter(sessionFields: Partial<TouchSession> = {}) {
  const clock = new FakeClock();
  const events: string[] = [];
  const router = new TouchRouter(clock, () => events.push('viewport'));
  router.setTouchHandler(() => ({
    onLongPress: () => events.push('longPress'),
    onMove: () => events.push('move'),
    onUp: () => events.push('up'),
    onCancel: () => events.push('cancel'),
    ...sessionFields,
  }));
  router.handleDown(1, 0, createTouch(0));
  return { clock, events, router };
}

test('a finger that stays within the tolerance is a tap', () => {
  const { events, router } = createRouter();
  router.handleMove(0, createTouch(9));
  router.handleUp(0, createTouch(9));
  expect(events).toEqual(['up']);
});

test('an unclaimed drag cancels the session and pans', () => {
  const { events, router } = createRouter();
  router.handleMove(0, createTouch(11));
  router.handleUp(0, createTouch(0));
  expect(events).toEqual(['cancel', 'viewport']);
});

test('a flick with no reported move is not a tap', () => {
  const { events, router } = createRouter();
  router.handleUp(0, createTouch(60));
  expect(events).toEqual(['cancel']);
});

test('a claimed drag gets the moves and the lift', () => {
  const { events, router } = createRouter({ claimDrag: () => true });
  router.handleMove(0, createTouch(20));
  router.handleUp(0, createTouch(30));
  expect(events).toEqual(['move', 'up']);
});

test('a second finger cancels a drag and pinches', () => {
  const { events, router } = createRouter({ claimDrag: () => true });
  router.handleMove(0, createTouch(20));
  router.handleDown(1, 1, createTouch(100));
  router.handleUp(1, createTouch(100));
  router.handleUp(0, createTouch(20));
  expect(events).toEqual(['move', 'cancel', 'viewport']);
});

test('sessions that allow other fingers run side by side', () => {
  const { events, router } = createRouter({ allowsOtherFingers: true });
  router.handleDown(1, 1, createTouch(100));
  router.handleUp(0, createTouch(0));
  router.handleUp(1, createTouch(100));
  expect(events).toEqual(['up', 'up']);
});

test('a pinch cancels every session that runs side by side', () => {
  const { events, router } = createRouter({ allowsOtherFingers: true });
  router.handleDown(1, 1, createTouch(100));
  router.handleMove(1, createTouch(130));
  expect(events).toEqual(['cancel', 'cancel', 'viewport']);
});

test('a finger that lands during a pan starts no session', () => {
  const { events, router } = createRouter();
  router.handleMove(0, createTouch(50));
  router.handleDown(1, 1, createTouch(100));
  router.handleUp(1, createTouch(100));
  expect(events).not.toContain('up');
});

test('the next sequence after a pan can tap again', () => {
  const { events, router } = createRouter();
  router.handleMove(0, createTouch(50));
  router.handleDown(2, 0, createTouch(100));
  router.handleUp(0, createTouch(100));
  expect(events.at(-1)).toBe('up');
});

test('a resting finger is a long press', async () => {
  const { clock, events } = createRouter();
  await clock.advance(LONG_PRESS_MS);
  expect(events).toEqual(['longPress']);
});

test('a cancelled session gets no long press and no lift', async () => {
  const { clock, events, router } = createRouter();
  router.cancelSessions();
  await clock.advance(LONG_PRESS_MS);
  router.handleUp(0, createTouch(0));
  expect(events).toEqual(['cancel']);
});
