import { getDomain, isWebUrl, normalizeSearchText, readText } from '../../lib/text';
import { parseRecords } from '../parseRecords';
import SourceError from '../SourceError';
import { cleanTitle } from './cleanTitle';
import { repairJson } from './repairJson';

export const PROVIDER_NAME = 'GDELT';

const SEEN_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/;
const MAX_QUOTED_LENGTH = 200;

/** Handles a body that is not valid JSON. GDELT also sends its refusals with status 200. */
const parseTextBody = (text) => {
  if (text.startsWith('{')) {
    try {
      return JSON.parse(repairJson(text));
    } catch (error) {
      throw new SourceError('invalid_response', `GDELT JSON is not repairable: ${error.message}`);
    }
  }
  if (/please limit requests/i.test(text)) {
    throw new SourceError('rate_limited', 'GDELT responded with its rate limit message');
  }
  if (text === '' || text.startsWith('<')) {
    throw new SourceError('invalid_response', 'GDELT responded with an empty or HTML body');
  }
  throw new SourceError(
    'invalid_query',
    `GDELT rejected the query: ${text.slice(0, MAX_QUOTED_LENGTH)}`,
  );
};

const parseSeenDate = (value) => {
  const text = readText(value) ?? '';
  return SEEN_DATE_PATTERN.test(text)
    ? new Date(text.replace(SEEN_DATE_PATTERN, '$1-$2-$3T$4:$5:$6Z')).toJSON()
    : null;
};

const parseArticle = (record) => {
  const url = readText(record?.url);
  const seenAt = parseSeenDate(record?.seendate);
  if (!isWebUrl(url) || !seenAt) {
    return null;
  }
  const domain = readText(record.domain) ?? getDomain(url);
  const language = readText(record.language);
  const title = cleanTitle(readText(record.title) ?? '', { domain, language });
  const sourceCountry = readText(record.sourcecountry);
  return title ? { url, title, domain, seenAt, language, sourceCountry } : null;
};

/** Keeps the first article of each URL and of each title; syndication repeats a title. */
const dropDuplicates = (articles) => {
  const urlKeys = new Set();
  const titleKeys = new Set();
  return articles.filter(({ url, title }) => {
    const urlKey = url.replace(/^https?:\/\/(www\.)?/i, '');
    const titleKey = normalizeSearchText(title);
    const isDuplicate = urlKeys.has(urlKey) || titleKeys.has(titleKey);
    urlKeys.add(urlKey);
    titleKeys.add(titleKey);
    return !isDuplicate;
  });
};

/** Returns the distinct articles of a response body, newest first, without scope and position. */
export const parseArticles = (responseBody) => {
  const body = typeof responseBody === 'string' ? parseTextBody(responseBody.trim()) : responseBody;
  // `{}` means no match or an overloaded server; the response does not say which.
  if (body?.constructor === Object && Object.keys(body).length === 0) {
    return [];
  }
  const articles = parseRecords(body?.articles, parseArticle, PROVIDER_NAME);
  return dropDuplicates(
    articles.sort((first, second) => Date.parse(second.seenAt) - Date.parse(first.seenAt)),
  );
};
