export default {
  en: {
    previousPage: 'Previous page',
    nextPage: 'Next page',
    openExternally: 'Open in browser',
    failedTitle: "Couldn't open the page",
    failedDescription: 'The site is not answering, or the page has been removed.',
    offlineDescription: 'Connect to the internet to read it.',
  },
  sv: {
    previousPage: 'Föregående sida',
    nextPage: 'Nästa sida',
    openExternally: 'Öppna i webbläsaren',
    failedTitle: 'Sidan kunde inte öppnas',
    failedDescription: 'Webbplatsen svarar inte, eller så har sidan tagits bort.',
    offlineDescription: 'Anslut till internet för att läsa den.',
  },
};
