// Runs the named suites, or all of them: server (with the domain), app, browser.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { CHROMIUM } from '../e2e/support/chromium.js';

process.chdir(path.join(import.meta.dirname, '..'));

const passes = (args, options) => spawnSync(process.execPath, args, { stdio: 'inherit', ...options }).status === 0;

function nodeTests(folders, concurrency) {
  const files = folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((file) => path.join(folder, file)),
  );
  return passes([
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${concurrency}`,
    ...files.filter((file) => file.endsWith('.test.js')),
  ]);
}

const SUITES = {
  server: () => nodeTests(['domain', 'server'], availableParallelism()),
  app: () => passes(['../node_modules/jest/bin/jest.js'], { cwd: 'app' }),
  browser() {
    if (CHROMIUM) return nodeTests(['e2e'], Math.max(2, availableParallelism() - 1));
    console.log('\nThe browser tests did not run: Chromium is not on PATH. Install it, or set CHROMIUM to its path.');
    return !process.env.CI;
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const failed = chosen.filter((suite) => !SUITES[suite]());
if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exit(1);
}
