const MOST_CONTAINERS = 200_000;

/** Ten megabytes of `{},` parse into hundreds of megabytes, so brackets are counted first. */
export function isTooDense(text) {
  const opening = /[[{]/g;
  let count = 0;
  while (count <= MOST_CONTAINERS && opening.test(text)) count += 1;
  return count > MOST_CONTAINERS;
}
