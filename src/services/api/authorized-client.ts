import type { AxiosInstance } from 'axios';

import { toApiError, type ApiErrorCode } from './api-error';

interface AuthorizedClientOptions {
  token: string;
  /** Aborts every current and future request of the client. */
  signal: AbortSignal;
  /** Runs on a 401 response, and completes before the request rejects. */
  onUnauthorized: (code: ApiErrorCode) => Promise<void>;
}

/** Returns a client with the settings and adapter of `baseClient` that sends one fixed token. */
export function createAuthorizedClient(
  baseClient: AxiosInstance,
  { token, signal, onUnauthorized }: AuthorizedClientOptions,
): AxiosInstance {
  const client = baseClient.create({ headers: { Authorization: `Bearer ${token}` } });

  client.interceptors.request.use((config) => {
    const requestSignal = config.signal as AbortSignal | undefined;
    config.signal = requestSignal ? AbortSignal.any([signal, requestSignal]) : signal;
    return config;
  });

  client.interceptors.response.use(undefined, async (error: unknown) => {
    const { status, code } = toApiError(error);
    if (status === 401) await onUnauthorized(code);
    throw error;
  });

  return client;
}
