const ENGLISH_BY_TYPE = new Map([
  ['Beläggningsarbete', 'Resurfacing'],
  ['Broöppning', 'Bridge opening'],
  ['Djur på vägen', 'Animals on the road'],
  ['Fordonshaveri', 'Broken-down vehicle'],
  ['Färja', 'Ferry'],
  ['Färjor', 'Ferry'],
  ['Föremål på vägen', 'Object on the road'],
  ['Hastighetsbegränsning gäller', 'Reduced speed limit'],
  ['Hinder', 'Obstacle'],
  ['Kö', 'Queue'],
  ['Körfältsavstängningar', 'Lane closures'],
  ['Långsam kö', 'Slow traffic'],
  ['Nedfallet träd', 'Fallen tree'],
  ['Olycka', 'Accident'],
  ['Restriktion', 'Restriction'],
  ['Trafikmeddelande', 'Traffic notice'],
  ['Viktig trafikinformation', 'Important traffic information'],
  ['Vägarbete', 'Roadworks'],
  ['Vägen avstängd', 'Road closed'],
  ['Översvämning', 'Flooding'],
]);

/** Translates a Swedish type of the traffic feed. The set is open: an unknown type is unchanged. */
export const translateTrafficType = (type, language) =>
  (language === 'en' && ENGLISH_BY_TYPE.get(type)) || type;
