// A project file against the app's real services and databases.
import { calculateHash } from '../createTestInstallation';
import { buildRunDocument } from '../createTestRuntime';
import { createTestServices } from '../createTestServices';
import { buildPanel, buildWidget } from '../documentBuilders';

test('replacing a project from a file keeps its trend history', async () => {
  let sharedBytes;
  const { clock, device, services } = await createTestServices({
    billing: { getEntitlement: async () => ({ tier: 'Pro', expiresAt: null }) },
    calculateSha256: async (bytes) => calculateHash(bytes),
    fileExchange: {
      shareFile: async (_name, bytes) => (sharedBytes = bytes),
      pickFiles: async () => [{ byteCount: 1, readBytes: async () => sharedBytes }],
    },
  });
  const { projectFiles, runtime, trendHistory } = services;
  const widgets = [buildWidget({ type: 'trend', bindings: { series1: 'level' } })];
  const original = { ...buildRunDocument({ level: {} }), panels: [buildPanel({ widgets })] };
  await projectFiles.exportProject(original);
  const imported = await projectFiles.addProject(await projectFiles.pickFile());

  device.values.set('level', 42);
  const session = runtime.startSession(imported);
  const detachSession = trendHistory.attachSession(session, { isExample: false });
  await clock.advance(0);
  detachSession();
  await session.stop();

  await projectFiles.exportProject({ ...original, panels: [{ ...original.panels[0], name: 'B' }] });
  const { project, panels } = await projectFiles.replaceProject(
    await projectFiles.pickFile(),
    imported,
  );

  const tagId = panels[0].widgets[0].bindings.series1;
  const reader = await trendHistory.openReader();
  const samples = await reader.readSamples(project.id, tagId, [0, clock.getWallMs()], 10);
  expect([panels[0].name, samples.map(({ v }) => v)]).toEqual(['B', [42]]);
});
