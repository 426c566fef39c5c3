export default {
  en: {
    longTermCount: {
      one: '1 long-term roadwork or notice',
      other: '%{count} long-term roadworks and notices',
    },
    closureCount: { one: '1 road closure', other: '%{count} road closures' },
    showMore: 'Show %{count} more',
    roadClosed: 'Road closed',
    incomplete: 'Trafikverket sent only part of the list.',
    severity: {
      1: 'No impact stated',
      2: 'Minor impact',
      3: 'Moderate impact',
      4: 'Major impact',
      5: 'Severe impact',
    },
  },
  sv: {
    longTermCount: {
      one: '1 långvarigt arbete eller meddelande',
      other: '%{count} långvariga arbeten och meddelanden',
    },
    closureCount: { one: '1 avstängd väg', other: '%{count} avstängda vägar' },
    showMore: 'Visa %{count} till',
    roadClosed: 'Vägen avstängd',
    incomplete: 'Trafikverket skickade bara en del av listan.',
    severity: {
      1: 'Ingen angiven påverkan',
      2: 'Liten påverkan',
      3: 'Måttlig påverkan',
      4: 'Stor påverkan',
      5: 'Mycket stor påverkan',
    },
  },
};
