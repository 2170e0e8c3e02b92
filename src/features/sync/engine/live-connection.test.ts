import { FakeClock } from '../../../../test/fake-clock';
import { createFakeSockets } from '../../../../test/fake-socket';

import { LiveConnection } from './live-connection';

const ABNORMAL_CLOSE = { code: 1006 };

function openConnection() {
  const { sockets, openSocket } = createFakeSockets();
  const clock = new FakeClock();
  const onChange = jest.fn();
  const connection = new LiveConnection({ openSocket, getToken: () => 'token', clock, onChange });
  connection.open();
  return { connection, sockets, clock, onChange };
}

it('sends the token as the first message', () => {
  const { sockets } = openConnection();

  sockets[0]!.onopen!();

  expect(sockets[0]!.sentMessages).toEqual(['{"token":"token"}']);
});

it('reconnects with backoff', () => {
  const { sockets, clock } = openConnection();

  sockets[0]!.onclose!(ABNORMAL_CLOSE);
  clock.advance(2000);
  sockets[1]!.onclose!(ABNORMAL_CLOSE);

  expect(clock.getNextDelayMs()).toBe(4000);
});

it('resets the backoff when an event arrives', () => {
  const { sockets, clock } = openConnection();
  sockets[0]!.onclose!(ABNORMAL_CLOSE);
  clock.advance(2000);

  sockets[1]!.onmessage!();
  sockets[1]!.onclose!(ABNORMAL_CLOSE);

  expect(clock.getNextDelayMs()).toBe(2000);
});

it('asks for a pull and does not reconnect when the token is refused', () => {
  const { sockets, clock, onChange } = openConnection();

  sockets[0]!.onclose!({ code: 4401 });

  expect(onChange).toHaveBeenCalledTimes(1);
  expect(clock.getNextDelayMs()).toBeNull();
});

it('cancels a pending reconnect on close', () => {
  const { connection, sockets, clock } = openConnection();
  sockets[0]!.onclose!(ABNORMAL_CLOSE);

  connection.close();

  expect(clock.getNextDelayMs()).toBeNull();
});
