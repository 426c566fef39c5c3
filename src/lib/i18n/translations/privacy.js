export default {
  en: {
    title: 'No account, no ads, no tracking',
    summary:
      'Your places, trips and settings are stored on this phone, and on an iPhone also in your backup. Utkik has no server and collects nothing: it asks each provider directly.',
    emergencyTitle: 'In an emergency, call 112',
    emergencyDescription:
      'Utkik does not show public emergency alerts (VMA), and its reports can be late or incomplete.',
    recipientsTitle: 'What each provider receives',
    recipients: {
      weather: {
        title: 'SMHI',
        description:
          'Coordinates rounded to about 1 km: your position or chosen place, your weather places and points along a trip.',
      },
      police: {
        title: 'Polismyndigheten',
        description:
          'No place. Utkik loads all of Sweden and picks the nearby events on your phone.',
      },
      traffic: {
        title: 'Trafikverket',
        description:
          'Coordinates rounded to about 1 km: your position or chosen place, and points along a trip. Also the app’s key, which is the same for everyone.',
      },
      news: {
        title: 'GDELT',
        description:
          'Names of towns: the one you are in or have chosen, its municipality, and those along a trip.',
      },
      markets: {
        title: 'Yahoo Finance',
        description: 'The same ticker symbols from everyone, whichever ones you have chosen.',
      },
      maps: {
        title: 'Google Maps or Apple Maps',
        description:
          "The area that a map shows, under the map provider's own privacy terms. Navigate passes the trip's start and destination to your maps app.",
      },
      websites: {
        title: 'Websites',
        description:
          'Nothing until you open a page. It opens in private mode, but can have its own ads and tracking.',
      },
    },
    everyRequest:
      "Each of them also sees your IP address, and the data providers see the app's name and version. Place search and route finding run on your phone.",
    creditsTitle: 'Data from',
    credits: {
      smhi: 'Forecasts and warnings, processed by Utkik · CC BY 4.0',
      police: 'Police events',
      trafikverket: 'Traffic information · CC0',
      gdelt: 'News index',
      yahoo: 'Quotes, which can be delayed',
      geoNames: 'Place names, modified · CC BY 4.0',
      statisticsSweden: 'Municipalities and counties, through kommunkoder · MIT',
      trainline: 'Station coordinates · ODbL',
      openStreetMap: 'Country borders · ODbL',
      naturalEarth: 'Main roads · public domain',
      cldr: 'Country names · Unicode License',
    },
    licencesTitle: 'Licences',
    version: 'Utkik version %{version}',
  },
  sv: {
    title: 'Inget konto, ingen reklam, ingen spårning',
    summary:
      'Dina platser, resor och inställningar sparas i den här telefonen, på iPhone även i din säkerhetskopia. Utkik har ingen server och samlar inte in något, utan frågar varje källa direkt.',
    emergencyTitle: 'Ring 112 i en nödsituation',
    emergencyDescription:
      'Utkik visar inga VMA (viktigt meddelande till allmänheten), och rapporterna kan vara sena eller ofullständiga.',
    recipientsTitle: 'Det här får varje källa veta',
    recipients: {
      weather: {
        title: 'SMHI',
        description:
          'Koordinater avrundade till cirka 1 km: din position eller valda plats, dina väderplatser och punkter längs en resa.',
      },
      police: {
        title: 'Polisen',
        description:
          'Ingen plats. Utkik hämtar hela Sverige och väljer ut händelserna i telefonen.',
      },
      traffic: {
        title: 'Trafikverket',
        description:
          'Koordinater avrundade till cirka 1 km: din position eller valda plats och punkter längs en resa. Dessutom appens nyckel, som är densamma för alla.',
      },
      news: {
        title: 'GDELT',
        description:
          'Ortnamn: orten du är på eller har valt, dess kommun och orterna längs en resa.',
      },
      markets: {
        title: 'Yahoo Finance',
        description: 'Samma kurssymboler från alla, oavsett vilka du har valt.',
      },
      maps: {
        title: 'Google Maps eller Apple Kartor',
        description:
          'Området som en karta visar, enligt karttjänstens egna integritetsvillkor. Navigera skickar resans start och mål till din kartapp.',
      },
      websites: {
        title: 'Webbplatser',
        description:
          'Inget förrän du öppnar en sida. Den öppnas i privat läge men kan ha egen reklam och spårning.',
      },
    },
    everyRequest:
      'Alla ser också din IP-adress, och datakällorna ser appens namn och version. Platser söks och rutter beräknas i telefonen.',
    creditsTitle: 'Data från',
    credits: {
      smhi: 'Prognoser och varningar, bearbetade av Utkik · CC BY 4.0',
      police: 'Polishändelser',
      trafikverket: 'Trafikinformation · CC0',
      gdelt: 'Nyhetsindex',
      yahoo: 'Kurser, som kan vara fördröjda',
      geoNames: 'Ortnamn, bearbetade · CC BY 4.0',
      statisticsSweden: 'Kommuner och län, via kommunkoder · MIT',
      trainline: 'Stationers koordinater · ODbL',
      openStreetMap: 'Landsgränser · ODbL',
      naturalEarth: 'Större vägar · fri att använda',
      cldr: 'Landsnamn · Unicode License',
    },
    licencesTitle: 'Licenser',
    version: 'Utkik version %{version}',
  },
};
