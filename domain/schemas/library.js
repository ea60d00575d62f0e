import { z } from 'zod';
import { oneOf, optionalText, pageQuery, requiredText, text } from './fields.js';

export const CONTENT_KINDS = ['material', 'poster', 'article'];
export const MAX_FILE_MB = 25;

const PICTURES = ['image/jpeg', 'image/png', 'image/webp'];
const OFFICE = ['wordprocessingml.document', 'spreadsheetml.sheet', 'presentationml.presentation'];

/** The files that each kind may hold. An article's is its cover picture. */
export const FILE_TYPES = {
  material: [
    ...PICTURES,
    'application/pdf',
    'video/mp4',
    'application/zip',
    ...OFFICE.map((type) => `application/vnd.openxmlformats-officedocument.${type}`),
  ],
  poster: PICTURES,
  article: PICTURES,
};

const contentFields = z.object({ title: requiredText(200), summary: optionalText(500), body: optionalText(200_000) });

export const contentSchema = contentFields
  .extend({ kind: oneOf(CONTENT_KINDS) })
  .refine(({ kind, body }) => kind !== 'article' || body, { path: ['body'], error: 'Required' })
  .refine(({ kind, body }) => kind === 'article' || !body, { path: ['body'], error: 'Only an article has a body' });

export const contentChanges = contentFields.partial();

export const contentQuery = pageQuery.extend({ kind: oneOf(CONTENT_KINDS).optional(), q: text(100).optional() });

export const cardSchema = z.object({ title: optionalText(100), phone: optionalText(40), intro: optionalText(1000) });
