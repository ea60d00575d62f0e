import { Contact, requestPermissionsAsync } from 'expo-contacts';

export const CAN_PICK_CONTACT = true;

/** Asks for access only now, and reads only the contact that is chosen. Gives `{ name, phones, email }`, or null. */
export async function pickContact() {
  if (!(await requestPermissionsAsync()).granted)
    throw new Error('Contacts are off for Forecourt. Allow them in Settings, or type the details.');
  const contact = await Contact.presentPicker();
  if (!contact) return null;
  const [name, phones, emails] = await Promise.all([contact.getFullName(), contact.getPhones(), contact.getEmails()]);
  return { name, phones: phones.flatMap(({ number }) => number ?? []), email: emails[0]?.address };
}
