/** Folds case, spaces and hyphens. Keeps diacritics, because Habo and Håbo are different places. */
export const toNameKey = (name) =>
  name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s-]+/g, ' ')
    .trim();
