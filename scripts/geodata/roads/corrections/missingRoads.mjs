export const MISSING_ROADS = [];
