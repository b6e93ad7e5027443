import { createTestRuntime } from '../../../../test/createTestRuntime';
import { startTestPanel } from '../../../../test/startTestPanel';
import { DOUBLE_TAP_GUARD_MS } from '../../../domain/doubleTapGuard';
import { ARM_DELAY_MS } from './startControlTouch';

function createButton(buttonMode: string, tagId = 'motor') {
  return { type: 'button', props: { buttonMode }, bindings: { value: tagId } };
}

const slider = { type: 'slider', bindings: { value: 'speed' } };
const states = [1, 0, 2].map((value) => ({ value }));
const selector = { type: 'selector', props: { states }, bindings: { value: 'speed' } };
const BAD_RESULT = { quality: 'Bad', reason: { key: 'runtime.value.noData' } } as const;
const pressAndRelease = [
  ['motor', true],
  ['motor', false],
];

describe.each([
  ['a set button', createButton('set')],
  ['a toggle button', createButton('toggle')],
  ['a momentary button', createButton('momentary')],
  ['a switch', { type: 'switch', bindings: { value: 'motor' } }],
  ['a slider', slider],
  ['a selector', selector],
])('%s', (_name, widget) => {
  test('writes nothing when a pan starts on it', async () => {
    const { press, clock, device } = await startTestPanel([widget]);
    const finger = press();
    await clock.advance(ARM_DELAY_MS - 1);
    finger.moveTo(40, 70);
    await clock.advance(1000);
    finger.lift();
    await clock.advance(1000);
    expect(device.writes).toEqual([]);
  });

  test('writes nothing when a pinch starts on it', async () => {
    const { press, clock, device } = await startTestPanel([widget]);
    const fingers = [press(), press(300, 300, 1)];
    await clock.advance(1000);
    fingers.forEach((finger) => finger.lift());
    await clock.advance(1000);
    expect(device.writes).toEqual([]);
  });

  test('asks to zoom in when it is smaller than 24 points', async () => {
    const { press, clock, device, messageKeys } = await startTestPanel([widget], { zoom: 0.29 });
    const finger = press();
    await clock.advance(1000);
    finger.lift();
    await clock.advance(1000);
    expect([device.writes, messageKeys]).toEqual([[], ['run.zoomIn']]);
  });
});

describe('a momentary button', () => {
  test('is pressed after the arming delay and released on lift', async () => {
    const { press, clock, device } = await startTestPanel([createButton('momentary')]);
    const finger = press();
    await clock.advance(1000);
    expect(device.writes).toEqual([['motor', true]]);
    finger.lift();
    await clock.advance(0);
    expect(device.writes).toEqual(pressAndRelease);
  });

  test('sends one pulse for a tap that is shorter than the arming delay', async () => {
    const { tap, clock, device } = await startTestPanel([createButton('momentary')]);
    await tap();
    await clock.advance(2000);
    expect(device.writes).toEqual(pressAndRelease);
  });

  test('is released by a pan after arming', async () => {
    const { press, clock, device } = await startTestPanel([createButton('momentary')]);
    const finger = press();
    await clock.advance(1000);
    finger.moveTo(80);
    await clock.advance(0);
    expect(device.writes).toEqual(pressAndRelease);
  });

  test('is released when the touch is cancelled', async () => {
    const { press, router, clock, device } = await startTestPanel([createButton('momentary')]);
    press();
    await clock.advance(1000);
    router.cancelSessions();
    await clock.advance(0);
    expect(device.writes).toEqual(pressAndRelease);
  });

  test('stays pressed until the last finger lifts', async () => {
    const run = await startTestPanel([createButton('momentary')]);
    const [firstFinger] = [run.press(), run.press(100, 40, 1)];
    await run.clock.advance(1000);
    firstFinger.lift();
    await run.clock.advance(1000);
    expect(run.device.values.get('motor')).toBe(true);
    expect(run.statuses.observe(run.widgets[0]!.id).get().isPressed).toBe(true);
  });

  test('is held independently of another one', async () => {
    const buttons = [createButton('momentary'), createButton('momentary', 'fan')];
    const { press, clock, device } = await startTestPanel(buttons);
    const [motorFinger] = [press(), press(40, 140, 1)];
    await clock.advance(1000);
    motorFinger.lift();
    await clock.advance(0);
    expect(Object.fromEntries(device.values)).toEqual({ motor: false, fan: true });
  });
});

