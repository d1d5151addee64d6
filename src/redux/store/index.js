import {configureStore} from '@reduxjs/toolkit';
import {commitsSlice} from '../reducers/commitsSlice';
import {readsSlice} from '../reducers/readsSlice';
import {sessionSlice, surroundingsOf} from '../reducers/sessionSlice';

export const createStore = app =>
  configureStore({
    reducer: {
      session: sessionSlice.reducer,
      reads: readsSlice.reducer,
      commits: commitsSlice.reducer,
    },
    preloadedState: {
      session: {
        ...sessionSlice.getInitialState(),
        ...surroundingsOf(app.device),
      },
    },
    // The two checks walk the whole state on each action, 500-line quotes included.
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: app},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(readsSlice.middleware),
    // A local read is done long before the next frame, which the default awaits.
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
  });
