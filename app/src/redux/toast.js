import { createSlice } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';
import { signedOut } from './session';

/** `message` is `{ text, tone }`. `sheets` are the ids of the open sheets, since only the top one can show it. */
export const toastSlice = createSlice({
  name: 'toast',
  initialState: { message: null, sheets: [] },
  reducers: {
    toastShown: (state, { payload }) => ({ ...state, message: payload }),
    toastHidden: (state) => ({ ...state, message: null }),
    sheetOpened: (state, { payload }) => ({ ...state, sheets: [...state.sheets, payload] }),
    sheetClosed: (state, { payload }) => ({ ...state, sheets: state.sheets.filter((id) => id !== payload) }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => ({ ...state, message: null })),
});

export const { toastShown, toastHidden, sheetOpened, sheetClosed } = toastSlice.actions;

/** Gives `toast(text, tone)`, for a short word on what just happened. */
export function useToast() {
  const dispatch = useDispatch();
  return (text, tone = 'green') => dispatch(toastShown({ text, tone }));
}
