import contentDisposition from 'content-disposition';
import { z } from 'zod';
import { text } from '../../../domain/schemas/fields.js';
import { sendNotice, sendPage } from '../../platform/http/public-pages.js';
import { PUBLIC } from '../../platform/http/routes.js';
import { sendFile } from '../files/files.js';
import { cardPath, findSharedCard, findSharedItem, itemPath, writeVCard } from './sharing.js';

/** A route that opens without sign-in. `answer(context, reply, shared)` gets what `find` found at the link. */
const atLink = ({ url, summary, find, answer }) => ({
  method: 'GET',
  url,
  access: PUBLIC,
  summary,
  params: z.object({ token: text(1000) }),
  async handle(context, { params }, reply) {
    const shared = await find(context.db, params.token);
    if (shared) return answer(context, reply, shared);
    return sendNotice(reply.code(404), 'This link no longer works', 'Ask whoever sent it for a new one.');
  },
});

const ofCard = (suffix) => ({ url: cardPath(':token') + suffix, find: findSharedCard });
const ofItem = (suffix) => ({ url: itemPath(':token') + suffix, find: findSharedItem });

export const publicRoutes = [
  {
    ...ofCard(''),
    summary: 'A business card, as a page',
    answer: ({ config }, reply, card) =>
      sendPage(reply, 'features/library/pages/card', {
        title: card.name,
        description: card.storeName,
        image: card.photoId && `${config.publicUrl}${card.path}/photo`,
        card,
      }),
  },
  {
    ...ofCard('/photo'),
    summary: "A business card's photo",
    answer: ({ db }, reply, card) => sendFile(db, reply, card.photoId),
  },
  {
    ...ofCard('/contact.vcf'),
    summary: 'A business card, as a vCard',
    answer: async ({ db, config }, reply, card) =>
      reply
        .type('text/vcard; charset=utf-8')
        .headers({ 'content-disposition': contentDisposition('contact.vcf'), 'cache-control': 'no-store' })
        .send(await writeVCard(db, card, config.publicUrl)),
  },
  {
    ...ofItem(''),
    summary: 'A shared library item, as a page',
    answer: ({ config }, reply, item) =>
      sendPage(reply, 'features/library/pages/item', {
        title: item.title,
        description: item.summary,
        image: item.fileType?.startsWith('image/') && `${config.publicUrl}${item.path}/file`,
        item,
      }),
  },
  {
    ...ofItem('/file'),
    summary: "A shared library item's file",
    answer: ({ db }, reply, item) => sendFile(db, reply, item.fileId, { name: item.fileName }),
  },
].map(atLink);
