import axios from 'axios';

const TIMEOUT_MS = 15_000;

const NEEDS_CONNECTION = { status: 0, code: 'offline', message: 'Needs connection' };

/**
 * The one way to the server. Gives `{ data }`, or `{ error }` with the server's refusal and its `status`.
 * Anything but Forecourt's own answer, such as a time-out or a proxy's error page, is `NEEDS_CONNECTION`.
 */
export async function callServer({ server, token }, { method = 'GET', url, params, body, headers, ...options }) {
  try {
    const { data } = await axios.request({
      baseURL: server,
      method,
      url,
      params,
      data: body,
      timeout: TIMEOUT_MS,
      headers: { ...(token && { Authorization: `Bearer ${token}` }), ...headers },
      ...options,
    });
    return { data };
  } catch ({ response }) {
    return { error: response?.data?.code ? { ...response.data, status: response.status } : NEEDS_CONNECTION };
  }
}
