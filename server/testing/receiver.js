import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { after } from 'node:test';

/**
 * A webhook receiver on loopback that keeps its `requests`. Set `respond(response)` to answer other than 200.
 * It closes with the test that opened it.
 */
export async function openReceiver() {
  const receiver = { requests: [], respond: (response) => response.end('ok') };
  const server = http.createServer(async (request, response) => {
    const body = await text(request);
    receiver.requests.push({ headers: request.headers, body, payload: JSON.parse(body) });
    receiver.respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  after(() => server.close().closeAllConnections());
  return Object.assign(receiver, { url: `http://127.0.0.1:${server.address().port}/hook` });
}
