import { createAction } from '@reduxjs/toolkit';

import type { ServerEvent } from './api/generated';

/** The session is over, by the member's choice or the server's. Everything that belongs to the account is cleared. */
export const sessionEnded = createAction('session/ended');

export const socketOpened = createAction('socket/opened');
export const socketDisconnected = createAction('socket/disconnected');
export const socketEventReceived = createAction<ServerEvent>('socket/eventReceived');

/** The member with this user id can no longer be seen. */
export const memberRemoved = createAction<string>('member/removed');
