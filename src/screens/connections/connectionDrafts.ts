// The values that the connection form starts from, and what saving makes of them.
import { connectionSchema, type Connection, type Protocol } from '../../domain/connection';
import { getProtocolDefinition } from '../../drivers/registry';

type Identity = Pick<Connection, 'id' | 'name' | 'host' | 'pollMs'>;

/** The defaults of protocol. The result is not valid until it has a name and a host. */
export function createConnectionDraft(
  protocol: Protocol,
  { id, name, host, pollMs }: Identity,
): Connection {
  const port = getProtocolDefinition(protocol).defaultPort;
  const defaults = connectionSchema.parse({
    id,
    name: id,
    protocol,
    host: 'host',
    port,
    params: {},
  });
  return { ...defaults, name, host: protocol === 'Simulated' ? '' : host, pollMs };
}

/**
 * The form's values after a change to protocol. A return to the protocol of initial restores its
 * settings: its tags stay writable, and the defaults would point them at another unit or slot.
 */
export function changeDraftProtocol(
  protocol: Protocol,
  current: Connection,
  initial: Connection,
): Connection {
  const draft = createConnectionDraft(protocol, current);
  if (protocol !== initial.protocol) return draft;
  return { ...initial, name: draft.name, pollMs: draft.pollMs, host: draft.host || initial.host };
}

/** An address can be valid in two protocols, so a change of protocol makes every tag read-only. */
export function attachTags(values: Connection, source: Connection | undefined): Connection {
  if (!source) return values;
  const isSameProtocol = values.protocol === source.protocol;
  return {
    ...values,
    tags: isSameProtocol ? source.tags : source.tags.map((tag) => ({ ...tag, access: 'Read' })),
  };
}

export function isSameDevice(left: Connection, right: Connection): boolean {
  const getKey = ({ protocol, host, port, params }: Connection): string =>
    JSON.stringify([protocol, host.toLowerCase(), port, params]);
  return left.protocol !== 'Simulated' && getKey(left) === getKey(right);
}
