// A `test` with the secured demo OPC UA server, and the steps that the OPC UA specs share.
import { startDemoOpcUaServer, type DemoOpcUaServer } from '../../dev/demo/opcUaServer';
import type { ProjectDocument } from '../../src/domain/projectDocument';
import { buildDocument } from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import { test as baseTest } from '../preview/fixtures';

export const test = baseTest.extend<object, { opcUaServer: DemoOpcUaServer }>({
  opcUaServer: [
    async ({}, use) => {
      const server = await startDemoOpcUaServer({ host: '127.0.0.1', port: 0 });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 60_000 },
  ],
});

/** Matches a thumbprint as the app prints it. */
export function matchThumbprint(thumbprint: string): RegExp {
  return new RegExp(thumbprint.match(/../g)!.join('\\s'));
}

export async function openProject(app: AppPage, document: ProjectDocument): Promise<void> {
  await app.open({ projects: [document], store: { account: 'Pro' } });
  await app.openProject(document.project.name);
}

export async function startOpcUaConnection(app: AppPage, port: number): Promise<void> {
  await openProject(app, buildDocument());
  await app.tap(/^Connections/, 'tab');
  await app.tap('Add connection');
  await app.select('Protocol', /^OPC UA/);
  await app.fill('Endpoint URL', `opc.tcp://127.0.0.1:${port}`);
}
