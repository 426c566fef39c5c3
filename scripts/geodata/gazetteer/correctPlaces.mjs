// All keys are GeoNames ids.
const DROPPED_IDS = new Set([
  8468896, // A weather station in Ulsteinvik.
  2668429, // "Tollarp1".
  2689498, // A duplicate of Nolvik.
  2710742, // A duplicate of Grevie.
  2711862, // A duplicate of Glommen, one degree north of it.
  2723488, // Bara in Nyköping, with the population of Bara in Skåne.
  2677640, // Skillinge in Kungsör, with the population of Skillinge in Skåne.
  2675691, // Södra Sandby on Öland, with the population of Södra Sandby in Skåne.
]);

const CORRECTIONS_BY_ID = {
  2689542: { municipalityCode: '1083' }, // Nogersund, Sölvesborg.
  2711863: { municipalityCode: '1382' }, // Glommen, Falkenberg.
  2713875: { municipalityCode: '1407' }, // Fotö, Öckerö.
  3213759: { municipalityCode: '1292' }, // Skepparkroken, Ängelholm.
};

/** Removes the defective GeoNames rows and fills in missing municipality codes. */
export const correctPlaces = (places) =>
  places
    .filter(({ id }) => !DROPPED_IDS.has(id))
    .map((place) => ({ ...place, ...CORRECTIONS_BY_ID[place.id] }));
