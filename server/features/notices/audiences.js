export const TO_ADMINS = 'admins';
export const toManagers = (storeId) => `managers:${storeId}`;
export const toUser = (userId) => `user:${userId}`;

export function audiencesOf({ id, role, storeId }) {
  if (role === 'admin') return [toUser(id), TO_ADMINS];
  return role === 'manager' ? [toUser(id), toManagers(storeId)] : [toUser(id)];
}

/** The store's managers and the owner, as far as a record has them. */
export const toStoreSide = ({ storeId, ownerId }) =>
  [storeId && toManagers(storeId), ownerId && toUser(ownerId)].filter(Boolean);

/** Everyone whose scope holds the record. */
export const toWatchers = (record) => [TO_ADMINS, ...toStoreSide(record)];

/** Whoever must act on a record: its owner, else its store's managers, else the admins. */
export const toResponsible = (record) => [toStoreSide(record).at(-1) ?? TO_ADMINS];
