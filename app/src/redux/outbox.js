import { createSlice } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { i18n } from '../lib/i18n';
import { readEntries, removeEntriesOf, removeEntry, writeEntry } from '../lib/outboxStorage';
import { send } from './requests';
import { signedOut } from './session';
import { toastShown } from './toast';

/** How long someone waits for an answer before their change is queued. */
const PATIENCE_MS = 6000;

/** The entry's id goes with every attempt, and the server acts on an id once, so a lost reply never acts twice. */
const REQUESTS = {
  lead: ({ id, fields }) => ({ method: 'POST', url: '/leads', body: { ...fields, id } }),
  edit: ({ id, leadId, fields }, updatedAt) => ({
    method: 'PATCH',
    url: `/leads/${leadId}`,
    body: { ...fields, editId: id, updatedAt },
  }),
  followUp: ({ id, leadId, fields }, at) => ({
    method: 'POST',
    url: '/follow-ups',
    body: { ...fields, id, leadId, at },
  }),
};

function replayOf(entry) {
  const request = REQUESTS[entry.kind](entry, entry.madeAt);
  return { ...request, body: { ...request.body, queued: true } };
}

// A 500 is left out: it may come from the entry itself, which would then block the queue for good.
const isPassing = (error) => [0, 401, 408, 429].includes(error?.status) || error?.status > 500;

const initialState = { entries: [], isSending: false };

/** An entry is `{ id, kind, leadId, leadName, fields, userId, madeAt, position }`, and has a `refusal` while parked. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    loaded(state, { payload }) {
      state.entries = payload;
    },
    stored({ entries }, { payload }) {
      const index = entries.findIndex(({ id }) => id === payload.id);
      entries[index < 0 ? entries.length : index] = payload;
    },
    removed(state, { payload }) {
      state.entries = state.entries.filter(({ id }) => id !== payload.id);
    },
    sending(state, { payload }) {
      state.isSending = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

const { loaded, stored, removed, sending } = outboxSlice.actions;
const userIdOf = ({ session }) => session.profile?.user.id;

const needsLeadOf = (parked, entry) => parked.kind === 'lead' && parked.leadId === entry.leadId;

/** The entries that can go, in order. Those of a lead whose own entry is parked wait for it. */
export function sendable(entries) {
  const parked = entries.filter(({ refusal }) => refusal);
  return entries.filter((entry) => !entry.refusal && !parked.some((other) => needsLeadOf(other, entry)));
}

const store = (entry) => async (dispatch) => {
  await writeEntry(entry);
  dispatch(stored(entry));
};

const remove = (entry) => async (dispatch) => {
  await removeEntry(entry);
  dispatch(removed(entry));
};

/** Gives whether the server answered, one way or the other. */
const replay = (entry) => async (dispatch, getState) => {
  const { data, error } = await dispatch(send(replayOf(entry)));
  if (isPassing(error) || userIdOf(getState()) !== entry.userId) return false;
  await dispatch(error ? store({ ...entry, refusal: error }) : remove(entry));
  if (entry.kind === 'lead' && data?.kept) dispatch(toastShown({ text: i18n.t('outbox.joined', entry), tone: 'blue' }));
  return true;
};

/** Sends the entries one at a time, until none is left or the server cannot be reached. */
export const sendOutbox = () => async (dispatch, getState) => {
  const next = () => sendable(getState().outbox.entries)[0];
  if (getState().outbox.isSending || !next()) return;
  dispatch(sending(true));
  try {
    while (next() && (await dispatch(replay(next()))));
  } finally {
    dispatch(sending(false));
  }
};

export const loadOutbox = (userId) => async (dispatch) => dispatch(loaded(await readEntries(userId)));

/** Queues an entry, or puts a parked one back in its place. */
export const enqueue =
  ({ refusal: _refusal, ...entry }) =>
  async (dispatch) => {
    await dispatch(store(entry));
    dispatch(sendOutbox());
  };

/** Discarding a lead discards what was logged for it too. */
export const discard = (parked) => async (dispatch, getState) => {
  const dependents = getState().outbox.entries.filter((entry) => entry.id !== parked.id && needsLeadOf(parked, entry));
  for (const entry of [...dependents, parked]) await dispatch(remove(entry));
};

export const discardOutbox = () => (_dispatch, getState) => removeEntriesOf(userIdOf(getState()));

/**
 * Saves `{ id, kind, leadId, leadName, fields }`. Gives the server's reply, or null once the change is safely queued,
 * and throws a refusal. The id of a parked entry replaces that entry.
 */
export const submit = (change) => async (dispatch, getState) => {
  const { entries } = getState().outbox;
  const earlier = entries.find(({ id }) => id === change.id);
  const position = Math.max(Date.now(), (entries.at(-1)?.position ?? 0) + 1);
  const entry = { userId: userIdOf(getState()), madeAt: new Date().toISOString(), position, ...earlier, ...change };
  if (earlier || sendable(entries).length > 0 || entries.some((other) => needsLeadOf(other, entry))) {
    await dispatch(enqueue(entry));
    return null;
  }

  // On the device first, so that it outlives an app that is closed while waiting.
  await writeEntry(entry);
  const { data, error } = await dispatch(send({ ...REQUESTS[entry.kind](entry), timeout: PATIENCE_MS }));
  // The lead may have been recalled while the note was typed. The server keeps a former owner's queued follow-up.
  if (entry.kind === 'followUp' && error?.status === 403) {
    const late = await dispatch(send(replayOf(entry)));
    if (late.data) return removeEntry(entry).then(() => late.data);
  }
  if (isPassing(error)) {
    if (userIdOf(getState()) === entry.userId) dispatch(stored(entry));
    return null;
  }
  await removeEntry(entry);
  if (error) throw error;
  return data;
};

export const useOutbox = () => useSelector((state) => state.outbox.entries);

/**
 * The lead with this id while it is still queued, with its queued edits laid over it. An edit is an entry of its own:
 * the server may hold the lead already, its reply lost, and would then ignore a changed copy.
 */
export function useUnsentLead(id) {
  const entries = useOutbox().filter(({ leadId, kind }) => leadId === id && kind !== 'followUp');
  if (!entries.some(({ kind }) => kind === 'lead')) return undefined;
  return Object.assign({ id, status: 'new' }, ...entries.map(({ fields }) => fields));
}

/** Gives `submit` for one kind of change. */
export function useSubmit(kind) {
  const dispatch = useDispatch();
  return (change) => dispatch(submit({ kind, ...change }));
}
