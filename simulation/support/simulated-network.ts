import { setImmediate } from 'node:timers/promises';

import {
  AxiosError,
  getAdapter,
  type AxiosInstance,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { createHttpClient } from '@/services/api/http-client';

interface Exchange {
  config: InternalAxiosRequestConfig;
  /** Set once the server has received the request. */
  response?: Promise<AxiosResponse>;
  settle(response: Promise<AxiosResponse>): void;
}

const sendToServer = getAdapter('http');

/** Resolves when the app has done all that it can without the network. Storage is in memory. */
export function waitForIdle(): Promise<void> {
  return setImmediate();
}

/**
 * One device's link to the real server. A request and its response each wait until the test
 * delivers or drops them, so every interleaving is reproducible.
 */
export class SimulatedNetwork {
  readonly http: AxiosInstance;
  private readonly exchanges: Exchange[] = [];
  private readonly delayedRequests: InternalAxiosRequestConfig[] = [];

  constructor(serverUrl: string) {
    this.http = createHttpClient(serverUrl);
    this.http.defaults.adapter = (config) =>
      // Without the signal, an aborted request can still reach the server, as on a real network.
      new Promise((settle) =>
        this.exchanges.push({ config: { ...config, signal: undefined }, settle }),
      );
  }

  /** Delivers the oldest request to the server or, if that is done, its response to the app. */
  async deliverNext(): Promise<void> {
    const [exchange] = this.exchanges;
    if (exchange?.response) {
      this.exchanges.shift();
      exchange.settle(exchange.response);
    } else if (exchange) {
      exchange.response = sendToServer(exchange.config);
      await waitForResponse(exchange.response);
    }
    await waitForIdle();
  }

  async deliverAll(): Promise<void> {
    await waitForIdle();
    while (this.exchanges.length > 0) await this.deliverNext();
  }

  /** Fails every exchange. A request that was not delivered may still arrive: see `deliverDelayed`. */
  async dropAll(): Promise<void> {
    for (const { config, response, settle } of this.exchanges.splice(0)) {
      if (!response) this.delayedRequests.push(config);
      settle(Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)));
    }
    await waitForIdle();
  }

  /** Delivers the oldest request that the app has given up on. The response is discarded. */
  async deliverDelayed(): Promise<void> {
    const config = this.delayedRequests.shift();
    if (config) await waitForResponse(sendToServer(config));
  }
}

/** Accepts a refusal, but rejects on a 5xx, which the engine would otherwise hide by retrying. */
async function waitForResponse(response: Promise<AxiosResponse>): Promise<void> {
  await response.catch((error: AxiosError) => {
    if ((error.response?.status ?? 500) >= 500) throw new Error(`Server failure: ${error.message}`);
  });
}
