import { createSlice } from '@reduxjs/toolkit';

/** Counts the times that the server's data may have changed. The screen in view refetches when it moves. */
export const freshnessSlice = createSlice({
  name: 'revision',
  initialState: 0,
  reducers: { dataChanged: (revision) => revision + 1 },
});

export const { dataChanged } = freshnessSlice.actions;
