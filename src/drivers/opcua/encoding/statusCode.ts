// Status codes, and what each means to the user and to the connection.
import { ReasonError, type Message, type MessageKey } from '../../../domain/message';
import { ConnectionError } from '../../ConnectionError';

export const BAD_REQUEST_TOO_LARGE = 0x80b8_0000;

type StatusClass =
  /** A refused certificate, login or security setting. */
  | 'security'
  /** The session or its channel is gone. */
  | 'session'
  /** The same request would succeed with fewer nodes. */
  | 'size'
  /** The server does not know whether a write took effect. */
  | 'unknownResult'
  | 'operation';

/** By the high word of the code. The low word holds only flags. */
const STATUS_TABLE: readonly [readonly number[], StatusClass, MessageKey][] = [
  [[0x8013, 0x801a], 'security', 'opcUa.status.appNotTrusted'],
  [[0x8012, 0x8018, 0x801d, 0x8114], 'security', 'opcUa.status.certificateInvalid'],
  [[0x8014, 0x8015], 'security', 'opcUa.status.certificateDate'],
  [[0x8017], 'security', 'opcUa.status.certificateUri'],
  [[0x801f], 'security', 'opcUa.status.accessDenied'],
  [[0x8020, 0x8021, 0x8057], 'security', 'opcUa.status.loginRefused'],
  [[0x8054, 0x8055, 0x80e6], 'security', 'opcUa.status.securityRefused'],
  [[0x8022, 0x8025, 0x8026, 0x8027, 0x8086, 0x8087], 'session', 'opcUa.status.sessionExpired'],
  [[0x800c, 0x800e], 'session', 'opcUa.status.serverStopped'],
  [[0x8056], 'session', 'opcUa.status.noFreeSession'],
  [[0x8083], 'session', 'opcUa.status.endpointUrl'],
  [[0x8008, 0x8010, 0x8080, 0x80b8, 0x80b9], 'size', 'opcUa.status.tooLarge'],
  [[0x002e, 0x800a, 0x8085], 'unknownResult', 'opcUa.status.noSourceData'],
  [[0x8005, 0x8031, 0x808b], 'unknownResult', 'opcUa.status.noSourceData'],
  [[0x8001, 0x8002], 'unknownResult', 'opcUa.status.other'],
  [[0x8032, 0x808a, 0x808c, 0x808d], 'operation', 'opcUa.status.noSourceData'],
  [[0x8033, 0x8034], 'operation', 'opcUa.status.unknownNode'],
  [[0x8035], 'operation', 'opcUa.status.notVariable'],
  [[0x803a], 'operation', 'opcUa.status.notReadable'],
  [[0x803b, 0x8073], 'operation', 'opcUa.status.readOnly'],
  [[0x803c], 'operation', 'opcUa.status.outOfRange'],
  [[0x8074], 'operation', 'opcUa.status.typeMismatch'],
];

function findStatusRow(statusCode: number): (typeof STATUS_TABLE)[number] | undefined {
  return STATUS_TABLE.find(([highWords]) => highWords.includes(statusCode >>> 16));
}

function formatStatusCode(statusCode: number): string {
  return `0x${statusCode.toString(16).toUpperCase().padStart(8, '0')}`;
}

export function getStatusQuality(statusCode: number): 'Good' | 'Uncertain' | 'Bad' {
  const severity = statusCode >>> 30;
  return severity === 0 ? 'Good' : severity === 1 ? 'Uncertain' : 'Bad';
}

export function getStatusClass(statusCode: number): StatusClass {
  return findStatusRow(statusCode)?.[1] ?? 'operation';
}

export function describeStatus(statusCode: number): Message {
  const isUncertain = getStatusQuality(statusCode) === 'Uncertain';
  const defaultKey = isUncertain ? 'opcUa.status.uncertain' : 'opcUa.status.other';
  return {
    key: findStatusRow(statusCode)?.[2] ?? defaultKey,
    params: { code: formatStatusCode(statusCode) },
  };
}

/** The server refused one request. The channel stays usable. */
export class StatusError extends ReasonError {
  constructor(
    readonly statusCode: number,
    detail: string,
    /** The server gave up in the middle of its response, so it may have executed the request. */
    readonly isResponseAborted = false,
  ) {
    super(`statusCode ${formatStatusCode(statusCode)}: ${detail}`, describeStatus(statusCode));
  }

  toConnectionError(): ConnectionError {
    const kind = getStatusClass(this.statusCode) === 'security' ? 'security' : 'session';
    return new ConnectionError(kind, this.message, this.reason, { cause: this });
  }
}
