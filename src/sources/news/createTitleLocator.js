// Place names that are also Swedish words or personal names.
const AMBIGUOUS_NAMES = new Set(
  'Ale Berg Dorotea Ed Eda Kil Mark Nora Sala Salem Svedala Trosa Vara Vilhelmina Åre'.split(' '),
);

// Adjacent capitalized words form one name, so "Anna Lund", "Malmö FF" and "Kalmar län" do not
// name a town, and "Upplands Väsby" does.
const PROPER_NAME_PATTERN = /\p{Lu}\p{L}+(?:[ -]\p{Lu}\p{L}+)*(?: län(?!\p{L}))?/gu;
// Words that are capitalized only because they start the title.
const LEADING_WORD_PATTERN = /^(?:Centrala|Från|Hela|Linjen|På|Sträckan|Till) /;

/**
 * Returns `findNamedPlaces(title)`, which lists the members of `places` that a title names, in order of
 * appearance. A genitive ("Malmös") counts; a compound ("Stockholmsbörsen") does not.
 */
export const createTitleLocator = (places) => {
  const placeByName = new Map(
    places.filter(({ name }) => !AMBIGUOUS_NAMES.has(name)).map((place) => [place.name, place]),
  );
  const findPlace = (name) => placeByName.get(name) ?? placeByName.get(name.replace(/s$/, ''));

  return (title) => {
    // GDELT writes "Dals-Ed" as "Dals - Ed".
    const properNames = title.replaceAll(' - ', '-').match(PROPER_NAME_PATTERN) ?? [];
    const namedPlaces = properNames
      .map((name) => name.replace(LEADING_WORD_PATTERN, ''))
      .flatMap((name) => findPlace(name) ?? name.split('-').map(findPlace));
    return [...new Set(namedPlaces.filter(Boolean))];
  };
};
