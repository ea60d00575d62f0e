import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { DEFAULT_SERVER } from '../lib/serverAddress';

const STORAGE_KEY = 'session';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, server: DEFAULT_SERVER, token: null, profile: null, hasExpired: false },
  reducers: {
    restored: (state, { payload }) => ({ ...state, ...payload, isRestored: true }),
    serverChosen: (state, { payload }) => ({ ...state, server: payload }),
    signedIn: (state, { payload: { token, ...profile } }) => ({ ...state, token, profile }),
    profileLoaded: (state, { payload }) => (state.token ? { ...state, profile: payload } : state),
    signedOut: (state, { payload }) => ({ ...state, token: null, profile: null, hasExpired: !payload?.byChoice }),
  },
});

export const { restored, serverChosen, signedIn, profileLoaded, signedOut } = sessionSlice.actions;

export const readSession = async () => JSON.parse(await AsyncStorage.getItem(STORAGE_KEY));

export const saveSession = ({ server, token, profile }) =>
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ server, token, profile }));

/** `{ user, role, store, settings }` of whoever is signed in. */
export const useProfile = () => useSelector((state) => state.session.profile);
