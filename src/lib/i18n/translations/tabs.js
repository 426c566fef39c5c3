export default {
  en: { Now: 'Now', Map: 'Map', News: 'News', Weather: 'Weather', Trip: 'Trip' },
  sv: { Now: 'Nu', Map: 'Karta', News: 'Nyheter', Weather: 'Väder', Trip: 'Resa' },
};
