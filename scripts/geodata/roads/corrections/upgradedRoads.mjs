export const UPGRADED_ROADS = [];
