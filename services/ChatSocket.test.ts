import type { MessageSendEvent } from '@/store/api/generated';
import { socketServer } from '@/test/network';

import {
  ChatSocket,
  MAX_RECONNECT_DELAY_MS,
  MIN_RECONNECT_DELAY_MS,
  PING_INTERVAL_MS,
  REPLY_TIMEOUT_MS,
} from './ChatSocket';

const MESSAGE: MessageSendEvent = {
  type: 'message.send',
  clientId: 'client-1',
  conversationId: 'chat-1',
  body: 'Hello',
};

async function startSocket(getAccessToken = () => Promise.resolve<string | undefined>('access-1')) {
  const callbacks = { onOpen: jest.fn(), onEvent: jest.fn(), onDisconnect: jest.fn() };
  const socket = new ChatSocket({ url: 'wss://api.kurinji.test/ws', getAccessToken, ...callbacks });
  socket.start();
  await jest.advanceTimersByTimeAsync(1);
  return socket;
}

/** Returns the seconds between connection attempts, without the fake server's latency. */
function listReconnectDelays() {
  const times = socketServer.connections.map(({ createdAtMs }) => createdAtMs);
  return times.slice(1).map((timeMs, index) => Math.round((timeMs - Number(times[index])) / 10) / 100);
}

test('the token travels as a subprotocol, never in the URL', async () => {
  await startSocket();

  expect(socketServer.connections).toMatchObject([
    { url: 'wss://api.kurinji.test/ws', protocols: ['kurinji', 'access-1'] },
  ]);
});

test.each([
  [1, [0.5, 1, 2, 4, 8, 16, 30, 30]],
  [0, [0.25, 0.5, 1, 2, 4, 8, 15, 15]],
])('with a jitter of %d, the reconnection delay doubles up to its limit', async (jitter, expected) => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(jitter);
  socketServer.state = 'down';

  await startSocket();
  await jest.advanceTimersByTimeAsync(100_000);
  random.mockRestore();

  expect(listReconnectDelays().slice(0, expected.length)).toEqual(expected);
});

test('checkConnection connects without waiting for the backoff', async () => {
  socketServer.state = 'down';
  const socket = await startSocket();
  await jest.advanceTimersByTimeAsync(100);
  socketServer.state = 'up';

  socket.checkConnection();
  await jest.advanceTimersByTimeAsync(1);

  expect(socketServer.listOpenConnections()).toHaveLength(1);
});

test('a connection that answers pings is kept', async () => {
  await startSocket();

  await jest.advanceTimersByTimeAsync(10 * PING_INTERVAL_MS);

  expect(socketServer.connections).toHaveLength(1);
});

test('a connection that stops answering pings is replaced', async () => {
  await startSocket();
  socketServer.state = 'silent';

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + REPLY_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(socketServer.connections).toHaveLength(2);
});

test('a handshake that never ends is tried again', async () => {
  socketServer.state = 'silent';
  await startSocket();

  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS + MIN_RECONNECT_DELAY_MS);

  expect(socketServer.connections).toHaveLength(2);
});

test('a failed token refresh is tried again', async () => {
  await startSocket(jest.fn().mockResolvedValueOnce(undefined).mockResolvedValue('access-2'));

  await jest.advanceTimersByTimeAsync(2 * MIN_RECONNECT_DELAY_MS);

  expect(socketServer.listOpenConnections()).toHaveLength(1);
});

test('a send with no ack times out, even while other events arrive', async () => {
  const socket = await startSocket();
  const onReply = jest.fn();
  socketServer.isDroppingAcks = true;

  void socket.sendMessage(MESSAGE).then(onReply);
  socketServer.replayEvents({ type: 'member.changed', userId: 'kavin' });
  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(onReply).toHaveBeenCalledWith(null);
});

test('a stopped socket stays closed', async () => {
  const socket = await startSocket();

  socket.stop();
  socket.checkConnection();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(socketServer.listOpenConnections()).toEqual([]);
});
