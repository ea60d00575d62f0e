// The server for tests that run in another process. It ends when they disconnect.
import { openWorld, PASSWORD } from './world.js';

const world = await openWorld({ live: true });
process.send({ server: world.url, adminToken: world.admin.token, sourceId: world.source.id, password: PASSWORD });
process.once('disconnect', () => world.close().then(() => process.exit()));
