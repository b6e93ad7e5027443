import { buildRunDocument, startTestSession } from '../../test/createTestRuntime';

test('a value is scaled for display', async () => {
  const { session, device, clock } = await startTestSession(
    buildRunDocument({ speed: { scaleMul: 0.1 } }),
  );
  device.values.set('speed', 503);
  await clock.advance(500);
  expect(session.getValue('speed')).toEqual({ quality: 'Good', value: 50.3 });
});
