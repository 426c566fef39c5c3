export default {
  en: {
    levels: { yellow: 'Yellow warning', orange: 'Orange warning', red: 'Red warning' },
    counts: {
      yellow: { one: '1 yellow warning', other: '%{count} yellow warnings' },
      orange: { one: '1 orange warning', other: '%{count} orange warnings' },
      red: { one: '1 red warning', other: '%{count} red warnings' },
    },
    now: 'Now',
    period: '%{start} – %{end}',
    openPeriod: '%{start} – until further notice',
    checkFailed: 'Warnings could not be checked',
    retry: 'Tap to retry',
    detailTitle: 'Weather warning',
    statuses: { upcoming: 'Upcoming', active: 'In effect', ended: 'Ended' },
    issued: 'Issued by %{provider}',
  },
  sv: {
    levels: { yellow: 'Gul varning', orange: 'Orange varning', red: 'Röd varning' },
    counts: {
      yellow: { one: '1 gul varning', other: '%{count} gula varningar' },
      orange: { one: '1 orange varning', other: '%{count} orange varningar' },
      red: { one: '1 röd varning', other: '%{count} röda varningar' },
    },
    now: 'Nu',
    period: '%{start} – %{end}',
    openPeriod: '%{start} – tills vidare',
    checkFailed: 'Varningar kunde inte kontrolleras',
    retry: 'Tryck för att försöka igen',
    detailTitle: 'Varning',
    statuses: { upcoming: 'Kommande', active: 'Gäller nu', ended: 'Har upphört' },
    issued: 'Utfärdad av %{provider}',
  },
};
