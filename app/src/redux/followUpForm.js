import { createSlice } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { signedOut } from './session';

/** What the log sheet is open for. It lives here because a push may take the row that opened it off the screen. */
export const followUpFormSlice = createSlice({
  name: 'followUpForm',
  initialState: null,
  reducers: { followUpOpened: (_state, { payload }) => payload, followUpClosed: () => null },
  extraReducers: (builder) => builder.addCase(signedOut, () => null),
});

export const { followUpOpened, followUpClosed } = followUpFormSlice.actions;

/** Gives `open(lead, { afterCall, entry })`, where `entry` is a parked follow-up to correct. */
export function useFollowUpForm() {
  const dispatch = useDispatch();
  return ({ id, name, rating, status, storeId }, options) =>
    void dispatch(followUpOpened({ lead: { id, name, rating, status, storeId }, ...options }));
}
