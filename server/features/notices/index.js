import { createSocketHub } from './sockets.js';

export default {
  name: 'notices',
  routes: [],
  setUp(app, context) {
    app.get('/events', { websocket: true, schema: { hide: true } }, createSocketHub(context));
  },
};
