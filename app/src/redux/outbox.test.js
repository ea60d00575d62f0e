import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { readCopy, saveCopy } from '../lib/deviceCopies';
import { randomId } from '../lib/randomId';
import { addUser, ask, password, server, sourceId } from '../testing/world';
import { discard, sendOutbox, submit } from './outbox';
import { signedIn, signedOut } from './session';
import { createStore, restoreDevice } from './store';

const reachServer = axios.request;
const cutOff = () => jest.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));
const loseReplies = () =>
  jest.spyOn(axios, 'request').mockImplementation(async (request) => {
    await reachServer(request);
    throw new Error('Network Error');
  });
const reconnect = () => axios.request.mockRestore?.();
afterEach(reconnect);

async function startApp() {
  const store = createStore();
  await store.dispatch(restoreDevice());
  return store;
}

async function signedInPhone() {
  const { token, ...profile } = await addUser('consultant');
  await AsyncStorage.clear();
  await AsyncStorage.setItem('session', JSON.stringify({ server, token, profile }));
  const list = async (url) => (await ask(token, 'GET', url)).items;
  return { store: await startApp(), token, user: profile.user, list };
}

function leadEntry(fields) {
  const id = randomId();
  return {
    id,
    kind: 'lead',
    leadId: id,
    leadName: 'Maya',
    fields: { name: 'Maya', phone: '2025550143', sourceId, ...fields },
  };
}
const changeTo = ({ leadId }, kind, fields) => ({ id: randomId(), kind, leadId, leadName: 'Maya', fields });
const followUpOf = (lead, note) => changeTo(lead, 'followUp', { type: 'call', note });
const entriesOf = (store) => store.getState().outbox.entries;

async function flush(store) {
  await waitFor(() => expect(store.getState().outbox.isSending).toBe(false));
  reconnect();
  await store.dispatch(sendOutbox());
}

test('entries made offline survive a restart and replay in order', async () => {
  const { store, list } = await signedInPhone();
  const lead = leadEntry();
  cutOff();
  const edits = ['First', 'Last'].map((model) => changeTo(lead, 'edit', { model }));
  for (const change of [lead, ...edits, followUpOf(lead, 'Rang')])
    expect(await store.dispatch(submit(change))).toBeNull();

  await flush(await startApp());
  expect(await list('/leads')).toMatchObject([{ id: lead.id, model: 'Last', status: 'following' }]);
  expect(entriesOf(await startApp())).toEqual([]);
});

test('a lost reply never acts twice', async () => {
  const { store, list } = await signedInPhone();
  const lead = leadEntry();
  for (const change of [lead, changeTo(lead, 'edit', { model: 'Van' }), followUpOf(lead, 'Rang')]) {
    loseReplies();
    await store.dispatch(submit(change));
    expect(entriesOf(store)).toHaveLength(1);
    await flush(store);
  }
  const types = (await list(`/leads/${lead.id}/timeline`)).map(({ type }) => type);
  expect(types.sort()).toEqual(['lead.created', 'lead.edited', 'lead.followed_up']);
  expect(await list('/tasks?done=false')).toHaveLength(1);
});

test('an edit of a queued lead holds even where the server had the lead already', async () => {
  const { store, list } = await signedInPhone();
  const lead = leadEntry();
  loseReplies();
  await store.dispatch(submit(lead));
  await store.dispatch(submit(changeTo(lead, 'edit', { name: 'Maya Patel' })));
  await flush(store);
  expect(await list('/leads')).toMatchObject([{ id: lead.id, name: 'Maya Patel' }]);
});

test('a refused lead is parked with its follow-ups, blocks no other, and can be fixed or discarded', async () => {
  const { store, list } = await signedInPhone();
  const [fixed, dropped, good] = [leadEntry({ phone: '1' }), leadEntry({ phone: '2' }), leadEntry()];
  cutOff();
  for (const lead of [fixed, dropped, good]) {
    await store.dispatch(submit(lead));
    await store.dispatch(submit(followUpOf(lead, lead.id)));
  }
  await flush(store);
  expect(entriesOf(store).map(({ refusal }) => refusal?.status)).toEqual([400, undefined, 400, undefined]);

  await store.dispatch(discard(entriesOf(store)[2]));
  await store.dispatch(submit({ ...fixed, fields: { ...fixed.fields, phone: '3125550100' } }));
  await waitFor(() => expect(entriesOf(store)).toEqual([]));
  expect((await list('/follow-ups')).map(({ note }) => note).sort()).toEqual([fixed.id, good.id].sort());
});

test('an expired sign-in clears the cache and keeps the queue, for its own user only', async () => {
  const { store, token, user } = await signedInPhone();
  saveCopy('/leads?[]', [{ name: 'Cached' }]);
  await ask(token, 'POST', '/auth/logout', {});
  await store.dispatch(submit(leadEntry()));
  expect([store.getState().session.token, readCopy('/leads?[]')]).toEqual([null, undefined]);

  store.dispatch(signedIn(await addUser('consultant')));
  expect(entriesOf(await startApp())).toEqual([]);
  store.dispatch(signedOut());
  const again = await ask(null, 'POST', '/auth/login', { account: user.account, password });
  store.dispatch(signedIn(again));
  await waitFor(() => expect(entriesOf(store)).toHaveLength(1));
  await flush(store);
  expect((await ask(again.token, 'GET', '/leads')).items).toHaveLength(1);
});

test('on a full device the cache gives way, and nothing is called queued unless it is stored', async () => {
  const { store } = await signedInPhone();
  saveCopy('/leads?[]', [{ name: 'Cached' }]);
  cutOff();
  const full = new Error('Full');
  AsyncStorage.setItem.mockRejectedValueOnce(full);
  await store.dispatch(submit(leadEntry()));
  expect(readCopy('/leads?[]')).toBeUndefined();

  AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await expect(store.dispatch(submit(leadEntry()))).rejects.toMatchObject({ code: 'no_room' });
  expect(entriesOf(await startApp())).toHaveLength(1);
});

test('an entry in an unknown format is left on the device and holds nothing up', async () => {
  const { user } = await signedInPhone();
  const stored = [
    [`outbox:${user.id}:newer`, '{"format":99}'],
    [`outbox:${user.id}:torn`, '{"form'],
  ];
  await AsyncStorage.multiSet(stored);
  const store = await startApp();
  expect(await store.dispatch(submit(leadEntry()))).toMatchObject({ name: 'Maya' });
  expect(await AsyncStorage.multiGet(stored.map(([key]) => key))).toEqual(stored);
});

test('the cache stays within its budget by dropping the oldest copies', async () => {
  await signedInPhone();
  for (let number = 0; number < 20; number += 1) saveCopy(`page ${number}`, 'x'.repeat(100_000));
  await startApp();
  expect([readCopy('page 0'), readCopy('page 19').length]).toEqual([undefined, 100_000]);
});
