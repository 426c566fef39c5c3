export default {
  en: {
    label: 'Search for a place',
    suggestions: 'Suggestions',
    noResultsTitle: 'No place called “%{query}”',
    noResultsDescription: {
      world: 'Check the spelling, or try the nearest larger town.',
      nordic: 'Try the nearest larger town in Sweden, Norway, Denmark or Finland.',
    },
    offlineTitle: 'Search is off while you are offline',
    offlineDescription: 'Connect to the internet to choose another place.',
    failedTitle: "Couldn't search",
    failedDescription: 'Type the name again.',
  },
  sv: {
    label: 'Sök plats',
    suggestions: 'Förslag',
    noResultsTitle: 'Ingen plats heter ”%{query}”',
    noResultsDescription: {
      world: 'Kontrollera stavningen eller prova närmaste större ort.',
      nordic: 'Prova närmaste större ort i Sverige, Norge, Danmark eller Finland.',
    },
    offlineTitle: 'Det går inte att söka offline',
    offlineDescription: 'Anslut till internet för att välja en annan plats.',
    failedTitle: 'Sökningen misslyckades',
    failedDescription: 'Skriv namnet igen.',
  },
};
