const isObject = (value) => typeof value === 'object' && value !== null;

/** Compares plain data by content, whatever the order of its keys. */
export function differs(a, b) {
  if (!isObject(a) || !isObject(b)) return a !== b;
  return Object.keys({ ...a, ...b }).some((key) => differs(a[key], b[key]));
}
