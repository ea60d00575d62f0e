import { once } from 'node:events';
import WebSocket from 'ws';
import { eventually } from './waiting.js';

/** A signed-in socket that keeps what it is pushed. */
export async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/events`);
  const messages = [];
  socket.on('message', (text) => messages.push(JSON.parse(text)));
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));

  const received = (type, matches = () => true) =>
    eventually(() => messages.find((message) => message.type === type && matches(message.data)), `a ${type} message`);
  await received('ready');
  return { messages, received, closed, close: () => socket.close() };
}
