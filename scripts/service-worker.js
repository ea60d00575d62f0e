import { generateSW } from 'workbox-build';

/** No screen has this address. Under its own name, Workbox would serve the kept page for `/app/` even online. */
const KEPT_PAGE = 'kept-page';

/** A proxy's error page means that the server is down. This is copied into the worker as text. */
const failWithServer = {
  fetchDidSucceed: async ({ response }) => (response.status >= 500 ? Promise.reject(new Error('Down')) : response),
};

/**
 * Writes the worker that lets the web app in `folder` open with no connection. The page always comes from the server
 * when that answers, and names its files by their content, so a new release shows on the very next load.
 */
export const writeServiceWorker = (folder) =>
  generateSW({
    swDest: `${folder}/service-worker.js`,
    globDirectory: folder,
    globPatterns: ['_expo/**/*.js', 'assets/**/*.{ttf,png}'],
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    templatedURLs: { [KEPT_PAGE]: ['index.html'] },
    maximumFileSizeToCacheInBytes: 10_000_000,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    skipWaiting: true,
    clientsClaim: true,
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: {
          precacheFallback: { fallbackURL: KEPT_PAGE },
          plugins: [failWithServer],
        },
      },
    ],
  });
