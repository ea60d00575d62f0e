import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { eventually } from './waiting.js';

const COMMAND = fileURLToPath(new URL('../../bin/forecourt.js', import.meta.url));

/** Runs `forecourt` in a process of its own, with only the given settings. */
export function runCommand(args, env = {}, input = '') {
  const child = spawn(process.execPath, [COMMAND, ...args], { env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  child.stdin.end(input);
  const finished = once(child, 'close').then(([code]) => ({ code, output }));

  return {
    finished,
    output: () => output,
    /** The first group of the pattern, once the command has printed it. */
    async printed(pattern) {
      const match = await eventually(() => pattern.exec(output) ?? child.exitCode !== null, `output like ${pattern}`);
      if (match === true) throw new Error(`The command ended with: ${output}`);
      return match[1];
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}
