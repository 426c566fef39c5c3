import { TICKERS } from '../../domain/tickers';
import { SECOND_MS } from '../../lib/durations';
import { readText } from '../../lib/text';
import { parseRecords } from '../parseRecords';
import SourceError from '../SourceError';

export const PROVIDER_NAME = 'Yahoo Finance';

// Yahoo writes null or 0 for a price that it lacks.
const isPrice = (value) => Number.isFinite(value) && value > 0;

const getChangePct = (meta) => {
  if (Number.isFinite(meta.regularMarketChangePercent)) {
    return meta.regularMarketChangePercent;
  }
  const previousClose = [meta.previousClose, meta.chartPreviousClose].find(isPrice);
  const changePct = (meta.regularMarketPrice / previousClose - 1) * 100;
  return Number.isFinite(changePct) ? changePct : null;
};

const parseEpochSeconds = (value) =>
  Number.isFinite(value) && value > 0 ? new Date(value * SECOND_MS).toJSON() : null;

const parseQuote = (result) => {
  const symbol = readText(result?.symbol);
  const { meta, indicators } = result?.response?.[0] ?? {};
  const asOf = parseEpochSeconds(meta?.regularMarketTime);
  const currency = readText(meta?.currency);
  if (!symbol || !asOf || !currency || !isPrice(meta.regularMarketPrice)) {
    return null;
  }
  const closes = indicators?.quote?.[0]?.close;
  return {
    symbol,
    label: TICKERS.find((ticker) => ticker.symbol === symbol)?.label ?? symbol,
    price: meta.regularMarketPrice,
    changePct: getChangePct(meta),
    currency,
    asOf,
    series: Array.isArray(closes) ? closes.filter(isPrice) : [],
  };
};

/** Returns the MarketQuotes of a spark response in the order of `symbols`, without missing ones. */
export const parseQuotes = (body, symbols) => {
  const parsedQuotes = parseRecords(body?.spark?.result, parseQuote, PROVIDER_NAME);
  const quotes = symbols.flatMap(
    (symbol) => parsedQuotes.find((quote) => quote.symbol === symbol) ?? [],
  );
  if (quotes.length === 0) {
    throw new SourceError(
      'invalid_response',
      `${PROVIDER_NAME} response has no quote for ${symbols.join(', ')}`,
    );
  }
  return quotes;
};
