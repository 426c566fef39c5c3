export * from './colors';
export * from './createAppTheme';
export * from './fonts';
export * from './layout';
export * from './typography';
