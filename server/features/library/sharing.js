import VCard from 'vcard-creator';
import { formatPhone } from '../../../domain/phone.js';
import { newSecret } from '../../platform/ids.js';
import { loadNetwork } from '../accounts/network.js';
import { readFile } from '../files/files.js';
import { lockCard, selectCards } from './cards.js';
import { readItem } from './content.js';

// Contacts apps refuse a vCard that is much larger.
const LARGEST_VCARD_PHOTO_BYTES = 200 * 1024;

export const cardPath = (token) => `/shared/cards/${token}`;
export const itemPath = (token) => `/shared/items/${token}`;

export const shareCard = async (tx, caller) => cardPath((await lockCard(tx, caller.id)).token);

/** The caller's link to an item. It is the same each time. */
export async function shareItem(tx, caller, itemId) {
  await readItem(tx, itemId);
  await lockCard(tx, caller.id);
  const { token } = await tx
    .insertInto('contentShares')
    .values({ token: newSecret(), itemId, userId: caller.id })
    .onConflict((conflict) => conflict.columns(['itemId', 'userId']).doUpdateSet({ itemId }))
    .returning('token')
    .executeTakeFirstOrThrow();
  return itemPath(token);
}

/** What a customer may see of the card whose `column` has the value. Of someone who has left, only their store. */
async function findPublicCard(db, column, value) {
  const card = await selectCards(db)
    .select(['users.active', 'stores.region', 'cards.token'])
    .where(column, '=', value)
    .executeTakeFirst();
  if (!card) return null;
  const path = cardPath(card.token);
  if (!card.active)
    return { path, name: card.storeName, storeName: card.storeName, region: card.region, isStore: true };
  const { country } = (await loadNetwork(db)).settings;
  return { ...card, path, writtenPhone: card.phone && formatPhone(card.phone, country) };
}

export const findSharedCard = (db, token) => findPublicCard(db, 'cards.token', token);

/** The item at a link, with the `card` of whoever shared it. An admin has no store, and so no card. */
export async function findSharedItem(db, token) {
  const share = await db.selectFrom('contentShares').selectAll().where('token', '=', token).executeTakeFirst();
  if (!share) return null;
  return {
    ...(await readItem(db, share.itemId)),
    path: itemPath(token),
    card: await findPublicCard(db, 'users.id', share.userId),
  };
}

export async function writeVCard(db, card, publicUrl) {
  // The library escapes a line feed, but would let a lone carriage return start a new property.
  const safe = (text) => text.replace(/\r\n?/g, '\n');
  const vCard = new VCard()
    .addName({ givenName: safe(card.name) })
    .addCompany({ name: safe(card.storeName) })
    .addUrl({ url: publicUrl + card.path });
  if (card.title) vCard.addJobtitle(safe(card.title));
  if (card.phone) vCard.addPhoneNumber({ number: card.phone, type: ['work'] });
  if (card.intro) vCard.addNote(safe(card.intro));

  const photo = card.photoId && (await readFile(db, card.photoId));
  if (photo && photo.size <= LARGEST_VCARD_PHOTO_BYTES && photo.contentType !== 'image/webp')
    vCard.addPhoto({
      image: photo.bytes.toString('base64'),
      mime: photo.contentType.replace('image/', '').toUpperCase(),
    });
  return vCard.toString();
}
