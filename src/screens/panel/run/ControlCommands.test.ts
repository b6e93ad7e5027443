import { createTestRuntime } from '../../../../test/createTestRuntime';
import { startTestPanel } from '../../../../test/startTestPanel';

const motor = { value: 'motor' };
const guarded = { requiresConfirmation: true };
const numericInput = { type: 'numericInput', bindings: { value: 'speed' } };

function startWithBadMotor(widget: Record<string, unknown>) {
  const testRuntime = createTestRuntime();
  const reason = { key: 'runtime.value.noData' } as const;
  testRuntime.device.results.set('motor', { quality: 'Bad', reason });
  return startTestPanel([widget], { testRuntime });
}

describe('a Bad value', () => {
  test('tells its reason when tapped', async () => {
    const { tap, messageKeys } = await startWithBadMotor({ type: 'lamp', bindings: motor });
    await tap();
    expect(messageKeys).toEqual(['runtime.value.noData']);
  });

  test('is not toggled', async () => {
    const run = await startWithBadMotor({ type: 'switch', bindings: motor });
    await run.tap();
    expect([run.device.writes, run.messageKeys]).toEqual([[], ['runtime.value.noData']]);
  });

  test('leaves a set button usable', async () => {
    const stopButton = { type: 'button', props: { setValue: 0 }, bindings: motor };
    const { tap, device } = await startWithBadMotor(stopButton);
    await tap();
    expect(device.writes).toEqual([['motor', false]]);
  });
});

test.each([
  ['a Read tag', { value: 'locked' }, 'runtime.write.readOnly'],
  ['no tag', {}, 'run.noTag'],
  ['a deleted write tag', { ...motor, write: null }, 'run.noTag'],
  ['an enable tag that is off', { ...motor, enable: 'permit' }, 'runtime.write.enableOff'],
  ['a deleted enable tag', { ...motor, enable: null }, 'runtime.write.enableMissing'],
])('a button with %s says why it does not write', async (_name, bindings, expectedKey) => {
  const { tap, device, messageKeys } = await startTestPanel([{ type: 'button', bindings }]);
  await tap();
  expect([device.writes, messageKeys]).toEqual([[], [expectedKey]]);
});

describe('a confirmation', () => {
  test.each([
    [true, [['motor', true]]],
    [false, []],
  ])('answered %s writes %j', async (isConfirmed, expectedWrites) => {
    const run = await startTestPanel([{ type: 'button', props: guarded, bindings: motor }]);
    await run.tap();
    expect(run.device.writes).toEqual([]);
    run.commands.confirmation.get()!.answer(isConfirmed);
    await run.clock.advance(0);
    expect(run.device.writes).toEqual(expectedWrites);
  });

  test('makes a held momentary button send one pulse', async () => {
    const props = { ...guarded, buttonMode: 'momentary' };
    const run = await startTestPanel([{ type: 'button', props, bindings: motor }]);
    const finger = run.press();
    await run.clock.advance(1000);
    finger.lift();
    expect(run.device.writes).toEqual([]);
    run.commands.confirmation.get()!.answer(true);
    await run.clock.advance(2000);
    expect(run.device.writes.map(([, value]) => value)).toEqual([true, false]);
  });

  test('is cancelled when the connection drops', async () => {
    const run = await startTestPanel([{ type: 'button', props: guarded, bindings: motor }]);
    await run.tap();
    const confirmation = run.commands.confirmation.get()!;
    run.device.dropConnections();
    await run.clock.advance(5000);
    expect(run.commands.confirmation.get()).toBeNull();
    confirmation.answer(true);
    await run.clock.advance(0);
    expect(run.device.writes).toEqual([]);
  });

  test('does not toggle a state that changed while it was open', async () => {
    const run = await startTestPanel([{ type: 'switch', props: guarded, bindings: motor }]);
    await run.tap();
    run.device.values.set('motor', true);
    await run.clock.advance(1000);
    run.commands.confirmation.get()!.answer(true);
    await run.clock.advance(0);
    expect([run.device.writes, run.messageKeys]).toEqual([[], ['run.confirmation.stateChanged']]);
  });

  test('does not outlast the enable tag', async () => {
    const testRuntime = createTestRuntime();
    testRuntime.device.values.set('permit', true);
    const bindings = { ...motor, enable: 'permit' };
    const run = await startTestPanel([{ type: 'button', props: guarded, bindings }], {
      testRuntime,
    });
    await run.tap();
    run.device.values.set('permit', false);
    await run.clock.advance(1000);
    run.commands.confirmation.get()!.answer(true);
    await run.clock.advance(0);
    expect(run.device.writes).toEqual([]);
  });
});

describe('the keypad', () => {
  test('closes after a confirmed write', async () => {
    const { tap, commands, device } = await startTestPanel([numericInput]);
    await tap();
    await commands.submitEntry(commands.entry.get()!, 42);
    expect([device.writes, commands.entry.get()]).toEqual([[['speed', 42]], null]);
  });

  test('stays open and writes nothing for a value outside the range', async () => {
    const run = await startTestPanel([{ ...numericInput, props: { min: 0, max: 100 } }]);
    await run.tap();
    const entry = run.commands.entry.get()!;
    await run.commands.submitEntry(entry, 150);
    expect([run.device.writes, run.commands.entry.get()]).toEqual([[], entry]);
  });

  test('shows a clamped value and asks before writing it', async () => {
    const { tap, commands, device } = await startTestPanel([numericInput]);
    await tap();
    const submission = commands.submitEntry(commands.entry.get()!, 40_000);
    expect(commands.confirmation.get()).toMatchObject({ value: 32_767, clampedFrom: 40_000 });
    expect(device.writes).toEqual([]);
    commands.confirmation.get()!.answer(true);
    await submission;
    expect(device.writes).toEqual([['speed', 32_767]]);
  });

  test('does not write another limit than the confirmed one', async () => {
    const run = await startTestPanel([{ ...numericInput, bindings: { value: 'power' } }]);
    await run.tap();
    const submission = run.commands.submitEntry(run.commands.entry.get()!, 500_000);
    run.device.values.set('exponent', 1);
    await run.clock.advance(500);
    run.commands.confirmation.get()!.answer(true);
    await submission;
    expect([run.device.writes, run.messageKeys]).toEqual([[], ['run.confirmation.stateChanged']]);
  });
});

test('a screen reader picks the position of a selector from a list', async () => {
  const run = await startTestPanel([{ type: 'selector', bindings: { value: 'speed' } }]);
  run.commands.activate(run.widgets[0]!);
  await run.clock.advance(0);
  expect([run.commands.entry.get()?.kind, run.device.writes]).toEqual(['state', []]);
});

test.each([
  ['ModbusTcp', 4],
  ['S7', 6],
])('a text for %s is refused before Write above %i characters', async (protocol, maxLength) => {
  const testRuntime = createTestRuntime();
  testRuntime.device.results.set('batch', { quality: 'Good', value: '', maxTextLength: 6 });
  const textInput = { type: 'textInput', bindings: { value: 'batch' } };
  const { commands, tap } = await startTestPanel([textInput], { testRuntime, protocol });
  await tap();
  const checkLength = (length) => commands.checkEntry(commands.entry.get(), 'x'.repeat(length));
  expect(checkLength(maxLength).isAllowed).toBe(true);
  expect(checkLength(maxLength + 1).reason.key).toBe('run.entry.textTooLong');
});
