/** The part of a WebSocket that the app uses. A test calls the handlers to act as the server. */
export class FakeSocket {
  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: (() => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.isClosed = true;
  }
}

/** Returns an `openSocket` service and the sockets that it has opened, oldest first. */
export function createFakeSockets(): { sockets: FakeSocket[]; openSocket: () => WebSocket } {
  const sockets: FakeSocket[] = [];
  const openSocket = (): WebSocket => {
    const socket = new FakeSocket();
    sockets.push(socket);
    return socket as unknown as WebSocket;
  };
  return { sockets, openSocket };
}
