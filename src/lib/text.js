// Unicode decomposition leaves these letters unchanged.
const ASCII_BY_LETTER = { ø: 'o', æ: 'ae', ß: 'ss', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th' };

/** Returns `text` in lower case, without diacritics, with one space between words. */
export const normalizeSearchText = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øæßđðłıþ]/g, (letter) => ASCII_BY_LETTER[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** Returns the trimmed text of a provider field, or null when it is blank or not a string. */
export const readText = (value) => (typeof value === 'string' && value.trim()) || null;

export const isWebUrl = (value) => typeof value === 'string' && /^https?:\/\/[^\s/]/i.test(value);

/** Returns the host name of an http(s) URL without `www.`. */
export const getDomain = (url) => url.match(/\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)/)[1];
