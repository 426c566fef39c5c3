import { Directory, File, Paths } from 'expo-file-system';
// The current API has a synchronous write only, which would block the JavaScript thread.
import { writeAsStringAsync } from 'expo-file-system/legacy';

/** Returns the FileSystem of database/jsonFiles.js, below directories named `rootName`. */
export const createFileSystem = (rootName) => {
  const baseDirectories = { records: Paths.document, cache: Paths.cache };
  const getDirectory = (name) => new Directory(baseDirectories[name], rootName, name);
  const getFile = (path) => {
    const [directoryName, fileName] = path.split('/');
    return new File(getDirectory(directoryName), fileName);
  };
  const deleteIfExists = async (entry) => {
    if (entry.exists) {
      entry.delete();
    }
  };

  return {
    readText: async (path) => {
      const file = getFile(path);
      return file.exists ? file.text() : null;
    },
    writeText: async (path, text) => {
      const file = getFile(path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await writeAsStringAsync(file.uri, text);
    },
    moveFile: async (sourcePath, targetPath) =>
      getFile(sourcePath).move(getFile(targetPath), { overwrite: true }),
    getFileSize: async (path) => getFile(path).size,
    listFiles: async (directoryName) => {
      const directory = getDirectory(directoryName);
      return (directory.exists ? directory.list() : []).map((file) => ({
        path: `${directoryName}/${file.name}`,
        size: file.size,
        modifiedAtMs: file.lastModified,
      }));
    },
    deleteFile: (path) => deleteIfExists(getFile(path)),
    deleteDirectory: (directoryName) => deleteIfExists(getDirectory(directoryName)),
  };
};
