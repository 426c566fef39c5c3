import { createFakeFileSystem } from '../../../dev/fakes/createFakeFileSystem';
import { withFailingStep } from '../../../test/fakes/withFailingStep';
import { buildPlace, buildTripToSave } from '../../../test/fixtures/places';
import { openRecords } from '../../../test/openRecords';

const FILE_PATH = 'records/weatherPlaces.json';
const BACKUP_PATH = 'records/weatherPlaces.backup.json';
// An edit saves two record types, each to two files, each with a write and a move.
const EDIT_STEPS = [1, 2, 3, 4, 5, 6, 7, 8];

const createStoredRecords = async () => {
  const files = new Map();
  const { actions, fileSystem } = await openRecords(createFakeFileSystem(files));
  await actions.addWeatherPlace(buildPlace(0));
  await actions.addWeatherPlace(buildPlace(1));
  await actions.saveTrip(buildTripToSave(buildPlace(0), buildPlace(2)));
  return { files, fileSystem };
};

describe('a crash during an edit', () => {
  const reopenAfterCrash = async (failingStep, runEdit) => {
    const { fileSystem } = await createStoredRecords();
    const records = await openRecords(withFailingStep(fileSystem, failingStep));
    await expect(runEdit(records)).rejects.toThrow('Simulated crash');
    return openRecords(fileSystem);
  };

  it.each(EDIT_STEPS)('loses no record at step %i of adding a place', async (step) => {
    const records = await reopenAfterCrash(step, ({ actions }) =>
      actions.addWeatherPlace(buildPlace(3)),
    );

    expect(records.listWeatherNames().slice(0, 2)).toEqual(['Ort 0', 'Ort 1']);
    expect(records.listSavedTrips()).toHaveLength(1);
    expect(records.getState('storage').integrity).toBe('intact');
  });

  it.each(EDIT_STEPS)(
    'leaves no reference without its Place at step %i of a deletion',
    async (step) => {
      const records = await reopenAfterCrash(step, ({ actions, listWeatherPlaces }) =>
        actions.deleteWeatherPlace(listWeatherPlaces()[1].id),
      );

      expect(records.listWeatherNames()[0]).toBe('Ort 0');
      expect(records.listWeatherPlaces()).toHaveLength(records.getState('weatherPlaces').length);
    },
  );
});

describe('a corrupt file', () => {
  it.each(['', '{"formatVersion":1,"da', 'null', '{"formatVersion":1,"data":[{"id":7}]}'])(
    'is restored from its backup when it contains %j',
    async (text) => {
      const { fileSystem } = await createStoredRecords();
      await fileSystem.writeText(FILE_PATH, text);

      const records = await openRecords(fileSystem);

      expect(records.listWeatherNames()).toEqual(['Ort 0', 'Ort 1']);
      expect(records.getState('storage').integrity).toBe('restored');
    },
  );

  it('is kept under a name that ends in .corrupt', async () => {
    const { files, fileSystem } = await createStoredRecords();
    await fileSystem.writeText(FILE_PATH, 'damaged');

    await openRecords(fileSystem);

    const [, corruptFile] = [...files].find(([path]) => path.endsWith('.corrupt'));
    expect(corruptFile.text).toBe('damaged');
  });

  it('is reported as lost when its backup is corrupt too, and the other records open', async () => {
    const { fileSystem } = await createStoredRecords();
    await fileSystem.writeText(FILE_PATH, 'damaged');
    await fileSystem.writeText(BACKUP_PATH, 'damaged');

    const records = await openRecords(fileSystem);

    expect(records.getState('storage').integrity).toBe('lost');
    expect(records.listSavedTrips()).toHaveLength(1);
  });
});

describe('a file of a newer format', () => {
  it('is reported and left unchanged', async () => {
    const { files, fileSystem } = await createStoredRecords();
    await fileSystem.writeText(FILE_PATH, '{"formatVersion":2,"data":{}}');
    const filesBefore = new Map(files);

    const records = await openRecords(fileSystem);

    expect(records.getState('storage').status).toBe('newerFormat');
    expect(files).toEqual(filesBefore);
  });
});
