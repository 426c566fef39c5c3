export default {
  en: {
    unreadable: {
      title: "Couldn't read your saved data",
      description: 'Nothing has been changed. Try again, or restart your phone.',
    },
    newerFormat: {
      title: 'Update Utkik to continue',
      description:
        'Your places and trips were saved by a newer version. They are untouched and open again once you update.',
    },
    restored: {
      title: 'Your data was restored',
      description: 'A saved file was damaged, so Utkik used its backup copy.',
    },
    lost: {
      title: "Some saved data couldn't be read",
      description:
        'A saved file was damaged. Utkik has set it aside, so places, trips or settings may be missing.',
    },
    deleteAll: 'Delete all my data',
    deleteAllTitle: 'Delete all your data?',
    deleteAllDescription:
      'Your places, trips and settings are removed from this phone. This cannot be undone.',
    deleteAllConfirm: 'Delete everything',
  },
  sv: {
    unreadable: {
      title: 'Dina sparade uppgifter kunde inte läsas',
      description: 'Inget har ändrats. Försök igen eller starta om telefonen.',
    },
    newerFormat: {
      title: 'Uppdatera Utkik för att fortsätta',
      description:
        'Dina platser och resor sparades av en nyare version. De är orörda och öppnas igen när du har uppdaterat.',
    },
    restored: {
      title: 'Dina uppgifter har återställts',
      description: 'En sparad fil var skadad, så Utkik använde säkerhetskopian.',
    },
    lost: {
      title: 'Vissa sparade uppgifter kunde inte läsas',
      description:
        'En sparad fil var skadad. Utkik har lagt den åt sidan, så platser, resor eller inställningar kan saknas.',
    },
    deleteAll: 'Radera alla mina uppgifter',
    deleteAllTitle: 'Radera alla dina uppgifter?',
    deleteAllDescription:
      'Dina platser, resor och inställningar tas bort från telefonen. Det går inte att ångra.',
    deleteAllConfirm: 'Radera allt',
  },
};
