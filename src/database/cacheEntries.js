import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import PQueue from 'p-queue';

import { DAY_MS } from '../lib/durations';
import { parseJson, readJsonText, writeJsonText } from './jsonFiles';

/** @typedef {{ key: string, data: any, fetchedAt: string }} CacheEntry */

const CACHE_DIRECTORY = 'cache';
// Increment when a cached record changes shape; entries of another version are ignored.
const FORMAT_VERSION = 1;

export const MAX_CACHE_SIZE = 8_000_000;
export const MAX_CACHE_AGE_MS = 7 * DAY_MS;

const getEntryPath = async (key) =>
  `${CACHE_DIRECTORY}/${await digestStringAsync(CryptoDigestAlgorithm.SHA256, key)}.json`;

const sumSizes = (files) => files.reduce((totalSize, file) => totalSize + file.size, 0);

/** Stores one CacheEntry per file, within MAX_CACHE_SIZE bytes and MAX_CACHE_AGE_MS. */
export const createCacheEntries = (fileSystem) => {
  const queue = new PQueue({ concurrency: 1 });
  // Oldest first. Listing a directory blocks the JavaScript thread, so it is listed only once.
  let files = null;

  const deleteExcessFiles = async () => {
    const [oldestFile] = files;
    const isExpired = oldestFile && Date.now() - oldestFile.modifiedAtMs > MAX_CACHE_AGE_MS;
    if (isExpired || sumSizes(files) > MAX_CACHE_SIZE) {
      await fileSystem.deleteFile(oldestFile.path);
      files.shift();
      await deleteExcessFiles();
    }
  };

  const writeEntry = async (entry) => {
    files ??= (await fileSystem.listFiles(CACHE_DIRECTORY)).sort(
      (first, second) => first.modifiedAtMs - second.modifiedAtMs,
    );
    const path = await getEntryPath(entry.key);
    const text = JSON.stringify({ formatVersion: FORMAT_VERSION, entry });
    await writeJsonText(fileSystem, path, text);
    files = files.filter((file) => file.path !== path);
    files.push({ path, size: await fileSystem.getFileSize(path), modifiedAtMs: Date.now() });
    await deleteExcessFiles();
  };

  const readEntry = async (key) => {
    const content = parseJson(await readJsonText(fileSystem, await getEntryPath(key)));
    const isUsable =
      content?.formatVersion === FORMAT_VERSION &&
      content.entry?.key === key &&
      Date.now() - Date.parse(content.entry.fetchedAt) <= MAX_CACHE_AGE_MS;
    return isUsable ? content.entry : null;
  };

  const deleteEntries = async () => {
    files = null;
    await fileSystem.deleteDirectory(CACHE_DIRECTORY);
  };

  return {
    /** Resolves to the CacheEntry for `key`, or null when it is missing, corrupt or expired. */
    read: (key) => queue.add(() => readEntry(key)),
    write: (entry) => queue.add(() => writeEntry(entry)),
    clear: () => queue.add(deleteEntries),
    getSize: () => queue.add(async () => sumSizes(await fileSystem.listFiles(CACHE_DIRECTORY))),
  };
};
