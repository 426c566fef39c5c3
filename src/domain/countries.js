// Sweden and its neighbours, which the road graph covers. Åland (AX) has a country code of its own.
const NORDIC_COUNTRY_CODES = ['SE', 'NO', 'DK', 'FI', 'AX'];

export const isInSweden = ({ countryCode }) => countryCode === 'SE';

export const isInNordicRegion = ({ countryCode }) => NORDIC_COUNTRY_CODES.includes(countryCode);
