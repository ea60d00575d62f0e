const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** The app's tests talk to the real server, in a process of its own. */
module.exports = async () => {
  globalThis.testServer = fork(path.join(__dirname, '../../../server/testing/serve-world.js'));
  const [world] = await once(globalThis.testServer, 'message');
  process.env.TEST_WORLD = JSON.stringify(world);
};
