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
  2712627, // Gärsnäs in Säffle, with the population of Gärsnäs in Skåne.
  2668422, // Tollered, 24 km from its position.
]);

const CORRECTIONS_BY_ID = {
  2689542: { municipalityCode: '1083' }, // Nogersund, Sölvesborg.
  2711863: { municipalityCode: '1382' }, // Glommen, Falkenberg.
  2713875: { municipalityCode: '1407' }, // Fotö, Öckerö.
  3213759: { municipalityCode: '1292' }, // Skepparkroken, Ängelholm.
  2599415: { municipalityCode: '0380' }, // Björklinge, Uppsala.
  2726470: { municipalityCode: '0330' }, // Alsike, Knivsta.
  2716202: { municipalityCode: '0162' }, // Enebyberg, Danderyd.
  2687020: { municipalityCode: '1443' }, // Olsfors, Bollebygd.
  2711820: { municipalityCode: '1282' }, // Glumslöv, Landskrona.
  2694417: { municipalityCode: '1285' }, // Löberöd, Eslöv.
  2720437: { aliases: ['Öland'] }, // Borgholm.
  3041732: { aliases: ['Åland'] }, // Mariehamn.
  2614553: { aliases: ['Bornholm'] }, // Rønne.
  3133819: { aliases: ['Trysil'] }, // Innbygda.
};

/** Removes the defective GeoNames rows, corrects municipality codes and adds island and resort names. */
export const correctPlaces = (places) =>
  places
    .filter(({ id }) => !DROPPED_IDS.has(id))
    .map((place) => ({ ...place, ...CORRECTIONS_BY_ID[place.id] }));
