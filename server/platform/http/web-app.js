import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { Refusal } from '../errors.js';

const WEB_BUILD = fileURLToPath(new URL('../../../web/', import.meta.url));
const UNHASHED_FILES = ['favicon.ico', 'service-worker.js'];

/** Serves the web build under `/app/`. Any path that is not a file is a screen, and gets the app. */
export async function webApp(app) {
  await app.register(fastifyStatic, {
    root: WEB_BUILD,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  const hidden = { schema: { hide: true } };
  for (const url of ['/', '/app']) app.get(url, hidden, (_request, reply) => reply.redirect('/app/'));

  app.get('/app/*', hidden, (request, reply) => {
    const file = request.params['*'];
    // Metro puts a hash of the content in these files' names.
    if (/^(_expo|assets)\//.test(file)) return reply.sendFile(file, { maxAge: '1y', immutable: true });
    if (!existsSync(path.join(WEB_BUILD, 'index.html'))) {
      throw new Refusal(404, 'not_built', 'The web app is not built. Run: npm run prepare');
    }
    return reply.sendFile(UNHASHED_FILES.includes(file) ? file : 'index.html');
  });
}
