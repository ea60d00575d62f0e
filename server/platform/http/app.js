import { createRequire } from 'node:module';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import websocket from '@fastify/websocket';
import Fastify, { LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { sql } from 'kysely';
import { notFound } from '../errors.js';
import { requestSeconds } from '../metrics.js';
import { answerError } from './error-handler.js';
import { acceptJson } from './json.js';
import { addRoutes, PUBLIC } from './routes.js';
import { webApp } from './web-app.js';

const { version } = createRequire(import.meta.url)('../../../package.json');
const BODY_LIMIT_BYTES = 1024 * 1024;
// Long enough for the largest upload from a phone. Without it a sender that stalls keeps its buffers for ever.
const REQUEST_TIMEOUT_MS = 300_000;

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      // TLS belongs to the proxy, and a trial on a local network has none.
      upgradeInsecureRequests: null,
    },
  },
};

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Forecourt', version },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

const serviceRoutes = (app) => [
  {
    method: 'GET',
    url: '/health',
    access: PUBLIC,
    summary: 'Answers 200 when the server and its database are ready',
    read: (db) => sql`select 1`.execute(db).then(() => ({ status: 'ok' })),
  },
  { method: 'GET', url: '/openapi.json', access: PUBLIC, summary: 'This document', read: async () => app.swagger() },
];

/** Logs the route's pattern, never its address: paths and queries hold names, phones, codes and tokens. */
function logRequest(request, reply, done) {
  const { method, routeOptions, caller } = request;
  const [route, status, ms] = [routeOptions.url ?? 'unknown', reply.statusCode, reply.elapsedTime];
  requestSeconds.observe({ method, route, status }, ms / 1000);
  request.log.info({ method, route, status, ms: Math.round(ms), caller: caller?.id }, 'request');
  done();
}

/** Builds the HTTP app from the features, without listening. */
export async function buildApp(features, context) {
  const app = Fastify({
    loggerInstance: context.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.config.trustProxy,
    frameworkErrors: answerError,
    routerOptions: { maxParamLength: 1000 },
  });
  app.decorateRequest('caller', null).decorateRequest('prepared', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound('address'), request, reply));
  app.addHook('onResponse', logRequest);

  acceptJson(app);

  // Helmet's Fastify plugin would build the policy again for each request.
  const secure = helmet(SECURITY_HEADERS);
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, done));
  // Tokens travel in a header, never a cookie, so another origin gains nothing.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  await app.register(rateLimit, { global: false });
  await app.register(websocket, { options: { maxPayload: 4096 } });
  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  await app.register(swaggerUi, { routePrefix: '/docs' });
  await app.register(webApp);

  const authenticators = features.flatMap((feature) => feature.authenticate ?? []);
  for (const { name, routes, setUp } of [{ name: 'service', routes: serviceRoutes(app) }, ...features]) {
    await app.register(async (scope) => {
      await setUp?.(scope, context);
      addRoutes(scope, routes, { tag: name, context, authenticators });
    });
  }
  return app;
}
