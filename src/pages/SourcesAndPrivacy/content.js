import { ARTICLE_ICON } from '../../components';

/** Everyone who receives a request. `name` is the key under `privacy.recipients`. */
export const RECIPIENTS = [
  { name: 'weather', icon: 'weather-partly-cloudy', color: 'primary' },
  { name: 'police', icon: 'police-badge', color: 'police' },
  { name: 'traffic', icon: 'traffic-cone', color: 'traffic' },
  { name: 'news', icon: ARTICLE_ICON, color: 'news' },
  { name: 'markets', icon: 'chart-line', color: 'success' },
  { name: 'maps', icon: 'map-outline', color: 'primary' },
  { name: 'websites', icon: 'web', color: 'textSecondary' },
];

/** The attributions that the data's licences require. `name` is the key under `privacy.credits`. */
export const CREDITS = [
  { name: 'smhi', title: 'SMHI', url: 'https://www.smhi.se' },
  { name: 'police', title: 'Polismyndigheten', url: 'https://polisen.se' },
  { name: 'trafikverket', title: 'Trafikverket', url: 'https://www.trafikverket.se' },
  { name: 'gdelt', title: 'The GDELT Project', url: 'https://www.gdeltproject.org' },
  { name: 'yahoo', title: 'Yahoo Finance', url: 'https://finance.yahoo.com' },
  { name: 'geoNames', title: 'GeoNames', url: 'https://www.geonames.org' },
  { name: 'statisticsSweden', title: 'SCB', url: 'https://www.scb.se' },
  { name: 'trainline', title: 'Trainline', url: 'https://github.com/trainline-eu/stations' },
  {
    name: 'openStreetMap',
    title: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
  },
  { name: 'naturalEarth', title: 'Natural Earth', url: 'https://www.naturalearthdata.com' },
  { name: 'cldr', title: 'Unicode CLDR', url: 'https://www.unicode.org/license.txt' },
];

export const LICENCES = [
  { title: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { title: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
];

/** The notice of `kommunkoder`, the package that supplies the list of municipalities. */
export const MIT_NOTICE = {
  title: 'MIT License',
  packageName: 'kommunkoder',
  text: [
    'Copyright (c) Simon Johansson',
    'Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:',
    'The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.',
    'THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.',
  ].join('\n\n'),
};
