// Random sequences of touches, faults and app events, with the invariants that must outlast them.
import fc from 'fast-check';
import {
  buildRunDocument,
  createTestRuntime,
  startTestSession,
} from '../../test/createTestRuntime';
import { flushPromises } from '../../test/FakeClock';

const TAGS = { jog: { dataType: 'Bool' }, setpoint: {} };

const ACTIONS = {
  press: ({ session, fingers }) => fingers.push(session.pressMomentary({ tagId: 'jog' })),
  lift: ({ fingers }) => fingers.shift()?.release(),
  pulse: ({ session }) => void session.pulseMomentary({ tagId: 'jog' }),
  write: ({ session, outcomes }) =>
    outcomes.push(session.writeTag({ tagId: 'setpoint', value: outcomes.length })),
  pause: ({ device }) => (device.isPaused = true),
  resume: ({ device }) => device.resume(),
  respond: ({ device }) => device.respond(),
  drop: ({ device }) => device.dropConnections(),
  refuse: ({ device }) => device.writeOutcomes.push({ result: 'Refused', reason: { key: 'x' } }),
  switchActivity: ({ isActive }) => isActive.set(!isActive.get()),
  switchNetwork: ({ isOnline }) => isOnline.set(!isOnline.get()),
  switchSimulation: ({ runtime: { simulation } }) =>
    void simulation.setSimulating('project', 'plc', !simulation.isSimulating('project', 'plc')),
  navigate: ({ session }) =>
    session.openPanel(session.openPanelId.get() === 'main' ? 'empty' : 'main'),
  restart: (run) => {
    void run.session.stop();
    run.session = run.runtime.startSession(run.document);
  },
};

const steps = fc.array(
  fc.tuple(
    fc.constantFrom('press', 'pulse', 'resume', ...Object.keys(ACTIONS)),
    fc.constantFrom(null, 0, 100, 300, 1100),
  ),
  { maxLength: 20, size: 'max' },
);

test('no sequence leaves a bit on unreported, repeats a write, or leaks a socket or timer', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const run = {
        ...(await startTestSession(buildRunDocument(TAGS))),
        fingers: [],
        outcomes: [],
      };
      const { runtime, device, clock } = run;
      for (const [name, delayMs] of sequence) {
        ACTIONS[name](run);
        if (delayMs !== null) await clock.advance(delayMs);
      }
      void run.session.stop();
      await clock.advance(2000);
      await Promise.all(run.outcomes);
      expect([device.openSocketCount, clock.timerCount]).toEqual([0, 0]);

      const setpoints = device.writes
        .filter(([address]) => address === 'setpoint')
        .map(([, value]) => value);
      expect(setpoints).toEqual([...new Set(setpoints)].sort((left, right) => left - right));

      const orphanIds = runtime.orphanedReleases.get().map(({ id }) => id);
      if (device.values.get('jog')) expect(orphanIds).not.toEqual([]);
      const restarted = createTestRuntime(run.deviceState);
      await flushPromises();
      const storedIds = restarted.runtime.orphanedReleases.get().map(({ id }) => id);
      expect(storedIds.sort()).toEqual(orphanIds.sort());
    }),
    { numRuns: 300 },
  );
});
