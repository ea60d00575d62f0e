/** A meta line: the parts that exist, with dots between them. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
