import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { freePort } from '../../platform/free-port.js';
import { PASSWORD, worldForFile } from '../../testing/world.js';

const ROOT = new URL('../../../', import.meta.url);
const world = await worldForFile({ live: true });

test("the integration guide's commands lead from a key to a lead to a signed webhook", async () => {
  const guide = fs.readFileSync(new URL('docs/integrations.md', ROOT), 'utf8');
  const commands = [...guide.matchAll(/```sh\n(.*?)```/gs)].map(([, block]) => block).join('\n');
  const env = { PATH: process.env.PATH, FORECOURT: world.url, ACCOUNT: 'admin', PASSWORD, HOOK_PORT: await freePort() };
  // A failed command must not leave the receiver running.
  const script = `trap 'kill $(jobs -p) 2>/dev/null || true' EXIT\n${commands}`;
  const { stdout } = await promisify(execFile)('bash', ['-eo', 'pipefail', '-c', script], {
    cwd: ROOT,
    env,
    timeout: 60_000,
  });

  assert.equal(stdout.match(/"outcome":"created"/g).length, 2);
  assert.match(stdout, /Webhook: lead\.created cf-1/);
  assert.match(stdout, /"type":"lead\.lost"/);
});
