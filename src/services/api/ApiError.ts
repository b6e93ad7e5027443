// A failed request to the team server, with the reason that the user sees.
import { ReasonError, type Message } from '../../domain/message';
import type { components } from './schema.generated';

export type Schemas = components['schemas'];

/** The server's own codes, and two for a request that got no answer from a Tagdeck server. */
export type ApiErrorCode = Schemas['ErrorCode'] | 'UNREACHABLE' | 'UNEXPECTED_RESPONSE';

const REASON_KEYS: Record<ApiErrorCode, Message['key']> = {
  ALREADY_MEMBER: 'account.errors.alreadyMember',
  DOCUMENT_INVALID: 'account.errors.refused',
  DOCUMENT_TOO_DEEP: 'projectFiles.errors.tooDeep',
  DOCUMENT_TOO_LARGE: 'projectFiles.errors.documentTooLarge',
  DOCUMENT_VERSION_UNSUPPORTED: 'account.errors.serverOutdated',
  FORBIDDEN: 'account.errors.forbidden',
  IMAGE_HASH_MISMATCH: 'projectFiles.errors.damagedImage',
  IMAGE_TOO_LARGE: 'projectFiles.errors.imageTooLarge',
  IMAGE_TYPE_UNSUPPORTED: 'projectFiles.errors.damagedImage',
  IMAGES_MISSING: 'projectFiles.errors.missingImage',
  INTERNAL_ERROR: 'account.errors.unavailable',
  INVALID_CODE: 'account.errors.invalidCode',
  INVALID_CREDENTIALS: 'account.errors.invalidCredentials',
  INVALID_REQUEST: 'account.errors.refused',
  NOT_FOUND: 'account.errors.notFound',
  OWNER_REQUIRED: 'account.errors.forbidden',
  PROJECT_ID_TAKEN: 'account.errors.projectIdTaken',
  PROJECT_NOT_FOUND: 'account.errors.projectNotFound',
  RATE_LIMITED: 'account.errors.rateLimited',
  REQUEST_TOO_LARGE: 'account.errors.refused',
  REVISION_CONFLICT: 'account.errors.revisionConflict',
  SERVICE_UNAVAILABLE: 'account.errors.unavailable',
  UNAUTHENTICATED: 'account.errors.signedOut',
  UNEXPECTED_RESPONSE: 'account.errors.unexpectedResponse',
  UNREACHABLE: 'account.errors.unreachable',
  WEAK_PASSWORD: 'account.errors.weakPassword',
  WRONG_PASSWORD: 'account.errors.wrongPassword',
};

const TRANSIENT_CODES: readonly ApiErrorCode[] = [
  'UNREACHABLE',
  'UNEXPECTED_RESPONSE',
  'SERVICE_UNAVAILABLE',
];

export class ApiError extends ReasonError {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    params: Partial<Schemas['ErrorParams']> = {},
    options?: ErrorOptions,
  ) {
    const waitMinuteCount = Math.ceil((params.retryAfterSeconds ?? 60) / 60);
    const reasonParams = code === 'RATE_LIMITED' ? { params: { count: waitMinuteCount } } : {};
    super(`${code}: ${message}`, { key: REASON_KEYS[code], ...reasonParams }, options);
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server as a whole is out of reach, so that other requests would fail too. */
export function isServerOutage(error: unknown): error is ApiError {
  return hasErrorCode(error, ...TRANSIENT_CODES);
}

/** body is that of a response with an error status, which may come from a proxy. */
export function createResponseError(status: number, body: unknown): ApiError {
  const { code, message = '', params } = (body ?? {}) as Partial<Schemas['ErrorResponse']>;
  if (code && code in REASON_KEYS) return new ApiError(code, message, params);
  const fallbackCode = status >= 500 ? 'SERVICE_UNAVAILABLE' : 'UNEXPECTED_RESPONSE';
  return new ApiError(status === 413 ? 'REQUEST_TOO_LARGE' : fallbackCode, `status ${status}`);
}
