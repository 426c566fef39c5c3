export default {
  en: {
    titles: { police: 'Police events', traffic: 'Traffic incidents' },
    searchLabels: { police: 'Search events', traffic: 'Search road or place' },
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
    noMatches: 'No matches',
    noMatchesDescription: {
      police: 'Try a municipality or a type of event. The police write their reports in Swedish.',
      traffic: 'Try a street, a town or a road number such as E4 or 84.',
    },
    clearFilter: 'Clear search and filter',
  },
  sv: {
    titles: { police: 'Polishändelser', traffic: 'Trafikhändelser' },
    searchLabels: { police: 'Sök händelse', traffic: 'Sök väg eller ort' },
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
    noMatches: 'Inga träffar',
    noMatchesDescription: {
      police: 'Prova med en kommun eller en typ av händelse.',
      traffic: 'Prova med en gata, en ort eller ett vägnummer som E4 eller 84.',
    },
    clearFilter: 'Rensa sökning och filter',
  },
};
