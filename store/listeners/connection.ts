import { socketDisconnected } from '../actions';
import { refetchMe } from '../session';
import { syncRequested } from '../slices/connection';
import type { StartListening } from '../types';

const PROBE_INTERVAL_MS = 5_000;

export function addConnectionListeners(startListening: StartListening): void {
  // A failed handshake gives no status. An HTTP call tells an outage from a revoked session or a suspension.
  startListening({
    actionCreator: socketDisconnected,
    effect: (_action, { dispatch }) => void dispatch(refetchMe()),
  });

  startListening({
    predicate: (_action, state, previousState) =>
      previousState.connection.isReachable && !state.connection.isReachable,
    async effect(_action, listener) {
      listener.unsubscribe();
      do {
        await listener.delay(PROBE_INTERVAL_MS);
        await listener.dispatch(refetchMe());
      } while (!listener.getState().connection.isReachable && listener.getState().auth.userId);
      listener.subscribe();
      listener.dispatch(syncRequested());
    },
  });
}
