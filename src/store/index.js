export { AppContext, createAppContext } from './appContext';
export { findPlace } from './places';
export { getEntryAgeMs } from './queryClient';
export { default as RuleError } from './RuleError';
export { joinSavedTrips } from './savedTrips';
export { subscribeToDevice } from './subscribeToDevice';
export { joinWeatherPlaces } from './weatherPlaces';
