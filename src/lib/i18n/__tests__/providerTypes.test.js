import { translatePoliceType } from '../policeTypes';
import { translateTrafficType } from '../trafficTypes';

describe.each([
  ['translatePoliceType', translatePoliceType, 'Trafikolycka, vilt', 'Wildlife collision'],
  ['translateTrafficType', translateTrafficType, 'Vägen avstängd', 'Road closed'],
])('%s', (_, translateType, swedishType, englishType) => {
  it('translates to English', () => {
    expect(translateType(swedishType, 'en')).toBe(englishType);
  });

  it("keeps the provider's label in Swedish", () => {
    expect(translateType(swedishType, 'sv')).toBe(swedishType);
  });

  it('keeps an unknown type', () => {
    expect(translateType('En ny typ', 'en')).toBe('En ny typ');
  });
});
