/** Returns an in-memory FileSystem. `files` maps each path to `{ text, modifiedAtMs }`. */
export const createFakeFileSystem = (files = new Map()) => {
  const listPaths = (directory) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  const getSize = (path) => files.get(path).text.length;

  return {
    readText: async (path) => files.get(path)?.text ?? null,
    writeText: async (path, text) => {
      files.set(path, { text, modifiedAtMs: Date.now() });
    },
    moveFile: async (sourcePath, targetPath) => {
      files.set(targetPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
    getFileSize: async (path) => getSize(path),
    listFiles: async (directory) =>
      listPaths(directory).map((path) => ({
        path,
        size: getSize(path),
        modifiedAtMs: files.get(path).modifiedAtMs,
      })),
    deleteFile: async (path) => {
      files.delete(path);
    },
    deleteDirectory: async (directory) =>
      listPaths(directory).forEach((path) => files.delete(path)),
  };
};