test('a set button writes when the finger lifts, not before', async () => {
  const { press, clock, device } = await startTestPanel([createButton('set')]);
  const finger = press();
  await clock.advance(1000);
  expect(device.writes).toEqual([]);
  finger.lift();
  await clock.advance(0);
  expect(device.writes).toEqual([['motor', true]]);
});

test('a selector writes the value of the tapped position', async () => {
  const { tap, device } = await startTestPanel([selector]);
  await tap(220);
  expect(device.writes).toEqual([['speed', 2]]);
});

test('a selector on a Bool tag does not write a third position as on', async () => {
  const { tap, device, events } = await startTestPanel([
    { ...selector, bindings: { value: 'motor' } },
  ]);
  await tap(220);
  expect(device.writes).toEqual([]);
  expect(events).toMatchObject([{ outcome: { reason: { key: 'faults.valueDoesNotFit' } } }]);
});

test('a switch that turns off under the finger is not turned on again', async () => {
  const testRuntime = createTestRuntime();
  testRuntime.device.values.set('motor', true);
  const run = await startTestPanel([{ type: 'switch', bindings: { value: 'motor' } }], {
    testRuntime,
  });
  const finger = run.press();
  run.device.values.set('motor', false);
  await run.clock.advance(500);
  finger.lift();
  await run.clock.advance(0);
  expect([run.device.writes, run.messageKeys]).toEqual([[], ['run.confirmation.stateChanged']]);
});

test('a touch that began on a hatched selector writes nothing', async () => {
  const testRuntime = createTestRuntime();
  testRuntime.device.results.set('speed', BAD_RESULT);
  const { press, clock, device } = await startTestPanel([selector], { testRuntime });
  const finger = press();
  device.results.delete('speed');
  await clock.advance(500);
  finger.lift();
  await clock.advance(0);
  expect(device.writes).toEqual([]);
});

describe('a slider', () => {
  function startSlider() {
    const testRuntime = createTestRuntime();
    testRuntime.device.values.set('speed', 50);
    return startTestPanel([slider], { testRuntime });
  }

  test('writes once, when a drag of its thumb ends', async () => {
    const { press, clock, device } = await startSlider();
    const finger = press(124);
    finger.moveTo(150);
    finger.moveTo(174);
    finger.lift();
    await clock.advance(0);
    expect(device.writes).toEqual([['speed', 75]]);
  });

  test.each([
    ['moves on', [174]],
    ['rests', []],
  ])('writes nothing if it becomes Bad during a drag that %s', async (_name, positions) => {
    const { press, clock, device, messageKeys } = await startSlider();
    const finger = press(124);
    finger.moveTo(150);
    device.results.set('speed', BAD_RESULT);
    await clock.advance(500);
    positions.forEach((x) => finger.moveTo(x));
    finger.lift();
    await clock.advance(0);
    expect([device.writes, messageKeys]).toEqual([[], ['widgets.refusals.stateUnknown']]);
  });

  test('pans when the drag starts away from its thumb', async () => {
    const { press, clock, device } = await startSlider();
    const finger = press(30);
    finger.moveTo(174);
    finger.lift();
    await clock.advance(0);
    expect(device.writes).toEqual([]);
  });

  test('opens the keypad with its range on a tap', async () => {
    const { tap, commands } = await startSlider();
    await tap(220);
    expect(commands.entry.get()).toMatchObject({ kind: 'number', min: 0, max: 100 });
  });
});

test.each([
  ['label', 1],
  ['rectangle', 0],
])('a tap on a %s over a button makes %d writes', async (type, expectedCount) => {
  const { tap, device } = await startTestPanel([createButton('set'), { type, y: 0 }]);
  await tap();
  expect(device.writes).toHaveLength(expectedCount);
});

test('controls ignore the second half of a double tap on a navigation button', async () => {
  const link = { type: 'navigationButton', props: { targetPanelId: 'other' } };
  const run = await startTestPanel([createButton('set'), link]);
  await run.tap(40, 140);
  await run.tap();
  expect([run.openedPanelIds, run.device.writes]).toEqual([['other'], []]);
  await run.clock.advance(DOUBLE_TAP_GUARD_MS);
  await run.tap();
  expect(run.device.writes).toHaveLength(1);
});
