export const idsOf = (records) => records.map(({ id }) => id);
export const distinct = (values) => [...new Set(values)];
export const indexBy = (records, key = 'id') => new Map(records.map((record) => [record[key], record]));
export const pick = (record, keys) => Object.fromEntries(keys.map((key) => [key, record[key]]));

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
