import { cleanTitle } from '../cleanTitle';

const SWEDISH_SITE = { domain: 'dagsbladet.example', language: 'Swedish' };
const ENGLISH_SITE = { domain: 'dailyglobe.example', language: 'English' };

describe('cleanTitle', () => {
  it.each([
    ['Brand i centrum : tre till sjukhus', 'Brand i centrum: tre till sjukhus'],
    ['  Vem vann ?  Inte vi ! ', 'Vem vann? Inte vi!'],
    ['Räntan ( och hyran ) stiger , igen', 'Räntan (och hyran) stiger, igen'],
    ['Upp 3 , 4 procent klockan 14 : 30', 'Upp 3,4 procent klockan 14:30'],
    ['Störst 2026 , 3 nya kandidater', 'Störst 2026, 3 nya kandidater'],
    ['EU : s besked om E4 : an vid S : t Olof', 'EU:s besked om E4:an vid S:t Olof'],
    ['25 - åring tog SM - guld i 1700 - talsdräkt', '25-åring tog SM-guld i 1700-talsdräkt'],
    ['Matchen slutade 3 - 1', 'Matchen slutade 3-1'],
    ['Brand i villa - en till sjukhus', 'Brand i villa - en till sjukhus'],
  ])('repairs the Swedish title %j', (rawTitle, expectedTitle) => {
    expect(cleanTitle(rawTitle, SWEDISH_SITE)).toBe(expectedTitle);
  });

  it.each([
    ['Pilots end two - week strike', 'Pilots end two-week strike'],
    ['Prices fall - but rents rise', 'Prices fall - but rents rise'],
  ])('repairs the English title %j', (rawTitle, expectedTitle) => {
    expect(cleanTitle(rawTitle, ENGLISH_SITE)).toBe(expectedTitle);
  });

  it.each([' - The Daily Globe', ' | DailyGlobe News', ' – dailyglobe . example'])(
    'removes the site name suffix %j',
    (suffix) => {
      expect(cleanTitle(`Ports reopen${suffix}`, ENGLISH_SITE)).toBe('Ports reopen');
    },
  );

  it('keeps a clause that starts with the site name', () => {
    const title = 'Kritik mot granskningen – Dagsbladet svarar';

    expect(cleanTitle(title, SWEDISH_SITE)).toBe(title);
  });
});
