import type { AxiosInstance } from 'axios';
import { createStore } from 'zustand';

import { createAuthorizedClient } from '@/services/api/authorized-client';
import type { AppServices } from '@/services/app-services';

import { parseCredentials, serializeCredentials, type Credentials } from './credentials';
import { eraseUserData } from './user-storage';

/** One sign-in. The object keeps its identity until the session ends. */
export interface Session {
  userId: string;
  email: string;
  /** Authorized for this user only. Its requests abort when the session ends. */
  http: AxiosInstance;
  getToken: () => string;
}

/** Why the server stopped accepting the previous session, and whose session it was. */
export interface Revocation {
  code: 'session_expired' | 'account_deleted';
  email: string;
}

export interface SessionState {
  /** True until the stored session has been read. */
  isRestoring: boolean;
  session: Session | null;
  revocation: Revocation | null;
}

type SessionServices = Pick<AppServices, 'http' | 'storage' | 'tokenStorage' | 'pdfSharer'>;

export class SessionStore {
  readonly state = createStore<SessionState>(() => ({
    isRestoring: true,
    session: null,
    revocation: null,
  }));

  private abortController: AbortController | undefined;

  constructor(private readonly services: SessionServices) {}

  /** An unreadable stored session counts as signed out. */
  async restoreSession(): Promise<void> {
    const credentials = await this.services.tokenStorage
      .read()
      .then((text) => (text === null ? null : parseCredentials(text)))
      .catch(() => null);
    if (credentials === null) this.state.setState({ isRestoring: false });
    else this.startSession(credentials);
  }

  /** Rejects, and leaves the state unchanged, when `credentials` cannot be stored. */
  async signIn(credentials: Credentials): Promise<void> {
    await this.services.tokenStorage.write(serializeCredentials(credentials));
    this.startSession(credentials);
  }

  /** Keeps the user's local data. Succeeds offline, where the deleted token is left to expire. */
  async signOut(session: Session): Promise<void> {
    await this.services.tokenStorage.clear();
    this.endSession(null);
    const headers = { Authorization: `Bearer ${session.getToken()}` };
    this.services.http.post('/auth/sign-out', undefined, { headers }).catch(() => {});
  }

  async deleteAccount(session: Session): Promise<void> {
    await session.http.post('/account/deletion');
    await this.revokeSession(session, 'account_deleted');
  }

  private startSession({ userId, email, token }: Credentials): void {
    this.abortController?.abort();
    this.abortController = new AbortController();
    const session: Session = {
      userId,
      email,
      getToken: () => token,
      http: createAuthorizedClient(this.services.http, {
        token,
        signal: this.abortController.signal,
        onUnauthorized: (code) =>
          this.revokeSession(session, code === 'account_deleted' ? code : 'session_expired'),
      }),
    };
    this.state.setState({ isRestoring: false, session, revocation: null });
  }

  private endSession(revocation: Revocation | null): void {
    this.state.setState({ session: null, revocation });
    this.abortController?.abort();
    try {
      this.services.pdfSharer.deleteSharedFile();
    } catch {
      // The file is in the app's private cache, and the next export deletes it.
    }
  }

  private async revokeSession(session: Session, code: Revocation['code']): Promise<void> {
    if (this.state.getState().session !== session) return;
    this.endSession({ code, email: session.email });
    try {
      if (code === 'account_deleted') await eraseUserData(this.services.storage, session.userId);
      await this.services.tokenStorage.clear();
    } catch {
      // The token is still stored, so the next start receives the same 401 and repeats the cleanup.
    }
  }
}
