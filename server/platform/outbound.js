import { lookup } from 'node:dns/promises';
import http from 'node:http';
import https from 'node:https';
import { BlockList, isIP } from 'node:net';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { invalid } from './errors.js';
import { signedHeaders } from './signatures.js';

const TIMEOUT_MS = 10_000;
// Under the five seconds after which many servers close an idle connection, so that no post is lost to that race.
const IDLE_MS = 4000;
const REPLY_LIMIT_BYTES = 64 * 1024;
const HEADERS = { 'content-type': 'application/json', 'user-agent': 'Forecourt' };
const PRIVATE_HINT = 'This is a private address. Use a public one, or start the server with ALLOW_PRIVATE_URLS=1';

const PRIVATE_RANGES = new BlockList();
for (const range of [
  '0.0.0.0/8',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '224.0.0.0/3',
  '::/127',
  'fc00::/7',
  'fe80::/10',
]) {
  const [start, bits] = range.split('/');
  PRIVATE_RANGES.addSubnet(start, Number(bits), `ipv${isIP(start)}`);
}

const isPrivateHost = (host) =>
  isIP(host) ? PRIVATE_RANGES.check(host, `ipv${isIP(host)}`) : /(^|\.)localhost\.?$/i.test(host);

/** Gives the response once its status has come. The time limit runs on until its body has too. */
const post = (address, body, options) =>
  new Promise((resolve, reject) => {
    const request = (address.protocol === 'https:' ? https : http).request(address, { method: 'POST', ...options });
    const timer = setTimeout(() => request.destroy(new Error('No answer in time')), TIMEOUT_MS);
    request
      .on('response', resolve)
      .on('error', reject)
      .on('close', () => clearTimeout(timer))
      .end(body);
  });

/** The start of a reply. A long one is cut off, since its status has already said what matters. */
async function startOf(stream) {
  const chunks = [];
  let length = 0;
  for await (const chunk of stream) {
    chunks.push(chunk);
    if ((length += chunk.length) >= REPLY_LIMIT_BYTES) break;
  }
  return Buffer.concat(chunks).toString().replaceAll('\0', '');
}

/** Calls to addresses that an admin entered. Private addresses are refused unless allowed; redirects never followed. */
export function createOutbound({ allowPrivateUrls }) {
  const [HttpAgent, HttpsAgent] = allowPrivateUrls
    ? [http.Agent, https.Agent]
    : [RequestFilteringHttpAgent, RequestFilteringHttpsAgent];
  const reuse = { keepAlive: true, timeout: IDLE_MS };
  const agents = { 'http:': new HttpAgent(reuse), 'https:': new HttpsAgent(reuse) };
  const isRefused = (host) => !allowPrivateUrls && isPrivateHost(host.replace(/^\[|\]$/g, ''));

  function checkHost(field, host) {
    if (isRefused(host)) throw invalid({ [field]: PRIVATE_HINT });
  }

  return {
    /** Posts JSON signed as a Standard Webhook. Never throws: gives `{ ok, status, reply }`, with status null if unanswered. */
    async postSigned({ url, secret, id, payload }) {
      const body = JSON.stringify(payload);
      try {
        const address = new URL(url);
        const headers = { ...HEADERS, ...signedHeaders(secret, id, body) };
        const response = await post(address, body, { agent: agents[address.protocol], headers });
        const status = response.statusCode;
        const reply = await startOf(response).catch((error) => error.message);
        return { ok: status >= 200 && status < 300, status, reply };
      } catch (error) {
        return { ok: false, status: null, reply: error.message || error.code };
      }
    },

    /** These tell a form at once of a plainly private address. Where a name leads is checked at each connection. */
    checkHost,
    checkAddress: (field, url) => url && checkHost(field, new URL(url).hostname),

    /** The IP address to connect to, for a protocol other than HTTP. */
    async resolve(host) {
      const { address } = await lookup(host);
      if (isRefused(address)) throw new Error(PRIVATE_HINT);
      return address;
    },

    close: () => Object.values(agents).forEach((agent) => agent.destroy()),
  };
}

/** The wait before another try: 5 seconds after the first failure, doubling up to `longestMs`. */
export const retryDelayMs = (failures, longestMs) => Math.min(5000 * 2 ** (failures - 1), longestMs);
