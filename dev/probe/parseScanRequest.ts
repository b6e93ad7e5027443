// Turns a scan request into a connection of the app, with the app's own defaults and rules.
import { z } from 'zod';
import { connectionSchema, type Connection, type Protocol } from '../../src/domain/connection';
import type { Message, MessageKey } from '../../src/domain/message';
import { parseEndpointUrl } from '../../src/domain/params/opcUaParams';
import { getProtocolDefinition } from '../../src/drivers/registry';

const MAX_SCAN_COUNT = 100_000;
const PROTOCOLS = connectionSchema.options.map(({ shape }) => shape.protocol.value) as Protocol[];

const requestSchema = z.object({
  connection: z.looseObject({
    protocol: z.enum(PROTOCOLS),
    params: z.looseObject({ endpointUrl: z.string().optional() }).default({}),
  }),
  tags: z
    .array(
      z.looseObject({ name: z.string().trim(), scaleFactorTagName: z.string().trim().optional() }),
    )
    .default([]),
  writes: z
    .array(
      z.object({
        tagName: z.string().trim(),
        value: z.union([z.boolean(), z.number(), z.string()]),
      }),
    )
    .default([]),
  scanCount: z.number().int().min(1).max(MAX_SCAN_COUNT).default(1),
  password: z.string().optional(),
  trustedThumbprint: z.string().optional(),
});

export interface ScanRequest extends Omit<z.infer<typeof requestSchema>, 'connection' | 'tags'> {
  connection: Connection;
  tagIdsByName: ReadonlyMap<string, string>;
}

type Translate = (message: Message) => string;

function parseWithSchema<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
  translate: Translate,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const isCatalogKey = /^\w+(\.\w+)+$/.test(message);
    return `${path.join('.')}: ${isCatalogKey ? translate({ key: message as MessageKey }) : message}`;
  });
  throw new Error(`invalid request: ${faults.join('; ')}`);
}

export function parseScanRequest(input: unknown, translate: Translate): ScanRequest {
  const { connection, tags, ...request } = parseWithSchema(requestSchema, input, translate);
  const tagIdsByName = new Map<string, string>();
  for (const [index, { name }] of tags.entries()) {
    if (tagIdsByName.has(name)) throw new Error(`invalid request: tag name ${name} occurs twice`);
    tagIdsByName.set(name, `tag${index}`);
  }
  function getTagId(name: string, field: string): string {
    const tagId = tagIdsByName.get(name);
    if (!tagId) throw new Error(`invalid request: ${field} ${name} is not the name of a tag`);
    return tagId;
  }
  request.writes.forEach(({ tagName }) => getTagId(tagName, 'tagName'));

  const endpoint = parseEndpointUrl(connection.params.endpointUrl ?? '');
  const connectionInput = {
    name: 'Probe',
    host: endpoint?.host,
    port: endpoint?.port ?? getProtocolDefinition(connection.protocol).defaultPort,
    ...connection,
    id: 'probe',
    tags: tags.map(({ scaleFactorTagName, ...tag }) => ({
      ...tag,
      id: tagIdsByName.get(tag.name),
      scaleFactorTagId:
        scaleFactorTagName === undefined
          ? undefined
          : getTagId(scaleFactorTagName, 'scaleFactorTagName'),
    })),
  };
  return {
    ...request,
    tagIdsByName,
    connection: parseWithSchema(connectionSchema, connectionInput, translate),
  };
}
