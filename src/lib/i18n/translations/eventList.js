export default {
  en: {
    titles: { police: 'Police events', traffic: 'Traffic incidents' },
    searchLabels: { police: 'Search type, place or text', traffic: 'Search road, place or text' },
    scopes: { local: 'Near %{place}', national: 'All of Sweden' },
    policeDistanceNote: 'Distances are from %{place} to the municipality, not the exact spot.',
    trafficNote: 'Reported by Trafikverket within 25 km.',
    sections: {
      county: 'Elsewhere in the county',
      priority: 'Accidents and closures',
      longTerm: 'Long-term',
    },
    eventCount: { one: '1 report', other: '%{count} reports' },
    allCategories: 'All',
    categories: {
      police: {
        traffic: 'Traffic',
        violence: 'Violence',
        theft: 'Theft',
        fire: 'Fire',
        other: 'Other',
      },
      traffic: {
        accident: 'Accidents',
        closure: 'Closures',
        obstacle: 'Obstacles',
        roadworks: 'Roadworks',
        ferry: 'Ferries',
        other: 'Other',
      },
    },
    noMatches: 'No matches',
    noMatchesDescription: {
      police: 'Try a municipality or a type of event. The police write their reports in Swedish.',
      traffic: 'Try a street, a town or a road number such as E4 or 84.',
    },
    clearFilter: 'Clear search and filter',
  },
  sv: {
    titles: { police: 'Polishändelser', traffic: 'Trafikhändelser' },
    searchLabels: { police: 'Sök typ, plats eller text', traffic: 'Sök väg, plats eller text' },
    scopes: { local: 'Nära %{place}', national: 'Hela Sverige' },
    policeDistanceNote:
      'Avstånden gäller från %{place} till kommunen, inte till den exakta platsen.',
    trafficNote: 'Rapporterat av Trafikverket inom 25 km.',
    sections: {
      county: 'I övriga länet',
      priority: 'Olyckor och avstängningar',
      longTerm: 'Långvariga',
    },
    eventCount: { one: '1 händelse', other: '%{count} händelser' },
    allCategories: 'Alla',
    categories: {
      police: {
        traffic: 'Trafik',
        violence: 'Våld',
        theft: 'Stöld',
        fire: 'Brand',
        other: 'Övrigt',
      },
      traffic: {
        accident: 'Olyckor',
        closure: 'Avstängningar',
        obstacle: 'Hinder',
        roadworks: 'Vägarbeten',
        ferry: 'Färjor',
        other: 'Övrigt',
      },
    },
    noMatches: 'Inga träffar',
    noMatchesDescription: {
      police: 'Prova med en kommun eller en typ av händelse.',
      traffic: 'Prova med en gata, en ort eller ett vägnummer som E4 eller 84.',
    },
    clearFilter: 'Rensa sökning och filter',
  },
};
