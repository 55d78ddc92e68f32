import { clearLocalFiles } from '@/services/files';

import { sessionEnded } from './actions';
import { api } from './api';
import type { Tokens } from './api/generated';
import { selectMe } from './api/selectors';
import { restoreCache } from './persistence';
import { signedIn } from './slices/auth';
import type { AppThunk, RootState } from './types';

export type SessionStage =
  'signedOut' | 'loading' | 'suspended' | 'onboarding' | 'member' | 'reviewer' | 'moderator';

/** Decides which part of the app the user may be in. */
export function selectSessionStage(state: RootState): SessionStage {
  const me = selectMe(state);
  if (!state.auth.userId) return 'signedOut';
  if (state.auth.suspension) return 'suspended';
  if (!me) return 'loading';
  return me.role === 'member' && !me.profile?.isPublished ? 'onboarding' : me.role;
}

export function refetchMe(): AppThunk<Promise<unknown>> {
  return (dispatch) =>
    dispatch(api.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }));
}

/** Loads the tokens and the cached screens at start-up. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenManager }) => {
    await tokenManager.loadTokens();
    const { userId } = getState().auth;
    // iOS keeps the keychain after an uninstall, and a reinstall must not open the old account.
    if (tokenManager.getTokens()?.userId !== userId) dispatch(sessionEnded());
    // Without a readable cache, the screens load from the server.
    else if (userId) await Promise.allSettled([dispatch(restoreCache(userId))]);
    // The system can end the app before it deletes a selfie or an export.
    clearLocalFiles();
  };
}

export function startSession(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { tokenManager }) => {
    await tokenManager.saveTokens(tokens);
    await dispatch(refetchMe());
    dispatch(signedIn(tokens.userId));
  };
}

/** Signs out of this device at once, whether or not the server can be told. */
export function signOut(): AppThunk {
  return (dispatch, _getState, { tokenManager }) => {
    const refreshToken = tokenManager.getTokens()?.refreshToken;
    dispatch(sessionEnded());
    if (refreshToken)
      void dispatch(
        api.endpoints.signOut.initiate({ refreshTokenInput: { refreshToken } }, { track: false }),
      );
  };
}
