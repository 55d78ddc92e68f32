import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberEnhancer, rememberReducer } from 'redux-remember';

import type { Gateways } from '@/services/gateways';

import { api } from './api';
import { createServices } from './createServices';
import { addConnectionListeners } from './listeners/connection';
import { addOutboxListener } from './listeners/outbox';
import { addSessionListeners } from './listeners/session';
import { addSocketEventListeners } from './listeners/socketEvents';
import { PERSISTED_SLICES, STORAGE_PREFIX } from './persistence';
import { rootReducer } from './reducer';
import type { Services } from './services';
import { restoreSession } from './session';
import type { AppDispatch, RootState } from './types';

export interface AppInstance {
  store: Store<RootState> & { dispatch: AppDispatch };
  services: Services;
  /** Resolves once the stored state, tokens and cache have been loaded. */
  ready: Promise<void>;
}

export function createStore(gateways: Gateways): AppInstance {
  const services: Services = createServices(gateways, () => store.dispatch);
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  addSessionListeners(listeners.startListening);
  addConnectionListeners(listeners.startListening);
  addSocketEventListeners(listeners.startListening);
  addOutboxListener(listeners.startListening);

  const rehydrated = new Promise<void>((resolve) =>
    listeners.startListening({ type: REMEMBER_REHYDRATED, effect: () => resolve() }),
  );
  const store: AppInstance['store'] = configureStore({
    reducer: rememberReducer(rootReducer),
    // The development checks walk the whole cache on every action, which makes typing lag.
    middleware: (getDefaults) =>
      getDefaults({ thunk: { extraArgument: services }, serializableCheck: false, immutableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
    // By default subscribers wait for the next frame, so a screen that opens after a save could render without it.
    enhancers: (getDefaults) =>
      getDefaults({ autoBatch: { type: 'tick' } }).prepend(
        rememberEnhancer(AsyncStorage, PERSISTED_SLICES, { prefix: STORAGE_PREFIX }),
      ),
  });
  return { store, services, ready: rehydrated.then(() => store.dispatch(restoreSession())) };
}
