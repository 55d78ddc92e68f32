import { isAnyOf } from '@reduxjs/toolkit';

import { socketOpened } from '../actions';
import type { ErrorCode } from '../api/generated';
import { cacheMessage } from '../api/messageCache';
import { storeOutbox } from '../persistence';
import { syncRequested } from '../slices/connection';
import { messageQueued, messageRefused, messageRetried, type OutboxMessage } from '../slices/outbox';
import type { RootState, StartListening } from '../types';

const RETRY_DELAY_MS = 3_000;
const TEMPORARY_CODES: ErrorCode[] = ['unavailable', 'rate_limited', 'internal'];

function selectNextMessage(state: RootState): OutboxMessage | undefined {
  return state.outbox.find(({ refusalCode }) => !refusalCode);
}

/** Sends the outbox one message at a time, which keeps its order through any failure. */
export function addOutboxListener(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(messageQueued, messageRetried, socketOpened),
    async effect(_action, listener) {
      const { dispatch, getState, extra } = listener;
      listener.unsubscribe();
      for (let message = selectNextMessage(getState()); message; message = selectNextMessage(getState())) {
        const { clientId, conversationId, body } = message;
        // A full disk must not keep the message from being sent.
        await Promise.allSettled([storeOutbox(getState())]);
        const reply = await extra.socket.sendMessage({
          type: 'message.send',
          clientId,
          conversationId,
          body,
        });
        if (!reply) break;

        if (reply.type === 'message.ack') {
          const { id, sequence, sentAt } = reply;
          dispatch(cacheMessage({ id, sequence, sentAt, clientId, conversationId, body, isOwn: true }));
        } else if (TEMPORARY_CODES.includes(reply.code)) {
          await listener.delay(RETRY_DELAY_MS);
        } else {
          dispatch(messageRefused({ clientId, code: reply.code }));
          dispatch(syncRequested());
        }
      }
      listener.subscribe();
      // The delayed write sees no change when a message came and went within its delay.
      await storeOutbox(getState());
    },
  });
}
