import { parseJson, readJsonText, writeJsonText } from './jsonFiles';

export const RECORDS_DIRECTORY = 'records';
const FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  constructor(path, formatVersion) {
    super(`${path} has formatVersion ${formatVersion}; this release reads ${FORMAT_VERSION}`);
    this.name = 'NewerFormatError';
  }
}

/**
 * Returns `{ load, save }` for the file of one record type, which has a backup copy beside it.
 *
 * `load` resolves to `{ data, integrity }`. A file that fails `schema` is renamed to `*.corrupt`;
 * `integrity` is then `restored` when the backup replaced it, else `lost`. It rejects when the file
 * cannot be read or has a newer format, and leaves the file unchanged.
 */
export const createRecordFile = (fileSystem, { name, schema, defaultData }) => {
  const filePath = `${RECORDS_DIRECTORY}/${name}.json`;
  const backupPath = `${RECORDS_DIRECTORY}/${name}.backup.json`;

  const readCopy = async (path) => {
    const text = await readJsonText(fileSystem, path);
    if (text === null) {
      return { data: null, isCorrupt: false };
    }
    const { formatVersion, data } = parseJson(text) ?? {};
    if (formatVersion > FORMAT_VERSION) {
      throw new NewerFormatError(path, formatVersion);
    }
    if (formatVersion === FORMAT_VERSION && schema.isValidSync(data, { strict: true })) {
      return { data, text, isCorrupt: false };
    }
    await fileSystem.moveFile(path, `${path}.${Date.now()}.corrupt`);
    return { data: null, isCorrupt: true };
  };

  const load = async () => {
    const original = await readCopy(filePath);
    if (original.data) {
      return { data: original.data, integrity: 'intact' };
    }
    const backup = await readCopy(backupPath);
    if (backup.data) {
      // Without the file the backup is read again at the next launch, so a full disk loses nothing.
      await writeJsonText(fileSystem, filePath, backup.text).catch(() => {});
      return { data: backup.data, integrity: original.isCorrupt ? 'restored' : 'intact' };
    }
    const isLost = original.isCorrupt || backup.isCorrupt;
    return { data: defaultData, integrity: isLost ? 'lost' : 'intact' };
  };

  const save = async (data) => {
    // A record that `load` would refuse must not replace a valid file.
    schema.validateSync(data, { strict: true });
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, data });
    await writeJsonText(fileSystem, backupPath, text);
    await writeJsonText(fileSystem, filePath, text);
  };

  return { load, save };
};
