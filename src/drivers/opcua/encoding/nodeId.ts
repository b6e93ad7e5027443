// NodeIds and their text form, such as ns=2;s=Line1.Speed.
import { fromByteArray, toByteArray } from 'base64-js';

/** The kinds are the letters of the text form. A GUID is in lower case; bytes are in base64. */
export type NodeId = {
  namespaceIndex: number;
  /** If present, it replaces namespaceIndex, which each session resolves anew. */
  namespaceUri?: string;
} & ({ kind: 'i'; identifier: number } | { kind: 's' | 'g' | 'b'; identifier: string });

const NODE_ID = /^(?:ns=(\d{1,5});|nsu=([^;]+);)?([isgb])=([^]+)$/;
const GUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const BASE64 = /^([a-z0-9+/]{4})*([a-z0-9+/]{2}==|[a-z0-9+/]{3}=)?$/i;

export function createNumericNodeId(identifier: number, namespaceIndex = 0): NodeId {
  return { namespaceIndex, kind: 'i', identifier };
}

/** Returns null if text is not a NodeId. */
export function parseNodeId(text: string): NodeId | null {
  const match = NODE_ID.exec(text.trim());
  if (!match) return null;
  const [, indexText = '0', escapedUri, kind, identifier = ''] = match;
  const namespaceIndex = Number(indexText);
  if (namespaceIndex > 0xffff) return null;
  const namespace = escapedUri
    ? { namespaceIndex, namespaceUri: escapedUri.replace(/%3B/gi, ';').replace(/%25/g, '%') }
    : { namespaceIndex };

  switch (kind) {
    case 'i':
      return /^\d{1,10}$/.test(identifier) && Number(identifier) <= 0xffff_ffff
        ? { ...namespace, kind, identifier: Number(identifier) }
        : null;
    case 'g':
      return GUID.test(identifier)
        ? { ...namespace, kind, identifier: identifier.toLowerCase() }
        : null;
    case 'b':
      return BASE64.test(identifier)
        ? { ...namespace, kind, identifier: fromByteArray(toByteArray(identifier)) }
        : null;
    default:
      return { ...namespace, kind: 's', identifier };
  }
}

/** Equal NodeIds give equal text. */
export function formatNodeId({ namespaceIndex, namespaceUri, kind, identifier }: NodeId): string {
  const identifierText = `${kind}=${identifier}`;
  if (namespaceUri !== undefined) {
    return `nsu=${namespaceUri.replace(/%/g, '%25').replace(/;/g, '%3B')};${identifierText}`;
  }
  return namespaceIndex === 0 ? identifierText : `ns=${namespaceIndex};${identifierText}`;
}
