import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from '../actions';
import type { ErrorCode } from '../api/generated';

export interface OutboxMessage {
  clientId: string;
  conversationId: string;
  body: string;
  createdAt: string;
  /** Set when the server refused the message, which then stays until the member removes it. */
  refusalCode?: ErrorCode;
}

const initialState: OutboxMessage[] = [];

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    messageQueued(state, { payload }: PayloadAction<OutboxMessage>) {
      state.push(payload);
    },
    messageRefused(state, { payload }: PayloadAction<{ clientId: string; code: ErrorCode }>) {
      const message = state.find(({ clientId }) => clientId === payload.clientId);
      if (message) message.refusalCode = payload.code;
    },
    messageRetried: (state, { payload }: PayloadAction<string>) =>
      state.map((message) =>
        message.clientId === payload ? { ...message, refusalCode: undefined } : message,
      ),
    messageDequeued: (state, { payload }: PayloadAction<string>) =>
      state.filter(({ clientId }) => clientId !== payload),
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { messageQueued, messageRefused, messageRetried, messageDequeued } = outboxSlice.actions;
