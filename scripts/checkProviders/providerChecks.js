import { LOCAL_RADIUS_M } from '../../src/domain/distance';
import { TICKERS } from '../../src/domain/tickers';

const STOCKHOLM = { lat: 59.33, lon: 18.07 };
const MALMO = { name: 'Malmö', lat: 55.61, lon: 13 };

/**
 * `fetchRecords` sends a check's request through a source. A result with fewer than
 * `minRecordCount` records fails: the provider accepted the query but matched too little.
 */
export const PROVIDER_CHECKS = [
  {
    label: 'Police events',
    minRecordCount: 1,
    fetchRecords: ({ police }) => police.fetchEvents(),
  },
  {
    label: 'Trafikverket incidents near Stockholm',
    minRecordCount: 1,
    fetchRecords: async ({ traffic }) => {
      const circles = [{ ...STOCKHOLM, radiusM: LOCAL_RADIUS_M }];
      return (await traffic.fetchIncidents({ circles })).incidents;
    },
  },
  {
    label: 'SMHI forecast for Stockholm',
    minRecordCount: 1,
    fetchRecords: async ({ weather }) => (await weather.fetchForecast(STOCKHOLM)).hours,
  },
  {
    label: 'SMHI warnings',
    minRecordCount: 0,
    fetchRecords: ({ weather }) => weather.fetchWarnings(),
  },
  {
    label: 'GDELT national news',
    minRecordCount: 1,
    fetchRecords: ({ news }) => news.fetchArticles({ scope: 'national' }),
  },
  {
    // GDELT does not document how it indexes å, ä and ö.
    label: 'GDELT local news for Malmö',
    minRecordCount: 1,
    fetchRecords: ({ news }) => news.fetchArticles({ scope: 'local', places: [MALMO] }),
  },
  {
    label: 'GDELT international news',
    minRecordCount: 1,
    fetchRecords: ({ news }) => news.fetchArticles({ scope: 'international' }),
  },
  {
    label: 'Yahoo Finance quotes',
    minRecordCount: TICKERS.length,
    fetchRecords: ({ markets }) => markets.fetchQuotes(TICKERS.map(({ symbol }) => symbol)),
  },
];
