import { MINUTE_MS } from '../../../src/lib/durations';
import { normalizeSearchText } from '../../../src/lib/text';
import { createRandom } from '../createRandom';
import {
  FOREIGN_CITY_HEADLINES,
  INTERNATIONAL_HEADLINES,
  LOCAL_HEADLINES,
  NATIONAL_HEADLINES,
} from './newsHeadlines';

const INDEXING_STEP_MS = 15 * MINUTE_MS;
// Smaller places have no news, as in the real index.
const MIN_POPULATION = 1500;

const SWEDISH_OUTLETS = {
  language: 'Swedish',
  sourcecountry: 'Sweden',
  domains: [
    'dagsbladet.example',
    'rikskuriren.example',
    'nyhetsposten.example',
    'morgonnytt.example',
  ],
};
const ENGLISH_OUTLETS = {
  language: 'English',
  sourcecountry: 'United Kingdom',
  domains: ['worldwire.example', 'dailyglobe.example', 'meridian.example', 'dispatch.example'],
};
const LOCAL_OUTLETS = {
  ...SWEDISH_OUTLETS,
  domains: ['lokalbladet.example', 'ortsposten.example', 'stadsnytt.example', 'dagsbladet.example'],
};

const formatSeenDate = (timeMs) => new Date(timeMs).toISOString().replace(/[-:]|\.\d+/g, '');

const addGdeltSpacing = (title) => title.replace(/([,.:?-]) ?/g, ' $1 ');

/**
 * Returns one article per headline. Time is divided into slots of `stepsPerSlot` indexing steps,
 * and the slot index determines the article, so its URL and time persist as the clock advances.
 */
const buildArticles = ({ seed, headlines, outlets, stepsPerSlot, townNames = [''] }) => {
  const { domains, language, sourcecountry } = outlets;
  const latestSlot = Math.floor(Date.now() / INDEXING_STEP_MS / stepsPerSlot);
  const headlineOffset = createRandom(seed).getInteger(0, headlines.length - 1);

  return headlines.map((headline, index) => {
    const slot = latestSlot - index;
    const random = createRandom(`${slot}:${seed}`);
    const template = headlines[(slot + headlineOffset) % headlines.length];
    const title = template.replace('{town}', random.pickItem(townNames));
    const domain = random.pickItem(domains);
    const step = slot * stepsPerSlot - random.getInteger(0, stepsPerSlot - 1);
    return {
      url: `https://${domain}/${slot}/${normalizeSearchText(title).replaceAll(' ', '-')}`,
      url_mobile: '',
      title: addGdeltSpacing(title),
      seendate: formatSeenDate(step * INDEXING_STEP_MS),
      socialimage: '',
      domain,
      language,
      sourcecountry,
    };
  });
};

const listKeywords = (query) =>
  query
    .replace(/ sourcelang:\w+|[()"]| Municipality/g, '')
    .split(' OR ')
    .filter(Boolean);

/** Returns the places that the keywords name. A keyword without diacritics repeats another. */
const findTowns = (keywords, gazetteer) =>
  keywords.flatMap((keyword) => {
    const town = gazetteer
      .searchPlaces(keyword, { area: 'nordic', limit: 5 })
      .find((place) => [place.name, place.englishName, place.municipality].includes(keyword));
    return town ?? [];
  });

const selectFeed = (query, gazetteer) => {
  if (query.includes('domainis:')) {
    return { headlines: INTERNATIONAL_HEADLINES, outlets: ENGLISH_OUTLETS, stepsPerSlot: 2 };
  }
  if (query.includes('sourcecountry:')) {
    return { headlines: NATIONAL_HEADLINES, outlets: SWEDISH_OUTLETS, stepsPerSlot: 2 };
  }
  const keywords = listKeywords(query);
  if (query.includes('sourcelang:english')) {
    const townNames = keywords.slice(0, 1);
    const headlines = FOREIGN_CITY_HEADLINES;
    return { headlines, outlets: ENGLISH_OUTLETS, stepsPerSlot: 8, townNames };
  }
  const towns = findTowns(keywords, gazetteer);
  const hasNews = towns.some(({ population }) => population >= MIN_POPULATION);
  const townNames = [...new Set(towns.map(({ name }) => name))];
  return hasNews
    ? { headlines: LOCAL_HEADLINES, outlets: LOCAL_OUTLETS, stepsPerSlot: 6, townNames }
    : null;
};

/** Answers a GDELT DOC 2.0 article list request. */
export const handleNewsRequest = (request, { gazetteer }) => {
  const query = new URL(request.url).searchParams.get('query');
  const feed = selectFeed(query, gazetteer);
  return { body: feed ? { articles: buildArticles({ seed: query, ...feed }) } : {} };
};
