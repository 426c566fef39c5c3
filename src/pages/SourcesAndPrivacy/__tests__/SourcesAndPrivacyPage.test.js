import { screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { version } from '../../../../package.json';
import { renderApp } from '../../../../test/renderApp';
import { pressButton, pressControl } from '../../../../test/userActions';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Sources and privacy');
});

describe('Sources and privacy', () => {
  it('credits the providers and the bundled data', () => {
    const credits = screen.getAllByRole('link').map((link) => link.props.accessibilityLabel);

    expect(credits).toEqual(
      expect.arrayContaining([
        'SMHI, Forecasts and warnings, processed by Utkik · CC BY 4.0',
        'Polismyndigheten, Police events',
        'Trafikverket, Traffic information · CC0',
        'The GDELT Project, News index',
        'GeoNames, Place names, modified · CC BY 4.0',
        'Trainline, Station coordinates · ODbL',
        '© OpenStreetMap contributors, Country borders · ODbL',
      ]),
    );
  });

  it('has a translation for every recipient and credit', () => {
    expect(screen.queryByText(/missing .* translation/)).toBeNull();
  });

  it("opens a credit's website", async () => {
    await pressControl('link', /^GeoNames/);

    expect(screen.UNSAFE_getByType(WebView).props.source.uri).toBe('https://www.geonames.org');
  });

  it('shows the MIT notice of the municipality list', async () => {
    await pressButton(/^MIT License/);

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });

  it('says that it shows no emergency alerts', () => {
    expect(screen.getByText('In an emergency, call 112')).toBeOnTheScreen();
    expect(screen.getByText(/does not show public emergency alerts/)).toBeOnTheScreen();
  });

  it('shows the app version', () => {
    expect(screen.getByText(`Utkik version ${version}`)).toBeOnTheScreen();
  });
});
