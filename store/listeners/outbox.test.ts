import { REPLY_TIMEOUT_MS } from '@/services/ChatSocket';
import { buildOutboxMessage } from '@/test/fixtures';
import { socketServer } from '@/test/network';
import { arrangeSession, readStoredText } from '@/test/scenarios';
import { flushStore, startStore } from '@/test/startStore';

import type { ErrorCode } from '../api/generated';
import type { AppInstance } from '../createStore';
import { messageDraftChanged } from '../slices/drafts';
import { messageQueued } from '../slices/outbox';

let store: AppInstance['store'];

async function startConnectedStore() {
  const instance = await startStore();
  store = instance.store;
  instance.services.socket.start();
  await flushStore();
}

async function queueMessages(...bodies: string[]) {
  bodies.forEach((body) => store.dispatch(messageQueued(buildOutboxMessage(body))));
  await flushStore();
}

beforeEach(async () => {
  await arrangeSession();
  await startConnectedStore();
});

test('a message is on the phone before it is sent', async () => {
  let storedText;
  jest.spyOn(socketServer, 'receiveEvent').mockImplementation(() => void (storedText = readStoredText()));

  await queueMessages('Vanakkam');

  await expect(storedText).resolves.toContain('Vanakkam');
});

test('a message that is delivered at once does not stay in the stored outbox', async () => {
  store.dispatch(messageDraftChanged({ key: 'chat-1', text: 'Typing' }));

  await queueMessages('Vanakkam');

  expect(await readStoredText()).not.toContain('Vanakkam');
});

test('messages queued offline are sent in order after a restart', async () => {
  socketServer.state = 'silent';
  await queueMessages('One', 'Two', 'Three');
  socketServer.state = 'up';

  await startConnectedStore();

  expect(socketServer.listMessageBodies()).toEqual(['One', 'Two', 'Three']);
  expect(store.getState().outbox).toEqual([]);
});

test('a message whose ack is lost is sent again with the same client id', async () => {
  socketServer.isDroppingAcks = true;
  await queueMessages('One');
  socketServer.isDroppingAcks = false;

  await jest.advanceTimersByTimeAsync(REPLY_TIMEOUT_MS);

  expect(socketServer.receivedEvents).toMatchObject([{ clientId: 'client-One' }, { clientId: 'client-One' }]);
  expect(store.getState().outbox).toEqual([]);
});

test.each<ErrorCode>(['unavailable', 'rate_limited', 'internal'])(
  'a message that gets "%s" is retried, and is not overtaken',
  async (code) => {
    socketServer.refusalCode = code;
    await queueMessages('One');
    socketServer.refusalCode = undefined;

    await queueMessages('Two');
    await jest.advanceTimersByTimeAsync(3_000);

    expect(socketServer.listMessageBodies()).toEqual(['One', 'Two']);
  },
);

test('a refused message keeps its text, and does not hold up the next', async () => {
  socketServer.refusalCode = 'contact_refused';
  await queueMessages('One');
  socketServer.refusalCode = undefined;

  await queueMessages('Two');

  expect(store.getState().outbox).toMatchObject([{ body: 'One', refusalCode: 'contact_refused' }]);
  expect(socketServer.listMessageBodies()).toEqual(['Two']);
});
