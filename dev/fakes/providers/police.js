import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/lib/durations';
import { toStockholmTime } from '../../../src/lib/stockholmTime';
import { normalizeSearchText } from '../../../src/lib/text';
import { SWEDISH_MONTHS } from '../../../src/sources/police/parseEventTimes';
import { NIGHT_SUMMARY_REPORT, POLICE_REPORTS } from '../data/policeReports';
import { listOccurrences } from '../listOccurrences';

const MAX_EVENT_COUNT = 500;
const FEED_DURATION_MS = 4 * DAY_MS;
const SUMMARY_DAY_COUNT = 2;
const SUMMARY_UTC_HOUR = 5;
const PUBLICATION_DELAY_MS = 4 * MINUTE_MS;
// Ids are `interval index * ID_STRIDE + area index`. Sweden has 290 municipalities and 21 counties.
const ID_STRIDE = 400;
// A prime above the number of reports, so that a town uses all of them before it repeats one.
const REPORT_STRIDE = 97;

// About 4 h for a million inhabitants, 19 h for 100,000 and 6 days for 5,000.
const getEventIntervalMs = (population) => (60_000 / population ** 0.7) * HOUR_MS;

const getCountyGps = (municipalities) => {
  const getMean = (key) =>
    municipalities.reduce((sum, municipality) => sum + municipality[key], 0) /
    municipalities.length;
  return `${getMean('lat').toFixed(5)},${getMean('lon').toFixed(5)}`;
};

const listCountyLocations = (municipalities) =>
  [...new Set(municipalities.map(({ county }) => county))].map((name) => ({
    name,
    gps: getCountyGps(municipalities.filter(({ county }) => county === name)),
  }));

const toRawEvent = ({ id, timeMs, report: [type, summary], areaName, location }) => {
  const time = toStockholmTime(timeMs);
  const monthName = SWEDISH_MONTHS[time.month()];
  const name = `${time.date()} ${monthName} ${time.format('HH.mm')}, ${type}, ${areaName}`;
  const slug = normalizeSearchText(name).replaceAll(' ', '-');
  return {
    id,
    datetime: toStockholmTime(timeMs + PUBLICATION_DELAY_MS).format('YYYY-MM-DD H:mm:ss Z'),
    name,
    summary,
    url: `/aktuellt/handelser/${time.year()}/${monthName}/${time.date()}/${slug}/`,
    type,
    location,
  };
};

const listMunicipalityEvents = (gazetteer, countyLocations, endMs) =>
  gazetteer.listMunicipalities().flatMap((municipality, areaIndex) => {
    const { population } = gazetteer.findNearestPlace(municipality);
    const range = {
      intervalMs: getEventIntervalMs(Math.max(population, 1000)),
      startMs: endMs - FEED_DURATION_MS,
      endMs,
    };
    return listOccurrences(municipality.name, range).map(({ index, timeMs }) => ({
      id: index * ID_STRIDE + areaIndex,
      timeMs,
      report: POLICE_REPORTS[((index + areaIndex) * REPORT_STRIDE) % POLICE_REPORTS.length],
      areaName: municipality.name,
      location: countyLocations.find(({ name }) => name === municipality.county),
    }));
  });

const listSummaryPosts = (countyLocations, endMs) =>
  countyLocations.flatMap((location, countyIndex) => {
    const timeOfDayMs = SUMMARY_UTC_HOUR * HOUR_MS + countyIndex * 2 * MINUTE_MS;
    const lastDayIndex = Math.floor((endMs - timeOfDayMs) / DAY_MS);
    return Array.from({ length: SUMMARY_DAY_COUNT }, (_, ageDays) => ({
      id: (lastDayIndex - ageDays + 1) * ID_STRIDE - 1 - countyIndex,
      timeMs: (lastDayIndex - ageDays) * DAY_MS + timeOfDayMs,
      report: NIGHT_SUMMARY_REPORT,
      areaName: location.name,
      location,
    }));
  });

/** Serves the unfiltered feed. As in the real one, `location` is always a county. */
export const handlePoliceRequest = (request, { gazetteer }) => {
  const endMs = Date.now() - PUBLICATION_DELAY_MS;
  const countyLocations = listCountyLocations(gazetteer.listMunicipalities());
  const events = [
    ...listMunicipalityEvents(gazetteer, countyLocations, endMs),
    ...listSummaryPosts(countyLocations, endMs),
  ];
  return {
    body: events
      .sort((first, second) => second.timeMs - first.timeMs)
      .slice(0, MAX_EVENT_COUNT)
      .map(toRawEvent),
  };
};
