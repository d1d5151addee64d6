import {createSlice} from '@reduxjs/toolkit';

/** Counts changes to the database, so that a screen can tell when it is behind. */
export const commitsSlice = createSlice({
  name: 'commits',
  initialState: 0,
  reducers: {committed: count => count + 1},
});

export const {committed} = commitsSlice.actions;
