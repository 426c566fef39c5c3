import { HOUR_MS } from '../../../src/lib/durations';
import { getWinterFraction } from './weatherField';

const ISSUE_INTERVAL_MS = 6 * HOUR_MS;

const LEVELS = {
  message: { code: 'MESSAGE', sv: 'Meddelande', en: 'Message' },
  yellow: { code: 'YELLOW', sv: 'Gul', en: 'Yellow' },
  orange: { code: 'ORANGE', sv: 'Orange', en: 'Orange' },
};
const INCIDENT_TITLE = { code: 'INCIDENT', sv: 'Händelsebeskrivning', en: 'Description' };
const ADVICE_TITLE = { code: 'AFFECT', sv: 'Vad ska jag tänka på?', en: 'What should I consider?' };

/** Parses 'lon lat, lon lat, …' into GeoJSON positions. */
const parsePositions = (text) => text.split(', ').map((pair) => pair.split(' ').map(Number));

const createPolygon = (text) => {
  const positions = parsePositions(text);
  return { type: 'Polygon', coordinates: [[...positions, positions[0]]] };
};

const MOUNTAIN_WIND_WARNING = {
  event: { code: 'WIND', sv: 'Vind', en: 'Wind' },
  level: LEVELS.orange,
  areaName: { sv: 'Jämtlandsfjällen', en: 'The Jämtland mountains' },
  startHour: -2,
  endHour: 26,
  geometry: createPolygon(
    '12.15 62.9, 12.9 62.75, 13.7 62.95, 13.95 63.35, 13.8 63.8, 13.1 64.02, 12.6 63.9, 12.1 63.55, 12 63.25',
  ),
  incident: {
    sv: 'Västlig vind med byar på 22–27 m/s, på kalfjället upp till storm. Vinden avtar under morgondagen.',
    en: 'Westerly wind with gusts of 22–27 m/s, up to storm force above the tree line. The wind eases tomorrow.',
  },
  advice: {
    sv: 'Skjut upp turer på fjället.\nVägar kan stängas med kort varsel.\nRäkna med inställda tåg och bussar.',
    en: 'Postpone trips in the mountains.\nRoads may close at short notice.\nExpect cancelled trains and buses.',
  },
};

const MOUNTAIN_SNOW_WARNING = {
  ...MOUNTAIN_WIND_WARNING,
  event: { code: 'WIND_SNOW', sv: 'Vind och snöfall', en: 'Wind and snowfall' },
  incident: {
    sv: 'Det väntas 25–40 cm nysnö tillsammans med vindbyar på 18–23 m/s. Drivbildning och tidvis mycket dålig sikt.',
    en: '25–40 cm of new snow is expected, with gusts of 18–23 m/s. Drifting snow and at times very poor visibility.',
  },
};

const YEAR_ROUND_WARNINGS = [
  {
    event: { code: 'WIND', sv: 'Vind', en: 'Wind' },
    level: LEVELS.yellow,
    areaName: { sv: 'Södra och västra Skåne', en: 'Southern and western Skåne' },
    startHour: 14,
    endHour: 30,
    geometry: createPolygon(
      '12.75 55.35, 13.4 55.3, 14.25 55.35, 14.4 55.6, 13.5 55.8, 12.95 56.25, 12.45 56.3, 12.85 55.7',
    ),
    incident: {
      sv: 'Sydvästlig vind som vid kusten når 21–24 m/s i byarna.',
      en: 'South-westerly wind with gusts of 21–24 m/s along the coast.',
    },
    advice: {
      sv: 'Förankra lösa föremål utomhus.\nBroar kan stängas för vindkänsliga fordon.',
      en: 'Secure loose objects outdoors.\nBridges may close to high-sided vehicles.',
    },
  },
  {
    event: { code: 'HIGH_FLOW', sv: 'Höga flöden', en: 'High water discharge' },
    level: LEVELS.yellow,
    areaName: { sv: 'Emån nedströms Målilla', en: 'River Emån below Målilla' },
    startHour: -30,
    geometry: {
      type: 'LineString',
      coordinates: parsePositions('15.81 57.38, 15.86 57.3, 16.03 57.17, 16.2 57.12, 16.5 57.13'),
    },
    incident: { sv: 'Flödet är högt och väntas stiga långsamt de närmaste dygnen.' },
    advice: { sv: 'Håll avstånd till vattendraget. Mindre vägar nära ån kan stå under vatten.' },
  },
  {
    event: { code: 'WIND_SEA', sv: 'Medelvind till havs', en: 'Wind at sea' },
    level: LEVELS.yellow,
    areaName: { sv: 'Kattegatt', en: 'Kattegat' },
    startHour: 0,
    endHour: 18,
    geometry: createPolygon('10.8 56.3, 12.6 56.3, 12 57.75, 10.6 57.75'),
    incident: { sv: 'Sydväst 14–17 m/s.', en: 'South-west 14–17 m/s.' },
    advice: { sv: 'Mindre båtar bör stanna i hamn.', en: 'Small boats should stay in harbour.' },
  },
  {
    event: { code: 'WATER_SHORTAGE', sv: 'Risk för vattenbrist', en: 'Risk of water shortage' },
    level: LEVELS.message,
    areaName: { sv: 'Gotland', en: 'Gotland' },
    startHour: -480,
    geometry: createPolygon('18 56.9, 18.9 57.2, 19.4 58, 18.1 57.8'),
    incident: { sv: 'Grundvattennivåerna är låga.', en: 'Groundwater levels are low.' },
    advice: { sv: 'Använd vatten sparsamt.', en: 'Use water sparingly.' },
  },
];

/** Returns the body of SMHI's warnings response. Periods are hours from the latest issue time. */
export const createFakeWarnings = (nowMs) => {
  const issueTimeMs = nowMs - (nowMs % ISSUE_INTERVAL_MS);
  const formatHour = (hour) => new Date(issueTimeMs + hour * HOUR_MS).toISOString();
  const mountainWarning =
    getWinterFraction(nowMs) > 0.7 ? MOUNTAIN_SNOW_WARNING : MOUNTAIN_WIND_WARNING;

  return [mountainWarning, ...YEAR_ROUND_WARNINGS].map((warning, index) => ({
    id: 100 + index,
    event: warning.event,
    descriptions: [],
    warningAreas: [
      {
        id: 1000 + index,
        approximateStart: formatHour(warning.startHour),
        approximateEnd: warning.endHour && formatHour(warning.endHour),
        published: formatHour(0),
        areaName: warning.areaName,
        warningLevel: warning.level,
        eventDescription: warning.event,
        descriptions: [
          { title: INCIDENT_TITLE, text: warning.incident },
          { title: ADVICE_TITLE, text: warning.advice },
        ],
        area: { type: 'Feature', geometry: warning.geometry, properties: {} },
      },
    ],
  }));
};
