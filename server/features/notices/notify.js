import { clock } from '../../platform/clock.js';
import { distinct } from '../../platform/collections.js';
import { insertRows } from '../../platform/database/rows.js';
import { signalAfterCommit } from '../../platform/database/transaction.js';

export const PUSH = 'push';

/** Sends `{ to: audiences, type, data }` messages to open sockets once the transaction commits. */
export function push(tx, messages) {
  if (messages.length > 0) signalAfterCommit(tx, PUSH, messages);
}

/** Tells open screens that what they show may be out of date. */
export const pushRefresh = (tx, audiences) => push(tx, [{ to: distinct(audiences), type: 'refresh', data: {} }]);

/** Pushes the messages and also keeps them in the audiences' inboxes. */
export async function notify(tx, messages) {
  const at = clock.now();
  const rows = messages.flatMap(({ to, type, data }) =>
    to.map((audience) => ({ audience, type, leadId: data.leadId, data, at })),
  );
  await insertRows(tx, 'notices', rows);
  push(tx, messages);
}
