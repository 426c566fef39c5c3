export default {
  en: {
    scopes: { local: 'Local', national: 'National', international: 'International' },
    titles: {
      local: 'News from %{place}',
      national: 'News from Sweden',
      international: 'News from the world',
    },
    latest: 'Latest',
    credit: 'Headlines from the GDELT Project. Times show when it found each article.',
    empty: {
      title: 'No articles found',
      local:
        'GDELT found nothing about %{place} from the past week. Small towns are rarely covered, so try a larger one nearby.',
      other: 'GDELT may be busy. Pull down to try again.',
      changePlace: 'Choose another place',
      showNational: 'Show national news',
    },
  },
  sv: {
    scopes: { local: 'Lokalt', national: 'Inrikes', international: 'Utrikes' },
    titles: {
      local: 'Nyheter från %{place}',
      national: 'Nyheter från Sverige',
      international: 'Nyheter från världen',
    },
    latest: 'Senaste',
    credit: 'Rubriker från GDELT Project. Tiderna visar när artiklarna hittades.',
    empty: {
      title: 'Inga artiklar hittades',
      local:
        'GDELT hittade inget om %{place} från den senaste veckan. Små orter bevakas sällan, så prova en större i närheten.',
      other: 'GDELT kan vara hårt belastat. Dra nedåt för att försöka igen.',
      changePlace: 'Välj en annan plats',
      showNational: 'Visa inrikesnyheter',
    },
  },
};
