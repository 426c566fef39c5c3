import { normalizeSearchText } from '../../lib/text';

// GDELT puts a space on both sides of punctuation. The rules apply in this order.
const SPACING_RULES = [
  [/[\s\p{Cc}]+/gu, ' '],
  // Decimals and clock times: "1 , 5", "14 : 30". A year before a comma is not a decimal.
  [/(?<=(?:^|\D)\d{1,3}) ([,.:]) (?=\d)/g, '$1'],
  // Swedish abbreviations: "EU : s", "S : t", "E4 : an".
  [/(?<=\p{Lu}) : (?=[st](?: |$))|(?<=E\d+) : (?=an(?: |$))/gu, ':'],
  // Compounds and ranges: "25 - åring", "SM - guld", "14 - 16". Elsewhere " - " may be a dash.
  [
    /(?<=(?:^| )\d{1,3}) - (?=[\d\p{Ll}])|(?<=\d) - (?=tal)|(?<=(?:^| )\p{Lu}+) - (?=\p{Ll})/gu,
    '-',
  ],
  [/ (?=[,.:;!?)\]])/g, ''],
  [/(?<=[([¿¡]) /g, ''],
];

// English hyphenates freely ("high - speed"), and a dash mostly precedes one of a few words.
const ENGLISH_HYPHEN_RULE = [
  /(?<=\p{L}) - (?!(?:an?|and|as|but|here|how|it|live|so|the|this|video|what|why)\b)(?=\p{Ll})/gu,
  '-',
];

const SUFFIX_PATTERN = /^(.+) ([|–-]) (.+)$/;

const isSiteName = (suffix, separator, domain) => {
  const words = normalizeSearchText(suffix).split(' ');
  const labels = normalizeSearchText(domain).split(' ');
  const siteNames = [...labels.slice(0, -1), labels.join('')];
  const candidates = [words.join(''), words.filter((word) => word !== 'the').join('')];
  // "| SVT Nyheter" is a site name, but "- SVT svarar" is a part of the headline.
  return [...candidates, separator === '|' && words[0]].some((name) => siteNames.includes(name));
};

/** Returns a GDELT title with ordinary spacing and without a suffix that names its `domain`. */
export const cleanTitle = (rawTitle, { domain, language }) => {
  const rules = language === 'English' ? [...SPACING_RULES, ENGLISH_HYPHEN_RULE] : SPACING_RULES;
  const title = rules
    .reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), rawTitle)
    .trim();
  const [, headline, separator, suffix] = title.match(SUFFIX_PATTERN) ?? [];
  return suffix && isSiteName(suffix, separator, domain) ? headline : title;
};
