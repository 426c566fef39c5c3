export default {
  en: {
    justNow: 'just now',
    minutesAgo: '%{minutes} min ago',
    hoursAgo: '%{hours} h ago',
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
    minutes: '%{minutes} min',
    hours: '%{hours} h',
    percent: '%{value}%',
  },
  sv: {
    justNow: 'nyss',
    minutesAgo: 'för %{minutes} min sedan',
    hoursAgo: 'för %{hours} tim sedan',
    today: 'I dag',
    yesterday: 'I går',
    tomorrow: 'I morgon',
    minutes: '%{minutes} min',
    hours: '%{hours} tim',
    percent: '%{value}\u00a0%',
  },
};
