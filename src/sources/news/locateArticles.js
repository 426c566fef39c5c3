import { createTitleLocator } from './createTitleLocator';

const createPlaceFinder = (scope, towns, gazetteer) => {
  if (scope === 'national') {
    const findMunicipalities = createTitleLocator(gazetteer.listMunicipalities());
    return (title) => {
      const municipalities = findMunicipalities(title);
      return municipalities.length === 1 ? municipalities[0] : null;
    };
  }
  if (towns.length === 1) {
    return () => towns[0];
  }
  // The response to a route query does not say which town matched.
  const findTowns = createTitleLocator(towns);
  return (title) => findTowns(title)[0];
};

/** Adds `scope`, `lat`, `lon` and `placeName` to articles. `towns` are those of the query. */
export const locateArticles = (articles, { scope, towns, gazetteer }) => {
  const findPlace = createPlaceFinder(scope, towns, gazetteer);
  return articles.map((article) => {
    const { name = null, lat = null, lon = null } = findPlace(article.title) ?? {};
    return { ...article, scope, lat, lon, placeName: name };
  });
};
