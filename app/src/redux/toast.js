import { createSlice } from '@reduxjs/toolkit';
import { useDispatch } from 'react-redux';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: { toastShown: (_state, { payload }) => payload, toastHidden: () => null },
});

export const { toastShown, toastHidden } = toastSlice.actions;

/** Gives `toast(text, tone)`, for a short word on what just happened. */
export function useToast() {
  const dispatch = useDispatch();
  return (text, tone = 'green') => dispatch(toastShown({ text, tone }));
}
