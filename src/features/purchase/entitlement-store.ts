import type { AxiosInstance, AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import type { Session } from '@/features/account/session-store';
import { getBackoffDelayMs } from '@/features/sync/engine/backoff';
import { toApiError, type ApiErrorCode } from '@/services/api/api-error';
import type { Receipt } from '@/services/billing-service';
import type { KeyValueStorage } from '@/services/key-value-storage';

import {
  entitlementStatusSchema,
  readEntitlement,
  writeEntitlement,
  type StoredEntitlement,
} from './entitlement-storage';

export interface EntitlementState extends StoredEntitlement {
  /** False until the user's cached record has been read. */
  isLoaded: boolean;
  /** Why the server rejected the latest receipt. */
  rejectionCode: ApiErrorCode | null;
}

export function selectHasPremium({ status }: EntitlementState): boolean {
  return status === 'active';
}

/** True from the payment until the server confirms or rejects it. */
export function selectIsConfirming({ status, pendingReceipt }: EntitlementState): boolean {
  return status === 'pending' || (status !== 'active' && pendingReceipt !== null);
}

const responseSchema = z.object({ status: entitlementStatusSchema });

async function requestStatus(
  http: AxiosInstance,
  config: AxiosRequestConfig,
): Promise<EntitlementState['status']> {
  return responseSchema.parse((await http.request(config)).data).status;
}

/** The entitlement of one session. With a null session it stays `none` and sends no request. */
export class EntitlementStore {
  readonly state: StoreApi<EntitlementState>;

  private lastOperation: Promise<unknown> = Promise.resolve();
  private queuedRefresh: Promise<ApiErrorCode | null> | undefined;
  private retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isStopped = false;
  /** While true, the stored record may hold a receipt that the state lacks, so it is not replaced. */
  private hasReadFailed = false;

  constructor(
    private readonly session: Session | null,
    private readonly storage: KeyValueStorage,
  ) {
    this.state = createStore<EntitlementState>(() => ({
      isLoaded: session === null,
      status: 'none',
      pendingReceipt: null,
      rejectionCode: null,
    }));
  }

  start(): void {
    this.isStopped = false;
    this.lastOperation = this.loadCachedRecord();
    void this.refresh();
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeoutId);
  }

  /**
   * Submits the pending receipt, if any, and refetches the status. Resolves to the error code of
   * the refetch, or to null when the server answered. Refreshes run in sequence, so an older
   * response never replaces a newer one, and calls made during one refresh share the next.
   */
  refresh(): Promise<ApiErrorCode | null> {
    this.queuedRefresh ??= this.lastOperation.then(() => {
      this.queuedRefresh = undefined;
      return this.runRefresh();
    });
    this.lastOperation = this.queuedRefresh;
    return this.queuedRefresh;
  }

  /** Stores `receipt` before the first request, so that a restart resumes its verification. */
  async submitReceipt(receipt: Receipt): Promise<void> {
    this.retryCount = 0;
    // `receipt` supersedes any stored one.
    this.hasReadFailed = false;
    await this.saveChanges({ pendingReceipt: receipt, rejectionCode: null });
    await this.refresh();
  }

  clearRejection(): void {
    this.state.setState({ rejectionCode: null });
  }

  private async loadCachedRecord(): Promise<void> {
    if (this.session === null) return;
    const record = await this.readRecord(this.session.userId);
    this.state.setState({ ...record, isLoaded: true });
  }

  private async readRecord(userId: string): Promise<StoredEntitlement | null> {
    try {
      const record = await readEntitlement(this.storage, userId);
      this.hasReadFailed = false;
      return record;
    } catch {
      this.hasReadFailed = true;
      return null;
    }
  }

  /** Takes only the receipt, because the state's status can be newer than the stored one. */
  private async recoverReceipt(userId: string): Promise<void> {
    const record = await this.readRecord(userId);
    this.state.setState((state) => ({
      pendingReceipt: state.pendingReceipt ?? record?.pendingReceipt ?? null,
    }));
  }

  private async runRefresh(): Promise<ApiErrorCode | null> {
    if (this.session === null || this.isStopped) return 'unauthenticated';
    clearTimeout(this.retryTimeoutId);
    const { http, userId } = this.session;
    if (this.hasReadFailed) await this.recoverReceipt(userId);
    const { pendingReceipt } = this.state.getState();
    const isConfirmed = pendingReceipt !== null && (await this.verifyReceipt(http, pendingReceipt));
    const errorCode = isConfirmed ? null : await this.fetchStatus(http);

    if (errorCode === null && !selectIsConfirming(this.state.getState())) this.retryCount = 0;
    else this.scheduleRetry();
    return errorCode;
  }

  /**
   * Resolves to whether the server confirmed `receipt`. It stays pending unless the server confirms
   * it or rejects it with a `receipt_` code.
   */
  private async verifyReceipt(http: AxiosInstance, receipt: Receipt): Promise<boolean> {
    try {
      const config = { method: 'POST', url: '/entitlements/verify', data: receipt };
      if ((await requestStatus(http, config)) !== 'active') return false;
      await this.saveChanges({ status: 'active', pendingReceipt: null });
      return true;
    } catch (error) {
      const { code } = toApiError(error);
      if (code.startsWith('receipt_')) {
        await this.saveChanges({ pendingReceipt: null, rejectionCode: code });
      }
      return false;
    }
  }

  private async fetchStatus(http: AxiosInstance): Promise<ApiErrorCode | null> {
    try {
      const status = await requestStatus(http, { method: 'GET', url: '/entitlement' });
      await this.saveChanges({ status });
      return null;
    } catch (error) {
      return toApiError(error).code;
    }
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    this.retryCount += 1;
    this.retryTimeoutId = setTimeout(() => void this.refresh(), getBackoffDelayMs(this.retryCount));
  }

  /** A failed write is tolerated: the state stays in memory, and the next refresh writes it again. */
  private async saveChanges(changes: Partial<EntitlementState>): Promise<void> {
    if (this.session === null) return;
    this.state.setState(changes);
    if (this.hasReadFailed) return;
    await writeEntitlement(this.storage, this.session.userId, this.state.getState()).catch(
      () => {},
    );
  }
}
