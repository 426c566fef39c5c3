import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const STOCKHOLM_TIME_ZONE = 'Europe/Stockholm';

/** Returns a moment in Stockholm time for epoch milliseconds or an ISO 8601 timestamp. */
export const toStockholmTime = (time) => moment.tz(new Date(time), STOCKHOLM_TIME_ZONE);

/** Returns the moment at which Stockholm's clocks show `{ year, month, day, hour, minute }`. */
export const createStockholmTime = (dateParts) => moment.tz(dateParts, STOCKHOLM_TIME_ZONE);
