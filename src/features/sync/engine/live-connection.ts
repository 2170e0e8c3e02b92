import { getBackoffDelayMs } from './backoff';
import type { CancelTimer, Clock } from './clock';

const TOKEN_REFUSED_CLOSE_CODE = 4401;

export interface LiveConnectionOptions {
  openSocket(path: string): WebSocket;
  getToken(): string;
  clock: Clock;
  /** Called when the server may hold changes that this device lacks. */
  onChange(): void;
}

/** The WebSocket on which the server announces changes. It carries no records. */
export class LiveConnection {
  private socket: WebSocket | undefined;
  private cancelReconnect: CancelTimer | undefined;
  private failureCount = 0;

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Opens a new socket. An existing one is replaced, since a network change can leave it dead. */
  open(): void {
    this.close();
    const socket = this.options.openSocket('/live');
    socket.onopen = () => socket.send(JSON.stringify({ token: this.options.getToken() }));
    // Both events, `ready` and `changed`, call for a pull.
    socket.onmessage = () => {
      this.failureCount = 0;
      this.options.onChange();
    };
    socket.onclose = (event) => this.handleClose(event.code);
    this.socket = socket;
  }

  close(): void {
    this.cancelReconnect?.();
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private handleClose(code: number | undefined): void {
    this.socket = undefined;
    if (code === TOKEN_REFUSED_CLOSE_CODE) {
      // The pull receives the 401 that ends the session.
      this.options.onChange();
      return;
    }
    this.failureCount += 1;
    const delayMs = getBackoffDelayMs(this.failureCount);
    this.cancelReconnect = this.options.clock.startTimer(() => this.open(), delayMs);
  }
}
