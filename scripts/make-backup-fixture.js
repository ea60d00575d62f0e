// Backs up the demo's made-up network as the fixture that every later schema must restore. Run it once a release.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { makeHistory } from '../server/demo/history.js';
import { writeBackup } from '../server/features/upkeep/backup.js';
import { readConfig } from '../server/platform/config.js';
import { createServer } from '../server/server.js';

const { version } = createRequire(import.meta.url)('../package.json');
const file = fileURLToPath(new URL(`../server/testing/backups/${version}.backup`, import.meta.url));
const config = readConfig({ PUBLIC_URL: 'http://127.0.0.1:4000', ALLOW_PRIVATE_URLS: '1', LOG_LEVEL: 'error' });
const server = await createServer({ ...config, inMemory: true });
await makeHistory(server);
console.log(`Wrote ${await writeBackup(server.context.db, file)} rows to ${file}`);
await server.close();
