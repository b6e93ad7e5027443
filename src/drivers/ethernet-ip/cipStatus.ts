// CIP status codes and their advice for the technician.
import type { Message, MessageKey } from '../../domain/message';
import { ConnectionError } from '../ConnectionError';
import type { CipReply } from './cipMessage';

export const Status = {
  success: 0x00,
  connectionFailure: 0x01,
  pathInvalid: 0x04,
  pathUnknown: 0x05,
  partialData: 0x06,
  connectionLost: 0x07,
  serviceUnsupported: 0x08,
  replyTooLarge: 0x11,
  embeddedError: 0x1e,
} as const;

/** By status, or by status and first extended status word. */
const STATUS_KEYS: Record<string, MessageKey> = {
  '01/0100': 'ethernetIp.connectionInUse',
  '01/0107': 'ethernetIp.connectionClosed',
  '01/0109': 'ethernetIp.connectionSizeRefused',
  '01/0113': 'ethernetIp.noFreeConnections',
  '01/0203': 'ethernetIp.connectionClosed',
  '01/0204': 'ethernetIp.noController',
  '01/0311': 'ethernetIp.noController',
  '01/0312': 'ethernetIp.noController',
  '01/0315': 'ethernetIp.noController',
  '03': 'ethernetIp.valueRefused',
  '04': 'ethernetIp.tagNotFound',
  '05': 'ethernetIp.tagNotFound',
  '06': 'ethernetIp.replyTooLarge',
  '08': 'ethernetIp.unsupportedRequest',
  '0F': 'ethernetIp.accessDenied',
  '10/2101': 'ethernetIp.writeBlocked',
  '10/2802': 'ethernetIp.writeBlocked',
  '11': 'ethernetIp.replyTooLarge',
  '13': 'ethernetIp.typeMismatch',
  '15': 'ethernetIp.typeMismatch',
  'FF/2104': 'ethernetIp.indexPastEnd',
  'FF/2105': 'ethernetIp.indexPastEnd',
  'FF/2107': 'ethernetIp.typeMismatch',
};

export function formatCode(value: number, digitCount = 2): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

function formatStatus({ status, extendedStatus: [word] }: CipReply): string {
  return formatCode(status) + (word === undefined ? '' : `/${formatCode(word, 4)}`);
}

export function describeStatus(reply: CipReply): Message {
  const code = formatStatus(reply);
  const key = STATUS_KEYS[code] ?? STATUS_KEYS[formatCode(reply.status)];
  return key ? { key } : { key: 'ethernetIp.unknownStatus', params: { code } };
}

export function isTooLarge({ status }: CipReply): boolean {
  return status === Status.partialData || status === Status.replyTooLarge;
}

/** For a refusal that concerns the whole connection, not one tag. */
export function createSessionError(
  reply: CipReply,
  reason = describeStatus(reply),
): ConnectionError {
  const message = `service ${formatCode(reply.service)} refused with status ${formatStatus(reply)}`;
  return new ConnectionError('session', message, reason);
}
