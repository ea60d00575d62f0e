import { isAny } from '../../platform/database/rows.js';
import { deleteFiles } from '../files/files.js';

/** Blanks `fields` and deletes the file in `fileField`, in the rows of those leads. */
async function blank(tx, table, leadIds, fileField, fields) {
  const ofLeads = isAny('leadId', leadIds);
  const rows = await tx.selectFrom(table).select(fileField).where(ofLeads).execute();
  const blanks = Object.fromEntries([fileField, ...fields].map((field) => [field, null]));
  await tx.updateTable(table).set(blanks).where(ofLeads).execute();
  await deleteFiles(
    tx,
    rows.map((row) => row[fileField]),
  );
}

/** The records stay, so that figures hold. What identifies the customer goes, and so do their links. */
export async function eraseCustomers(tx, events) {
  const leadIds = events.map(({ leadId }) => leadId);
  await blank(tx, 'testDrives', leadIds, 'signatureId', ['licenceNo', 'agreement']);
  await blank(tx, 'orders', leadIds, 'photoId', ['photoNote', 'cancelReason']);
  await tx.deleteFrom('customerLinks').where(isAny('leadId', leadIds)).execute();
}
