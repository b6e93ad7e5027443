// Records a driver's traffic and has tshark, an independent decoder, read it.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeTransport } from '../../dev/nodeTransport';
import type { TcpTransport } from '../../src/drivers/transport';

const CLIENT_PORT = 50_000;

export interface Segment {
  isRequest: boolean;
  bytes: Uint8Array;
}

export interface DecodeOptions {
  /** The protocol's well-known port, from which tshark chooses its dissector. */
  port: number;
  fields: readonly string[];
  /** A display filter that the requests must also match. */
  filter?: string;
}

/** A Node transport that keeps what it sends and receives. Use it for one socket at a time. */
export function createRecordingTransport(): { transport: TcpTransport; segments: Segment[] } {
  const segments: Segment[] = [];
  const transport: TcpTransport = {
    open(endpoint, connectTimeoutMs, listener) {
      const socket = nodeTransport.open(endpoint, connectTimeoutMs, {
        ...listener,
        onData(bytes) {
          segments.push({ isRequest: false, bytes });
          listener.onData(bytes);
        },
      });
      return {
        write(bytes) {
          segments.push({ isRequest: true, bytes });
          socket.write(bytes);
        },
        close: () => socket.close(),
      };
    },
  };
  return { transport, segments };
}

function formatSegment({ isRequest, bytes }: Segment): string {
  const hex = Buffer.from(bytes).toString('hex').replace(/../g, ' $&');
  return `${isRequest ? 'I' : 'O'} 000000${hex}\n`;
}

function runTool(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
}

/**
 * Returns one row of fields per request; a field that occurs several times is comma-separated.
 * Throws if tshark finds any request malformed.
 */
export function decodeRequests(
  segments: readonly Segment[],
  { port, fields, filter = 'tcp' }: DecodeOptions,
): Record<string, string>[] {
  const directory = mkdtempSync(join(tmpdir(), 'tagdeck-tshark-'));
  try {
    const dumpPath = join(directory, 'traffic.txt');
    const capturePath = join(directory, 'traffic.pcapng');
    writeFileSync(dumpPath, segments.map(formatSegment).join(''));
    runTool('text2pcap', ['-D', '-T', `${CLIENT_PORT},${port}`, dumpPath, capturePath]);
    const filterRequests = (expression: string, ...args: string[]): string =>
      runTool('tshark', [
        ...['-r', capturePath, '-Y', `tcp.dstport == ${port} && (${expression})`],
        ...args,
      ]);

    const malformedRequests = filterRequests('_ws.malformed || _ws.expert.severity >= error');
    if (malformedRequests) throw new Error(`malformed requests:\n${malformedRequests}`);

    const fieldArgs = fields.flatMap((field) => ['-e', field]);
    const lines = filterRequests(filter, '-T', 'fields', ...fieldArgs).split('\n');
    return lines.slice(0, -1).map((line) => {
      const values = line.split('\t');
      return Object.fromEntries(fields.map((field, index) => [field, values[index] ?? '']));
    });
  } finally {
    rmSync(directory, { recursive: true });
  }
}
