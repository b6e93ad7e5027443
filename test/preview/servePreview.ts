// Serves the bundled preview and its bridge on free loopback ports.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { startBridge, type Bridge } from '../../dev/preview/startBridge';
import { PREVIEW_DIRECTORY } from './buildPreview';

export interface PreviewServer {
  url: string;
  bridge: Bridge;
  close(): Promise<void>;
}

export async function servePreview(): Promise<PreviewServer> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const bridge = await startBridge({ port: 0, allowedOrigins: [url] });
  return {
    url,
    bridge,
    async close() {
      server.closeAllConnections();
      server.close();
      await bridge.close();
    },
  };
}
