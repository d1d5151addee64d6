// What every screen needs: the settings, Pro, today, and the phone's region.
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {dayOf} from '~domain/dates';
import {detectRegion} from '~domain/region';
import {jobs} from './jobs';

export const surroundingsOf = device => ({
  today: dayOf(device.clock.now()),
  detected: detectRegion(device.readLocale()),
});

const succeeded = (...thunks) => isAnyOf(...thunks.map(job => job.fulfilled));

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {phase: 'opening', error: null, settings: null, isPro: false},
  reducers: {
    surroundingsRead: (state, {payload: {today, detected}}) => {
      state.today = today;
      if (JSON.stringify(detected) !== JSON.stringify(state.detected)) {
        state.detected = detected;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(jobs.openData.rejected, (state, {error}) => {
        state.phase = 'unopened';
        state.error = error;
      })
      .addCase(jobs.saveSettings.fulfilled, (state, {payload}) => {
        state.settings = payload;
      })
      .addMatcher(
        succeeded(jobs.openData, jobs.applyRestore, jobs.undoRestore),
        (state, {payload}) => ({...state, ...payload, phase: 'open'}),
      )
      .addMatcher(
        succeeded(jobs.buyPro, jobs.restorePro, jobs.verifyPro),
        (state, {payload}) => {
          state.isPro = payload.isPro ?? state.isPro;
        },
      ),
});

export const {surroundingsRead} = sessionSlice.actions;
