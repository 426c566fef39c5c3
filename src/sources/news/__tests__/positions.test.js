import { createTestNewsSource, findTestPlace } from '../../../../test/fakes/createTestNewsSource';
import { buildGdeltBody } from '../../../../test/fixtures/news';

const NO_POSITION = { lat: null, lon: null, placeName: null };

const fetchArticle = async (title, scope, places) => {
  const { news } = createTestNewsSource(() => ({ body: buildGdeltBody([title]) }));
  const [article] = await news.fetchArticles({ scope, places });
  return article;
};

const getPosition = (name) => {
  const { lat, lon } = findTestPlace(name);
  return { lat, lon, placeName: name };
};

describe('the position of a local article', () => {
  it('is the queried town', async () => {
    const article = await fetchArticle('Ny bro', 'local', [findTestPlace('Malmö')]);

    expect(article).toMatchObject({ scope: 'local', ...getPosition('Malmö') });
  });

  it('is the town, not the position of a device near it', async () => {
    const town = findTestPlace('Kiruna');
    const article = await fetchArticle('Ny bro', 'local', [{ ...town, lat: town.lat + 0.01 }]);

    expect(article).toMatchObject(getPosition('Kiruna'));
  });
});

describe('the position of a national article', () => {
  it.each([
    ['Brand i Malmö : tre till sjukhus', 'Malmö'],
    ['Göteborgs hamn växer', 'Göteborg'],
    ['I Umeå byggs det mest', 'Umeå'],
    ['På Gotland råder vattenbrist', 'Gotland'],
    ['Ny skola i Upplands Väsby', 'Upplands Väsby'],
    ['Varg siktad i Dals - Ed', 'Dals-Ed'],
    ['Ny skola i Håbo', 'Håbo'],
    ['Lund växer – Lunds bostadskö likaså', 'Lund'],
  ])('with the title %j is %s', async (title, expectedName) => {
    expect(await fetchArticle(title, 'national')).toMatchObject({
      placeName: expectedName,
      lat: expect.any(Number),
      lon: expect.any(Number),
    });
  });

  it.each([
    'Räntan sänks',
    'Mark säljs till rekordpris',
    'Vara eller inte vara',
    'Berg av sopor växer',
    'Sala blir kvar i klubben',
    'Åre lockar fler',
    'Tåg mellan Malmö och Lund ställs in',
    'Sträckan Malmö - Lund stängs',
    'Stockholmsbörsen stiger',
    'Kalmar FF vann igen',
    'Tränaren Lund slutar',
    'Fler vargar i Örebro län',
  ])('with the title %j is null', async (title) => {
    expect(await fetchArticle(title, 'national')).toMatchObject(NO_POSITION);
  });
});

describe('the position of a route article', () => {
  const places = ['Stockholm', 'Märsta', 'Uppsala'].map(findTestPlace);

  it('is the queried town that the title names', async () => {
    const article = await fetchArticle('Ny station i Märsta', 'local', places);

    expect(article).toMatchObject(getPosition('Märsta'));
  });

  it('is null when the title names no queried town', async () => {
    expect(await fetchArticle('Ny station i Malmö', 'local', places)).toMatchObject(NO_POSITION);
  });
});

describe('the position of an international article', () => {
  it('is null, also when the title names a Swedish town', async () => {
    const body = buildGdeltBody(['Summit opens in Stockholm']);
    body.articles[0].sourcecountry = 'Germany';
    const { news } = createTestNewsSource(() => ({ body }));

    expect(await news.fetchArticles({ scope: 'international' })).toMatchObject([NO_POSITION]);
  });
});
