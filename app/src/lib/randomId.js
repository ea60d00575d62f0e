import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. A browser offers `randomUUID` only over HTTPS, which a trial on a local network lacks. */
export function randomId() {
  const hex = [...getRandomValues(new Uint8Array(16))].map((byte) => byte.toString(16).padStart(2, '0')).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20)}`;
}
