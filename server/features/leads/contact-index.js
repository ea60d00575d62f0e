import { contactsOf, leadIdsHolding, placeOf } from './lead-rows.js';

/** Who holds which contact in which place, kept true while a batch moves and creates leads. */
class ContactIndex {
  #holders = new Map();

  add(lead) {
    for (const contact of contactsOf(lead))
      this.#holders.set(contact, [...this.holdersOf(contact).filter((other) => other !== lead), lead]);
  }

  /** Leads that have given the contact up since they were added no longer count. */
  holdersOf(contact) {
    return (this.#holders.get(contact) ?? []).filter((lead) => contactsOf(lead).includes(contact));
  }

  holderIn(place, contacts) {
    return contacts.flatMap((contact) => this.holdersOf(contact)).find((lead) => placeOf(lead) === place);
  }

  forget(lead) {
    for (const contact of contactsOf(lead))
      this.#holders.set(
        contact,
        this.holdersOf(contact).filter((other) => other !== lead),
      );
  }
}

/** Locks the leads that hold any of the contacts, in one place or anywhere, and indexes them. */
export async function indexContacts(batch, contacts, place) {
  const index = new ContactIndex();
  for (const lead of await batch.lock(await leadIdsHolding(batch.tx, contacts, place))) index.add(lead);
  return index;
}
