import { insertRow } from '../../platform/database/rows.js';
import { digest, newSecret } from '../../platform/ids.js';

/** A new unguessable address for a `quote` or a `survey`. Only its digest is kept. */
export async function addCustomerLink(tx, kind, record, publicUrl) {
  const token = newSecret();
  await insertRow(tx, 'customerLinks', { tokenDigest: digest(token), kind, leadId: record.leadId, refId: record.id });
  return `${publicUrl}/shared/${kind}/${token}`;
}

/** The id of the record that a link leads to, if it leads anywhere. */
export async function linkedId(db, kind, token) {
  const link = await db
    .selectFrom('customerLinks')
    .select('refId')
    .where((eb) => eb.and({ kind, tokenDigest: digest(token) }))
    .executeTakeFirst();
  return link?.refId;
}
