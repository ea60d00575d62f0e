import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { after, DAY } from '../../../domain/calendar.js';
import { clock } from '../clock.js';
import { lockName } from '../database/transaction.js';
import { conflict } from '../errors.js';

const KEPT_FOR_MS = 7 * DAY;

// A reply may hold a secret that is shown once, so it is stored under a key that only its caller can give again.
function seal(key, reply) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  const sealed = Buffer.concat([cipher.update(JSON.stringify(reply)), cipher.final()]);
  return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64');
}

function unseal(key, text) {
  const bytes = Buffer.from(text, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, 12)).setAuthTag(bytes.subarray(12, 28));
  return JSON.parse(Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]));
}

/** Runs `write()` once for a request's `Idempotency-Key`. A repeat gets the first reply, saved in the same commit. */
export async function onceForKey(tx, request, write) {
  const key = request.headers['idempotency-key'];
  if (!key || !request.caller) return write();

  const derive = (text) => createHmac('sha256', `${request.caller.id} ${key}`).update(text).digest();
  const id = derive('id').toString('base64url');
  const fingerprint = derive(JSON.stringify([request.method, request.url, request.body])).toString('base64url');

  await lockName(tx, id);
  const first = await tx.selectFrom('idempotentReplies').selectAll().where('id', '=', id).executeTakeFirst();
  if (first?.fingerprint === fingerprint) return unseal(derive('reply'), first.reply);
  if (first) throw conflict('idempotency_key_reused', 'This Idempotency-Key was used for a different request');

  const reply = await write();
  const expiresAt = after(clock.now(), KEPT_FOR_MS);
  await tx
    .insertInto('idempotentReplies')
    .values({ id, fingerprint, reply: seal(derive('reply'), reply), expiresAt })
    .execute();
  return reply;
}

export const forgetOldReplies = {
  name: 'forget-old-replies',
  everyMs: 600_000,
  async run({ db }) {
    await db.deleteFrom('idempotentReplies').where('expiresAt', '<', clock.now()).execute();
  },
};
