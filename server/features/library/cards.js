import { toE164 } from '../../../domain/phone.js';
import { PHONE_HINT } from '../../../domain/schemas/leads.js';
import { invalid } from '../../platform/errors.js';
import { newSecret } from '../../platform/ids.js';
import { loadNetwork } from '../accounts/network.js';
import { deleteFiles, saveFile } from '../files/files.js';

/** Users with their card and store. Someone who has never edited or shared their card has a blank one. */
export const selectCards = (db) =>
  db
    .selectFrom('users')
    .innerJoin('stores', 'stores.id', 'users.storeId')
    .leftJoin('cards', 'cards.userId', 'users.id')
    .select(['users.id as userId', 'users.name', 'stores.name as storeName', 'title', 'phone', 'intro', 'photoId']);

export async function readCard(db, userId) {
  const card = await selectCards(db).where('users.id', '=', userId).executeTakeFirstOrThrow();
  return { ...card, photoUri: card.photoId && `/card/photo?v=${card.photoId}` };
}

/** Locks the user's card, making it and its link if this is the first use. */
export async function lockCard(tx, userId) {
  await tx
    .insertInto('cards')
    .values({ userId, token: newSecret() })
    .onConflict((conflict) => conflict.column('userId').doNothing())
    .execute();
  return tx.selectFrom('cards').selectAll().where('userId', '=', userId).forUpdate().executeTakeFirstOrThrow();
}

const writeCard = (tx, card) => tx.updateTable('cards').set(card).where('userId', '=', card.userId).execute();

export async function changeCard(tx, userId, changes) {
  const phone = changes.phone && toE164(changes.phone, (await loadNetwork(tx)).settings.country);
  if (changes.phone && !phone) throw invalid({ phone: PHONE_HINT });
  await lockCard(tx, userId);
  await writeCard(tx, { ...changes, phone, userId });
  return readCard(tx, userId);
}

/** Replaces the photo, or with no `file` removes it. */
export async function changePhoto(tx, userId, file) {
  const { photoId } = await lockCard(tx, userId);
  await writeCard(tx, { userId, photoId: file ? await saveFile(tx, file) : null });
  await deleteFiles(tx, [photoId]);
  return readCard(tx, userId);
}
