import {
  AxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createHttpClient } from '@/services/api/http-client';
import type { Connectivity } from '@/services/connectivity';

export const FAKE_SERVER_URL = 'https://server.test';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, unknown>;
  body: unknown;
  /** The bearer token, or null when the request has none. */
  token: string | null;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

export type FakeHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

interface FakeRoute {
  method: string;
  pathPattern: RegExp;
  handler: FakeHandler;
}

/** Answers the requests of a real axios client from registered handlers. */
export class FakeNetwork implements Connectivity {
  readonly requests: FakeRequest[] = [];
  readonly http: AxiosInstance = createHttpClient(FAKE_SERVER_URL);
  private readonly routes: FakeRoute[] = [];
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  constructor() {
    this.http.defaults.adapter = (config) => this.sendRequest(config);
  }

  /** `path` may contain `:name` segments. The latest matching route answers. */
  addRoute(method: string, path: string, handler: FakeHandler): void {
    const pathPattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
    this.routes.unshift({ method, pathPattern, handler });
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }

  subscribe = (listener: (isOnline: boolean) => void): (() => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  private async sendRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = toFakeRequest(config);
    const route = this.routes.find(
      ({ method, pathPattern }) => method === request.method && pathPattern.test(request.path),
    );
    if (!this.isOnline || route === undefined) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    this.requests.push(request);
    const { status, body, headers = {} } = await route.handler(request);
    const response = { status, statusText: '', headers, config, data: JSON.stringify(body) };
    if (status < 400) return response;
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
}

function toFakeRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const authorization = config.headers.get('Authorization');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : undefined,
    token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
  };
}
