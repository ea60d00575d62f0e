import { vin as vinSchema } from '../../../../domain/schemas/selling';
import { decodeVin } from '../../../../domain/vin';
import { vinPrefixes } from '../../redux/endpoints/selling';

/** What `text` tells if it is a whole VIN, with that `vin` as it is stored. */
export function useDecodedVin(text) {
  const ownPrefixes = vinPrefixes.useList().items;
  const vin = vinSchema.safeParse(text).data;
  return vin && { vin, ...decodeVin(vin, ownPrefixes, new Date().getFullYear()) };
}
