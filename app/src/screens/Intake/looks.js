export const OUTCOME_TONES = { created: 'green', merged: 'blue', repeated: 'grey', rejected: 'red', test: 'purple' };
export const DELIVERY_TONES = { pending: 'orange', delivered: 'green', failed: 'red' };
export const IMPORT_TONES = {
  checking: 'blue',
  preview: 'orange',
  running: 'blue',
  done: 'green',
  failed: 'red',
  cancelled: 'grey',
};
export const HEALTH_TONES = {
  paused: 'grey',
  mailboxFailing: 'red',
  webhookFailing: 'red',
  quiet: 'orange',
  revoked: 'grey',
  live: 'green',
};

export const isUnderWay = ({ status }) => ['checking', 'running'].includes(status);

/** The one thing that most needs saying about an integration. */
export function healthOf({ paused, mailbox, isWebhookFailing, isQuiet, keyEnding }) {
  if (paused) return 'paused';
  if (mailbox?.problem) return 'mailboxFailing';
  if (isWebhookFailing) return 'webhookFailing';
  if (isQuiet) return 'quiet';
  return keyEnding || mailbox ? 'live' : 'revoked';
}
