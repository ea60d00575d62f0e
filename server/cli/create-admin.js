import { text } from 'node:stream/consumers';
import { adminSchema } from '../../domain/schemas/accounts.js';
import { readConfig } from '../platform/config.js';
import { parseOrRefuse } from '../platform/errors.js';
import { perform } from './operations.js';

export async function createAdmin({ account, name }) {
  if (process.stdin.isTTY) console.error('Type the password, then Enter and Ctrl-D:');
  const [password] = (await text(process.stdin)).split(/\r?\n/);
  const admin = await perform(readConfig(), 'createAdmin', parseOrRefuse(adminSchema, { account, name, password }));
  console.log(`${admin.account} can now sign in as an admin.`);
}
