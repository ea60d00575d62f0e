import { after, DAY } from '../../../domain/calendar.js';
import { LINK_DAYS } from '../../../domain/quote.js';
import { clock } from '../../platform/clock.js';
import { insertRow } from '../../platform/database/rows.js';
import { digest, newSecret } from '../../platform/ids.js';

/** A new unguessable address for a `quote` or a `survey`, as `{ url, expiresAt }`. Only its digest is kept. */
export async function addCustomerLink(tx, kind, { id: refId, leadId }, publicUrl) {
  const token = newSecret();
  const expiresAt = after(clock.now(), LINK_DAYS * DAY);
  await insertRow(tx, 'customerLinks', { tokenDigest: digest(token), kind, leadId, refId, expiresAt });
  return { url: `${publicUrl}/shared/${kind}/${token}`, expiresAt };
}

export const findCustomerLink = (db, kind, token) =>
  db
    .selectFrom('customerLinks')
    .select(['refId', 'expiresAt'])
    .where((eb) => eb.and({ kind, tokenDigest: digest(token) }))
    .executeTakeFirst();
