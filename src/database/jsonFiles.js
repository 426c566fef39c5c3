/**
 * @typedef {object} FileSystem A path is `records/<name>` or `cache/<name>`.
 * @property {(path: string) => Promise<string | null>} readText Null when the file is missing.
 * @property {(path: string, text: string) => Promise<void>} writeText Not atomic.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} moveFile Deletes the
 *   target and then renames the source, so it is not atomic either.
 * @property {(path: string) => Promise<void>} deleteFile
 * @property {(path: string) => Promise<number>} getFileSize In bytes.
 * @property {(directory: string) => Promise<{ path: string, size: number, modifiedAtMs: number }[]>} listFiles
 * @property {(directory: string) => Promise<void>} deleteDirectory
 */

const getTemporaryPath = (path) => `${path}.tmp`;

/** Returns the parsed value, or null when `text` is not valid JSON. */
export const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/**
 * Writes `text` so that `readJsonText` returns either the previous or the new content after a crash
 * at any step. The caller serializes the operations on one path.
 */
export const writeJsonText = async (fileSystem, path, text) => {
  await fileSystem.writeText(getTemporaryPath(path), text);
  await fileSystem.moveFile(getTemporaryPath(path), path);
};

/** Returns the text of a file, or null when there is none. Completes an interrupted write. */
export const readJsonText = async (fileSystem, path) => {
  const text = await fileSystem.readText(path);
  if (text !== null) {
    return text;
  }
  const temporaryText = await fileSystem.readText(getTemporaryPath(path));
  if (parseJson(temporaryText) === null) {
    return null;
  }
  await fileSystem.moveFile(getTemporaryPath(path), path);
  return temporaryText;
};
