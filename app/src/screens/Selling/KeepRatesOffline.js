import { useState } from 'react';
import { insuranceRates } from '../../redux/endpoints/selling';

/** Reads the insurance rates once after sign-in, so that the calculator has them even if first opened offline. */
export function KeepRatesOffline() {
  const [isKept, setKept] = useState(false);
  const { isSuccess, isFetching, hasNextPage } = insuranceRates.useList(undefined, { skip: isKept });
  if (!isKept && isSuccess && !isFetching && !hasNextPage) setKept(true);
  return null;
}
