#!/usr/bin/env node
import { program } from 'commander';
import { Refusal, UsageError } from '../server/platform/errors.js';

/** A command's code loads only when it runs, so that help and refusals are quick. */
const from =
  (file, name) =>
  async (...args) =>
    (await import(`../server/cli/${file}.js`))[name](...args);

program.name('forecourt').description('Lead management for a carmaker and its dealers');

program.command('serve').description('run the server').action(from('serve', 'serve'));

program
  .command('demo')
  .description('run a made-up dealer network, in a folder of its own')
  .action(from('demo', 'demo'));

program
  .command('create-admin')
  .description("create an admin, or reset that admin's password; the password is read from standard input")
  .requiredOption('--account <account>')
  .requiredOption('--name <name>')
  .action(from('create-admin', 'createAdmin'));

program
  .command('backup')
  .description('write all data and files to one file; works while the server runs')
  .argument('<file>')
  .action(from('backup', 'backup'));

program
  .command('restore')
  .description('load a backup into either engine; the server must be stopped')
  .argument('<file>')
  .option('--force', 'replace the data that is there')
  .action(from('backup', 'restore'));

program
  .command('stand-in')
  .description('run the stand-in robot and work number provider')
  .option('--port <port>', 'where to listen', '4100')
  .option('--secret <secret...>', 'the secret of each package that points here')
  .option('--delay <ms>', 'how long a call takes', '1500')
  .action(from('stand-in', 'standIn'));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof UsageError || error instanceof Refusal ? error.message : error);
  process.exit(1);
}
