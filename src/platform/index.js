export { appearance } from './appearance';
export { appState } from './appState';
export { readConfig } from './config';
export { connectivity } from './connectivity';
export { createFileSystem } from './fileSystem';
export { linking } from './linking';
export { location } from './location';
export { createNativeComponents } from './nativeComponents';
