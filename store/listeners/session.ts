import { isAnyOf } from '@reduxjs/toolkit';

import { clearLocalFiles } from '@/services/files';
import { clearImageCaches } from '@/services/images';

import { sessionEnded } from '../actions';
import { api } from '../api';
import type { Me } from '../api/generated';
import { storeCache } from '../persistence';
import { suspensionChanged } from '../slices/auth';
import type { AppThunk, StartListening } from '../types';

const CACHE_WRITE_DELAY_MS = 500;

const { endpoints } = api;

const returnsCurrentMe = isAnyOf(
  endpoints.updateAccount.matchFulfilled,
  endpoints.verifyIdentifier.matchFulfilled,
  endpoints.submitReceipt.matchFulfilled,
  endpoints.saveProfile.matchFulfilled,
  endpoints.publishProfile.matchFulfilled,
  endpoints.updateLocation.matchFulfilled,
  endpoints.clearLocation.matchFulfilled,
  endpoints.updatePrivacy.matchFulfilled,
  endpoints.replaceContactHashes.matchFulfilled,
  endpoints.addDenylistEntries.matchFulfilled,
  endpoints.removeDenylistEntry.matchFulfilled,
  endpoints.updatePhoto.matchFulfilled,
  endpoints.deletePhoto.matchFulfilled,
  endpoints.reorderPhotos.matchFulfilled,
);

function updateMe(update: (me: Me) => Me | void): AppThunk {
  return (dispatch) => {
    dispatch(api.util.updateQueryData('getMe', undefined, update));
    // A response that is already in flight may predate the change, and would show the old settings.
    if (dispatch(api.util.getRunningQueryThunk('getMe', undefined)))
      dispatch(api.util.invalidateTags(['Me']));
  };
}

export function addSessionListeners(startListening: StartListening): void {
  // The screens show only what the server has confirmed, so a privacy change never looks saved before it is.
  startListening({
    matcher: returnsCurrentMe,
    effect: ({ payload }, { dispatch }) => dispatch(updateMe(() => payload)),
  });

  startListening({
    matcher: endpoints.uploadPhotoFile.matchFulfilled,
    effect({ payload: photo }, { dispatch }) {
      dispatch(
        updateMe(({ photos }) => {
          if (!photos.some(({ id }) => id === photo.id)) photos.push(photo);
        }),
      );
    },
  });

  startListening({
    matcher: endpoints.getMe.matchFulfilled,
    effect: (_action, { dispatch }) => void dispatch(suspensionChanged(undefined)),
  });

  startListening({
    predicate: (_action, state, previousState) => state.api.queries !== previousState.api.queries,
    async effect(_action, listener) {
      listener.unsubscribe();
      await listener.delay(CACHE_WRITE_DELAY_MS);
      listener.subscribe();
      await storeCache(listener.getState());
    },
  });

  startListening({
    actionCreator: sessionEnded,
    async effect(_action, { dispatch, getState, extra }) {
      extra.socket.stop();
      const cleanups = [
        extra.tokenManager.clearTokens(),
        storeCache(getState()),
        clearImageCaches(),
        extra.push.unregister(),
      ];
      dispatch(api.util.resetApiState());
      clearLocalFiles();
      await Promise.allSettled(cleanups);
    },
  });
}
