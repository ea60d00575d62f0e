import { randomBytes } from 'node:crypto';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';

export const newSigningSecret = () => `whsec_${randomBytes(32).toString('base64')}`;

/** Signatures carry wall-clock time, not business time: the other side checks them against its own clock. */
export function signedHeaders(secret, id, body) {
  const now = new Date();
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(now / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, now, body),
  };
}

/** Whether `body` was signed with the secret within the last five minutes. */
export function isSignedWith(secret, body, headers) {
  try {
    new Webhook(secret).verify(body, headers);
    return true;
  } catch (error) {
    if (error instanceof WebhookVerificationError) return false;
    throw error;
  }
}
