import { create, type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(serverUrl: string): AxiosInstance {
  return create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
}
