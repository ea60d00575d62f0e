import { servePages } from '../../platform/http/public-pages.js';
import { acceptUploads } from '../../platform/spreadsheets/upload.js';
import { serveEditor } from './editor-page.js';
import { publicRoutes } from './public-routes.js';
import { cardRoutes, contentRoutes } from './routes.js';

export default {
  name: 'library',
  routes: [...contentRoutes, ...cardRoutes, ...publicRoutes],
  async setUp(scope) {
    await acceptUploads(scope);
    await servePages(scope);
    await serveEditor(scope);
  },
};
