import { createRequire } from 'node:module';
import path from 'node:path';
import fastifyStatic from '@fastify/static';

const QUILL = path.join(path.dirname(createRequire(import.meta.url).resolve('quill/package.json')), 'dist');

/** Serves the article editor, which the app shows in a web view. It holds no data, and loads nothing from outside. */
export const serveEditor = (app) =>
  app.register(fastifyStatic, {
    prefix: '/article-editor/',
    root: [path.join(import.meta.dirname, 'editor'), QUILL],
    decorateReply: false,
  });
