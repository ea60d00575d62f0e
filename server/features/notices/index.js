import { z } from 'zod';
import { STAFF } from '../../../domain/roles.js';
import { pageQuery, wholeNumber } from '../../../domain/schemas/fields.js';
import { countUnread, forgetOldNotices, listNotices, markRead } from './inbox.js';
import { createSocketHub } from './sockets.js';

const routes = [
  {
    method: 'GET',
    url: '/notices',
    access: STAFF,
    summary: 'Your inbox, newest first',
    query: pageQuery,
    read: (db, { caller, query }) => listNotices(db, caller, query),
  },
  {
    method: 'GET',
    url: '/notices/unread',
    access: STAFF,
    summary: 'Count your unread notices, up to 100',
    read: (db, { caller }) => countUnread(db, caller),
  },
  {
    method: 'POST',
    url: '/notices/read',
    access: STAFF,
    summary: 'Mark your notices as read, up to the given one',
    body: z.object({ upToId: wholeNumber(1, Number.MAX_SAFE_INTEGER) }),
    write: (tx, { caller, body }) => markRead(tx, caller, body.upToId),
  },
];

export default {
  name: 'notices',
  routes,
  jobs: [forgetOldNotices],
  setUp(app, context) {
    app.get('/events', { websocket: true, schema: { hide: true } }, createSocketHub(context));
  },
};
