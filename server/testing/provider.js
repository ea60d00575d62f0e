import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { signedHeaders } from '../platform/signatures.js';

export const PACKAGE_TERMS = {
  kind: 'robot',
  storeId: null,
  paidBy: 'manufacturer',
  numbers: 2,
  minutes: 1000,
  seats: 5,
  sms: 100,
  validFrom: '2020-01-01',
  validTo: '2099-01-01',
};

/**
 * A provider on loopback that a test steers. It keeps what it is sent in `requests` and answers with the status that
 * `statusFor(request)` gives, 202 at first. It reports only when told to, and never keeps the process alive.
 */
export async function openProvider(world) {
  const secrets = new Map();
  const server = http.createServer(async (incoming, response) => {
    const request = await json(incoming);
    provider.requests.push(request);
    response.writeHead(await provider.statusFor(request)).end();
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  server.on('connection', (socket) => socket.unref());

  const provider = {
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
    statusFor: () => 202,
    requestsFor: ({ phone }) => provider.requests.filter((request) => request.phone === phone),

    async addPackage(fields) {
      const bought = await world.admin.post('/packages', { ...PACKAGE_TERMS, providerUrl: provider.url, ...fields });
      secrets.set(`/providers/${bought.id}/results`, bought.secret);
      return bought;
    },

    /** Posts a signed report on a request, and gives `{ status, body }`. */
    report({ callId, callbackUrl }, fields, sign = signedHeaders) {
      const path = new URL(callbackUrl).pathname;
      const body = JSON.stringify({ callId, ...fields });
      const headers = { 'content-type': 'application/json', ...sign(secrets.get(path), callId, body) };
      return world.as().send('POST', path, body, headers);
    },
  };
  return provider;
}
