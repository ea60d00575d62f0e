import { authenticateUser, SIGN_INS_ENDED } from '../accounts/sign-ins.js';
import { audiencesOf } from './audiences.js';
import { PUSH } from './notify.js';

const GREETING_TIMEOUT_MS = 10_000;
const HEARTBEAT_MS = 30_000;
const BACKLOG_LIMIT_BYTES = 4 * 1024 * 1024;
const UNAUTHORIZED = 4401;
const TRY_AGAIN = 1013;

const tokenAudience = (tokenDigest) => `token:${tokenDigest}`;

function tokenIn(greeting) {
  try {
    return String(JSON.parse(greeting).token);
  } catch {
    return '';
  }
}

/** Keeps this process's sockets by audience, and gives the function that takes a new one in. */
export function createSocketHub({ db, signals, log }) {
  const socketsByAudience = new Map();
  const socketsOf = (audiences) =>
    new Set(audiences.flatMap((audience) => [...(socketsByAudience.get(audience) ?? [])]));

  signals.on(PUSH, (messages) => {
    for (const { to, type, data } of messages) {
      const text = JSON.stringify({ type, data });
      // A phone that cannot keep up reconnects and refetches, which costs less than its backlog.
      for (const socket of socketsOf(to))
        socket.bufferedAmount > BACKLOG_LIMIT_BYTES ? socket.terminate() : socket.send(text);
    }
  });
  signals.on(SIGN_INS_ENDED, (digests) =>
    socketsOf(digests.map(tokenAudience)).forEach((socket) => socket.close(UNAUTHORIZED)),
  );
  signals.on('gap', () => socketsOf([...socketsByAudience.keys()]).forEach((socket) => socket.close(TRY_AGAIN)));

  function join(socket, audience) {
    socketsByAudience.set(audience, (socketsByAudience.get(audience) ?? new Set()).add(socket));
    socket.once('close', () => {
      const sockets = socketsByAudience.get(audience);
      sockets.delete(socket);
      if (sockets.size === 0) socketsByAudience.delete(audience);
    });
  }

  async function greet(socket, greeting) {
    const caller = await authenticateUser(db, tokenIn(greeting));
    if (!caller) return socket.close(UNAUTHORIZED);
    if (socket.readyState !== socket.OPEN) return;
    for (const audience of [...audiencesOf(caller), tokenAudience(caller.tokenDigest)]) join(socket, audience);
    socket.send(JSON.stringify({ type: 'ready' }));
  }

  return (socket) => {
    let isAlive = true;
    const silence = setTimeout(() => socket.close(UNAUTHORIZED), GREETING_TIMEOUT_MS);
    const heartbeat = setInterval(() => {
      if (!isAlive) return socket.terminate();
      isAlive = false;
      socket.ping();
    }, HEARTBEAT_MS);

    socket.on('pong', () => (isAlive = true));
    socket.once('close', () => [silence, heartbeat].forEach(clearTimeout));
    socket.once('message', (greeting) => {
      clearTimeout(silence);
      greet(socket, greeting).catch((err) => {
        log.warn({ err }, 'A socket could not be signed in');
        socket.close(TRY_AGAIN);
      });
    });
  };
}
