import { apiClient } from '../demo/client.js';

/** `apiClient` for a server in another process. */
export function remoteClient(address, token) {
  async function inject({ method, url, payload, headers }) {
    const isJson = payload !== undefined && [Object, Array].includes(payload.constructor);
    const response = await fetch(address + url, {
      method,
      headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
      body: isJson ? JSON.stringify(payload) : payload,
    });
    const rawPayload = Buffer.from(await response.arrayBuffer());
    const body = rawPayload.toString();
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      rawPayload,
      body,
      json: () => JSON.parse(body),
    };
  }
  return apiClient({ inject }, token);
}
