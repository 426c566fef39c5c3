import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { pressButton, pressTab, selectPlace } from '../userActions';

const SEED = { homePlaceName: 'Lund' };

const replaceFileSystem =
  (methods) =>
  ({ fileSystem }) => ({ fileSystem: { ...fileSystem, ...methods } });
const withFullDisk = replaceFileSystem({ writeText: () => Promise.reject(new Error('ENOSPC')) });

const overwriteFiles = (app, pathPattern, getText) =>
  [...app.files]
    .filter(([path]) => pathPattern.test(path))
    .forEach(([path, file]) => app.files.set(path, { ...file, text: getText(file.text) }));

describe('a full disk', () => {
  it('does not keep the cards from loading', async () => {
    await renderApp({ replaceServices: withFullDisk });

    expect(screen.getAllByText('updated just now')).toHaveLength(4);
  });

  it('is reported when a place cannot be saved', async () => {
    await renderApp({ locationMode: 'denied', replaceServices: withFullDisk });

    await pressButton('Choose a place');
    await selectPlace('Lund');

    expect(screen.getByText(/^Couldn't save the change/)).toBeOnTheScreen();
  });
});

describe('a corrupt cache file', () => {
  it('is replaced by a new response', async () => {
    const app = await renderApp();
    overwriteFiles(app, /^cache/, (text) => text.slice(0, 100));

    await app.restart();

    expect(screen.getAllByText('updated just now')).toHaveLength(4);
  });
});

describe('a corrupt records file', () => {
  it('is restored, and the user is told', async () => {
    const app = await renderApp({ seed: SEED, locationMode: 'denied' });
    overwriteFiles(app, /places\.json/, () => '');

    await app.restart();
    expect(screen.getByText('Your data was restored')).toBeOnTheScreen();
    await pressButton('OK');

    expect(screen.getByRole('button', { name: 'Lund, change place' })).toBeOnTheScreen();
  });

  it('is reported when its backup is corrupt too', async () => {
    const app = await renderApp({ seed: SEED });
    overwriteFiles(app, /records\/places/, () => '');

    await app.restart();

    expect(screen.getByText("Some saved data couldn't be read")).toBeOnTheScreen();
  });
});

describe('records that cannot be opened', () => {
  it('ask for an update when their format is newer', async () => {
    const app = await renderApp({ seed: SEED });
    overwriteFiles(app, /records\/places/, () => '{"formatVersion":2}');

    await app.restart();

    expect(screen.getByText('Update Utkik to continue')).toBeOnTheScreen();
  });

  it('open at Retry once they can be read', async () => {
    let isReadable = false;
    await renderApp({
      replaceServices: ({ fileSystem }) => ({
        fileSystem: {
          ...fileSystem,
          readText: (path) =>
            isReadable ? fileSystem.readText(path) : Promise.reject(new Error('EIO')),
        },
      }),
    });
    isReadable = true;

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  const renderWithInvalidQuotes = async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({
      replaceServices: ({ sources }) => ({
        sources: { ...sources, markets: { fetchQuotes: async () => [null] } },
      }),
    });
    await pressTab('World');
  };

  it('shows the recovery screen', async () => {
    await renderWithInvalidQuotes();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('ends at Reload', async () => {
    await renderWithInvalidQuotes();

    await pressButton('Reload');

    expect(screen.getByRole('heading', { name: 'Now' })).toBeOnTheScreen();
  });
});
