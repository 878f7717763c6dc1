import { createHash } from 'node:crypto';
import {
  pullResponseSchema,
  pushResponseSchema,
  type PullQuery,
  type PullResponse,
  type PushResponse,
} from '@swathline/domain';

export interface RequestOptions {
  json?: unknown;
  body?: string | Uint8Array | FormData | URLSearchParams;
  headers?: Record<string, string>;
}

export interface ApiResponse {
  status: number;
  headers: Headers;
  content: Buffer;
  /** The parsed body of a JSON response. */
  json: unknown;
  /** The error code of a refusal, else the HTTP status. */
  outcome: string | number;
}

function describeContent(content: Uint8Array) {
  return {
    byteLength: String(content.length),
    sha256: createHash('sha256').update(content).digest('hex'),
  };
}

/** Calls the API over HTTP without the app's code, so tests control every byte. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  async request(
    method: string,
    path: string,
    { json, body, headers }: RequestOptions = {},
  ): Promise<ApiResponse> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json === undefined ? (body as BodyInit) : JSON.stringify(json),
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('/json');
    const parsed = isJson && content.length ? JSON.parse(`${content}`) : null;
    return {
      status: response.status,
      headers: response.headers,
      content,
      json: parsed,
      outcome: parsed?.code ?? response.status,
    };
  }

  get(path: string): Promise<ApiResponse> {
    return this.request('GET', path);
  }

  post(path: string, json?: unknown): Promise<ApiResponse> {
    return this.request('POST', path, { json });
  }

  requestPull(query: PullQuery = {}): Promise<ApiResponse> {
    const entries = Object.entries(query).filter(([, value]) => value);
    return this.get(`/sync?${new URLSearchParams(entries)}`);
  }

  async pull(query?: PullQuery): Promise<PullResponse> {
    return pullResponseSchema.parse((await this.requestPull(query)).json);
  }

  async pullAllPages(since?: string): Promise<PullResponse[]> {
    const page = await this.pull({ since });
    return [
      page,
      ...(page.hasMore ? await this.pullAllPages(page.cursor) : []),
    ];
  }

  async push(...items: object[]): Promise<PushResponse> {
    return pushResponseSchema.parse(
      (await this.post('/sync/push', { items })).json,
    );
  }

  /** Each item's rejection code, else its status. */
  async pushForOutcomes(...items: object[]): Promise<string[]> {
    return (await this.push(...items)).results.map(result =>
      result.status === 'rejected' ? result.code : result.status,
    );
  }

  uploadTrack(
    id: string,
    content: Uint8Array,
    overrides: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const query = { ...describeContent(content), ...overrides };
    return this.request('PUT', `/tracks/${id}?${new URLSearchParams(query)}`, {
      body: content,
      headers: { 'content-type': 'application/octet-stream' },
    });
  }

  uploadPhoto(
    id: string,
    content: Uint8Array,
    overrides: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const textParts = { id, ...describeContent(content), ...overrides };
    return this.uploadFile('/photos', content, 'photo.jpg', textParts);
  }

  uploadFile(
    path: string,
    content: Uint8Array | string,
    fileName: string,
    textParts: Record<string, string> = {},
  ): Promise<ApiResponse> {
    const body = new FormData();
    for (const [name, value] of Object.entries(textParts)) {
      body.append(name, value);
    }
    body.append('file', new Blob([Buffer.from(content)]), fileName);
    return this.request('POST', path, { body });
  }
}
