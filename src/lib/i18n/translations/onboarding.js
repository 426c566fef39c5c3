export default {
  en: {
    tagline: 'Sweden, right now.',
    nearby: {
      title: 'What is happening near you',
      description: 'Police, traffic, weather and news in one view.',
    },
    trips: {
      title: 'Know before you drive',
      description: 'Weather and incidents along the whole route.',
    },
    privacy: { title: 'Private', description: 'No account, no ads, no tracking.' },
    locationUse: 'Utkik uses your location to show what is near you, only while the app is open.',
    continue: 'Continue',
    homeTitle: 'Choose your home place',
    homeReason: {
      denied: 'Without your location, Utkik shows what is happening around the place you choose.',
      unavailable: "Your position couldn't be found. Utkik uses this place until it can.",
    },
  },
  sv: {
    tagline: 'Sverige, just nu.',
    nearby: {
      title: 'Det som händer nära dig',
      description: 'Polis, trafik, väder och nyheter på ett ställe.',
    },
    trips: { title: 'Ha koll innan du kör', description: 'Väder och händelser längs hela vägen.' },
    privacy: { title: 'Privat', description: 'Inget konto, ingen reklam, ingen spårning.' },
    locationUse:
      'Utkik använder din plats för att visa vad som händer nära dig, bara när appen är öppen.',
    continue: 'Fortsätt',
    homeTitle: 'Välj din hemort',
    homeReason: {
      denied: 'Utan din position visar Utkik det som händer kring orten du väljer.',
      unavailable: 'Din position hittades inte. Utkik använder den här orten så länge.',
    },
  },
};
