import http from 'node:http';
import https from 'node:https';
import axios from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { signedHeaders } from './signatures.js';

const TIMEOUT_MS = 10_000;
const REPLY_LIMIT_BYTES = 64 * 1024;

/** Calls to addresses that an admin entered. Private addresses are refused unless allowed; redirects never followed. */
export function createOutbound({ allowPrivateUrls }) {
  const [HttpAgent, HttpsAgent] = allowPrivateUrls
    ? [http.Agent, https.Agent]
    : [RequestFilteringHttpAgent, RequestFilteringHttpsAgent];
  const agents = { httpAgent: new HttpAgent({ keepAlive: true }), httpsAgent: new HttpsAgent({ keepAlive: true }) };
  const client = axios.create({
    ...agents,
    proxy: false,
    maxRedirects: 0,
    maxContentLength: REPLY_LIMIT_BYTES,
    responseType: 'text',
    validateStatus: null,
  });

  return {
    /** Posts JSON signed as a Standard Webhook. Never throws: gives `{ ok, status, reply }`, with status null if unanswered. */
    async postSigned({ url, secret, id, payload }) {
      const body = JSON.stringify(payload);
      try {
        const { status, data } = await client.post(url, body, {
          headers: { 'content-type': 'application/json', ...signedHeaders(secret, id, body) },
          signal: AbortSignal.timeout(TIMEOUT_MS),
        });
        return { ok: status >= 200 && status < 300, status, reply: data };
      } catch (error) {
        return { ok: false, status: null, reply: axios.isCancel(error) ? 'No answer in time' : error.message };
      }
    },
    close: () => Object.values(agents).forEach((agent) => agent.destroy()),
  };
}

/** The wait before another try: 5 seconds after the first failure, doubling up to `longestMs`. */
export const retryDelayMs = (failures, longestMs) => Math.min(5000 * 2 ** (failures - 1), longestMs);
