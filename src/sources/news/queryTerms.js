import { normalizeSearchText } from '../../lib/text';

// GDELT rejects the whole query for one term that is shorter than these, or too common.
const MIN_KEYWORD_LENGTH = 3;
const MIN_PHRASE_LENGTH = 5;
const STOP_WORDS = new Set(
  'all and any are but can for had has her his man new not one our out the was who you'.split(' '),
);

// Keywords match the English translation of an article, in which these are words or surnames.
const HOMONYMOUS_MUNICIPALITIES = new Set(['Ale', 'Berg', 'Kinda', 'Mark']);

/** Keeps words and single hyphens, so that no name can add an operator or a quote to the query. */
const removeSyntax = (name) =>
  (name.normalize('NFC').match(/[\p{L}\p{N}]+(?:-[\p{L}\p{N}]+)*/gu) ?? []).join(' ');

const removeDiacritics = (text) =>
  text.normalize('NFC').replace(/(?![ -~])\p{L}/gu, (letter) => {
    const asciiLetter = normalizeSearchText(letter);
    return letter === letter.toLowerCase() ? asciiLetter : asciiLetter.toUpperCase();
  });

const formatTerm = (text) => {
  if (/[ -]/.test(text)) {
    return text.length >= MIN_PHRASE_LENGTH ? [`"${text}"`] : [];
  }
  return text.length >= MIN_KEYWORD_LENGTH && !STOP_WORDS.has(text.toLowerCase()) ? [text] : [];
};

/**
 * Returns the valid query terms for `names`, each with and without diacritics, because GDELT does
 * not document which spelling it indexes.
 */
export const buildTerms = (names, { isAsciiOnly }) =>
  names
    .map((name) => (HOMONYMOUS_MUNICIPALITIES.has(name) ? `${name} Municipality` : name))
    .flatMap((name) => (isAsciiOnly ? [removeDiacritics(name)] : [name, removeDiacritics(name)]))
    .map(removeSyntax)
    .flatMap(formatTerm);
