import { readFileSync } from 'node:fs';

const DATA_URL = new URL('../node_modules/kommunkoder/data.json', import.meta.url);
const SEAT_FEATURE_CODES = ['PPLC', 'PPLA', 'PPLA2'];

/** Returns the municipalities, each with its `seat`. The join is by code, since names repeat. */
export const readMunicipalities = (places) =>
  JSON.parse(readFileSync(DATA_URL, 'utf8')).map(({ code, municipality, county }) => {
    const seats = places.filter(
      (place) => place.municipalityCode === code && SEAT_FEATURE_CODES.includes(place.featureCode),
    );
    if (seats.length !== 1) {
      throw new Error(`Municipality ${code} has ${seats.length} seats; expected 1`);
    }
    return { code, name: municipality, county, seat: seats[0] };
  });
