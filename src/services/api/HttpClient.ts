// Requests to one team server, typed from its OpenAPI file. No request is ever repeated here.
import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { parseJson } from '../../domain/parseJson';
import { ApiError, createResponseError } from './ApiError';
import type { paths } from './schema.generated';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 180_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends object ? P : never;
}[keyof paths];
type JsonContent<Value> = { content: { 'application/json': Value } };

type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Pick<Parameters, ('path' | 'query') & keyof Parameters>
  : never;
type BodyOf<Operation> = Operation extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };
type ResultOf<Operation> = Operation extends { responses: { 200: JsonContent<infer Result> } }
  ? Result
  : void;

interface RequestParameters {
  path?: Record<string, string | number>;
  query?: object;
}

export interface HttpClientOptions {
  serverUrl: string;
  token?: string;
  /** The server has refused token. */
  onUnauthenticated?(): void;
}

function decodeBody(bytes: Uint8Array): unknown {
  return parseJson(new TextDecoder().decode(bytes));
}

export class HttpClient {
  private readonly http: AxiosInstance;

  constructor(private readonly options: HttpClientOptions) {
    this.http = axios.create({
      baseURL: options.serverUrl,
      headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
      responseType: 'arraybuffer',
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  async requestJson<M extends Method, P extends PathWith<M>>(
    method: M,
    path: P,
    input: ParametersOf<paths[P][M]> & BodyOf<paths[P][M]>,
  ): Promise<ResultOf<paths[P][M]>> {
    const bytes = await this.send(path, input as RequestParameters, { method, data: input.body });
    return this.parseResult(bytes) as ResultOf<paths[P][M]>;
  }

  downloadBytes<P extends PathWith<'get'>>(
    path: P,
    input: ParametersOf<paths[P]['get']>,
  ): Promise<Uint8Array> {
    return this.send(path, input as RequestParameters, { timeout: TRANSFER_TIMEOUT_MS });
  }

  async uploadBytes<P extends PathWith<'put'>>(
    path: P,
    input: ParametersOf<paths[P]['put']>,
    bytes: Uint8Array,
    contentType: string,
  ): Promise<ResultOf<paths[P]['put']>> {
    const responseBytes = await this.send(path, input as RequestParameters, {
      method: 'put',
      // A copy, because axios sends the whole buffer behind a view.
      data: new Uint8Array(bytes).buffer,
      headers: { 'Content-Type': contentType },
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return this.parseResult(responseBytes) as ResultOf<paths[P]['put']>;
  }

  private parseResult(bytes: Uint8Array): unknown {
    if (bytes.length === 0) return undefined;
    const result = decodeBody(bytes);
    if (result === undefined) throw new ApiError('UNEXPECTED_RESPONSE', 'body is not JSON');
    return result;
  }

  private async send(
    path: string,
    parameters: RequestParameters,
    config: AxiosRequestConfig,
  ): Promise<Uint8Array> {
    const url = path.replace(/\{(\w+)\}/g, (_, name: string) =>
      encodeURIComponent(parameters.path?.[name] ?? ''),
    );
    const { status, data } = await this.http
      .request<ArrayBuffer | null>({ ...config, url, params: parameters.query })
      // Not kept as the cause: an axios error holds the request, with its token and password.
      .catch((error: Error) => {
        throw new ApiError('UNREACHABLE', `${url}: ${error.message}`);
      });
    const bytes = new Uint8Array(data ?? new ArrayBuffer(0));
    if (status >= 200 && status < 300) return bytes;
    const error = createResponseError(status, decodeBody(bytes));
    if (error.code === 'UNAUTHENTICATED') this.options.onUnauthenticated?.();
    throw error;
  }
}
