const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 15_000;
const UNAUTHORIZED = 4401;

/** Keeps a socket to the server open, with backoff. Gives `close`, and `reopen` for when the network has changed. */
export function keepSocketOpen({ server, token }, { onMessage, onUnauthorized }) {
  let socket, retry;
  let failures = 0;

  function open() {
    socket = new WebSocket(`${server.replace(/^http/, 'ws')}/events`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      failures = 0;
      onMessage(JSON.parse(data));
    };
    // A close follows every error, and the retry is arranged there.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (code === UNAUTHORIZED) onUnauthorized();
      // Spread out, so that every phone does not return in the same instant after a restart.
      retry = setTimeout(open, Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2));
      failures += 1;
    };
  }

  function close() {
    clearTimeout(retry);
    socket.onclose = socket.onmessage = null;
    socket.close();
  }

  // A socket from the old network can look open for minutes after it has died.
  function reopen() {
    close();
    failures = 0;
    open();
  }

  open();
  return { close, reopen };
}
