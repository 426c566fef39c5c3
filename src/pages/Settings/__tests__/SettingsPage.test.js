import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, settleApp } from '../../../../test/renderApp';
import { pressButton, pressControl, pressTab, selectPlace } from '../../../../test/userActions';
import { DARK_COLORS } from '../../../theme';

const openSettings = async (options) => {
  const app = await renderApp(options);
  await pressButton('Settings');
  return app;
};

const reopenSettings = async (app) => {
  await app.restart();
  await pressButton(/^(Settings|Inställningar)$/);
};

const getRow = (name) => screen.getByRole('button', { name });

const selectOption = async (rowLabel, role, optionLabel) => {
  await pressButton(rowLabel);
  await pressControl(role, optionLabel);
};

describe('a changed setting', () => {
  const setHomePlace = async () => {
    await pressButton('Home place, Not set');
    await selectPlace('Umeå');
  };

  it.each([
    ['Home place, Umeå', setHomePlace],
    ['Språk, Svenska', () => selectOption(/^Language/, 'radio', 'Svenska')],
    ['Reduced motion, Always on', () => selectOption(/^Reduced motion/, 'radio', 'Always on')],
    ['Default map layers, News, Traffic', () => selectOption(/^Default map/, 'checkbox', 'Police')],
    ['Market tickers, OMXS30, S&P 500', () => selectOption(/^Market/, 'checkbox', 'Bitcoin')],
  ])('survives a restart as %j', async (expectedLabel, changeSetting) => {
    const app = await openSettings();

    await changeSetting();
    await reopenSettings(app);

    expect(getRow(expectedLabel)).toBeOnTheScreen();
  });

  it('survives a restart as the dark theme', async () => {
    const app = await openSettings();

    await pressTab('Dark');
    await reopenSettings(app);

    expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
  });

  it('applies the theme at once', async () => {
    await openSettings();

    await pressTab('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: DARK_COLORS.text,
    });
  });

  it('applies the language at once', async () => {
    await openSettings();

    await selectOption(/^Language/, 'radio', 'Svenska');

    expect(screen.getByRole('heading', { name: 'Inställningar' })).toBeOnTheScreen();
  });

  it('applies the home place to Now when location is denied', async () => {
    await openSettings({ locationMode: 'denied' });

    await setHomePlace();
    await pressButton('Back');

    expect(getRow('Umeå, change place')).toBeOnTheScreen();
  });

  it('applies the ticker selection to Now', async () => {
    await openSettings();

    await selectOption(/^Market/, 'checkbox', 'Bitcoin');
    await pressButton('Done');
    await pressButton('Back');
    await pressTab('World');

    expect(screen.getByText('OMXS30')).toBeOnTheScreen();
    expect(screen.queryByText('Bitcoin')).toBeNull();
  });

  it('keeps every tap that is made before the first one is saved', async () => {
    await openSettings();
    await pressButton(/^Market/);

    screen.getAllByRole('checkbox').forEach((checkbox) => fireEvent.press(checkbox));
    await settleApp();
    await pressButton('Done');

    expect(getRow('Market tickers, None')).toBeOnTheScreen();
  });

  it('stays unchanged, with a message, when it cannot be saved', async () => {
    const writeText = () => Promise.reject(new Error('No space left on device'));
    await openSettings({
      replaceServices: ({ fileSystem }) => ({ fileSystem: { ...fileSystem, writeText } }),
    });

    await selectOption(/^Market/, 'checkbox', 'Bitcoin');

    expect(screen.getByText(/^Couldn't save the change/)).toBeOnTheScreen();
    expect(getRow('Market tickers, All')).toBeOnTheScreen();
  });
});

describe('Units', () => {
  it('is metric and is not a button', async () => {
    await openSettings();

    expect(screen.getByText('Metric')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Units/ })).toBeNull();
  });
});

describe('Clear cache', () => {
  const clearCache = async () => {
    await pressButton(/^Clear cache, [1-9]\d* kB$/);
    await pressButton('Clear');
  };

  it('reduces the size to 0 kB', async () => {
    await openSettings();

    await clearCache();

    expect(getRow('Clear cache, 0 kB')).toBeOnTheScreen();
  });

  it('keeps the records', async () => {
    const app = await openSettings({ seed: { homePlaceName: 'Lund' } });

    await clearCache();
    await reopenSettings(app);

    expect(getRow('Home place, Lund')).toBeOnTheScreen();
  });

  it('lets Now load its cards again', async () => {
    await openSettings();

    await clearCache();
    await pressButton('Back');

    expect(screen.getAllByRole('button', { name: /Göteborg.*\.example/ })).toHaveLength(5);
  });
});

describe('Delete all my data', () => {
  it('deletes nothing when the dialog is cancelled', async () => {
    const app = await openSettings({ seed: { homePlaceName: 'Lund' } });

    await pressButton('Delete all my data');
    await pressButton('Cancel');
    await reopenSettings(app);

    expect(getRow('Home place, Lund')).toBeOnTheScreen();
  });
});
