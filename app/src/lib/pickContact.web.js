/** A browser has no address book. */
export const CAN_PICK_CONTACT = false;
export const pickContact = async () => null;
