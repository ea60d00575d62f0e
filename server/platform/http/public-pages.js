import { fileURLToPath } from 'node:url';
import formBody from '@fastify/formbody';
import view from '@fastify/view';
import { Eta } from 'eta';

const SERVER_FOLDER = fileURLToPath(new URL('../../', import.meta.url));

/** A feature's `setUp`, for routes that answer a browser with a page or read its forms. */
export async function servePages(scope) {
  await scope.register(formBody);
  await scope.register(view, {
    engine: { eta: new Eta() },
    root: SERVER_FOLDER,
    viewExt: 'eta',
    layout: 'platform/http/pages/layout.eta',
    production: true,
  });
}

/** Renders the template at `server/<template>.eta` inside the layout. `data.title` names the page. */
export function sendPage(reply, template, data) {
  // The address is the secret, so nothing may keep or index the page.
  return reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' }).viewAsync(`${template}.eta`, data);
}

export const sendNotice = (reply, title, text) => sendPage(reply, 'platform/http/pages/notice', { title, text });

/** A route's `prepare`, for one that makes links. */
export const publicUrl = ({ config }) => config.publicUrl;
