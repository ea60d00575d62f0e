/** The form in which two texts are compared: no case, no accents, single spaces. */
export const fold = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();

export const isBlank = (value) => value === null || value === undefined || value.length === 0;
