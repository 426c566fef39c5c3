export default {
  en: {
    weatherPlaceLimit: 'Maximum %{limit} places',
    savedTripLimit: 'Maximum %{limit} trips',
    placeNameLength: 'A name must have 1–%{limit} characters',
    saveFailed: "Couldn't save the change. Check that your phone has free storage.",
    openFailed: "Couldn't open the link",
    shareFailed: "Couldn't share the link",
    renderTitle: 'Something went wrong',
    renderDescription: 'Utkik could not show this screen. Your places and trips are still saved.',
    reload: 'Reload',
  },
  sv: {
    weatherPlaceLimit: 'Högst %{limit} platser',
    savedTripLimit: 'Högst %{limit} resor',
    placeNameLength: 'Namnet måste ha 1–%{limit} tecken',
    saveFailed:
      'Ändringen kunde inte sparas. Kontrollera att det finns ledigt utrymme i telefonen.',
    openFailed: 'Länken kunde inte öppnas',
    shareFailed: 'Länken kunde inte delas',
    renderTitle: 'Något gick fel',
    renderDescription: 'Utkik kunde inte visa sidan. Dina platser och resor finns kvar.',
    reload: 'Ladda om',
  },
};
