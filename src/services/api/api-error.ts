import { isAxiosError } from 'axios';

import type { ApiSchemas } from './api-types';

/** `unreachable`: no response arrived. `unknown`: the failure carries no server error code. */
export type ApiErrorCode = ApiSchemas['ErrorCode'] | 'unreachable' | 'unknown';

export interface ApiError {
  code: ApiErrorCode;
  /** Null when no response arrived. */
  status: number | null;
  retryAfterSeconds: number | null;
  /** False only for a 4xx response, which a retry of the same request would receive again. */
  isTransient: boolean;
}

export function toApiError(error: unknown): ApiError {
  const isRequestError = isAxiosError<Partial<ApiSchemas['Error']> | null>(error);
  if (!isRequestError || error.response === undefined) {
    const code = isRequestError ? 'unreachable' : 'unknown';
    return { code, status: null, retryAfterSeconds: null, isTransient: true };
  }
  const { status, data, headers } = error.response;
  const retryAfterSeconds = Number.parseInt(String(headers['retry-after']), 10);
  return {
    code: data?.code ?? 'unknown',
    status,
    retryAfterSeconds: Number.isNaN(retryAfterSeconds) ? null : retryAfterSeconds,
    isTransient: status >= 500,
  };
}
