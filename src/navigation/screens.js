export const TAB_SCREENS = [
  { name: 'Now', icon: 'view-dashboard-outline', load: () => require('../pages/Now') },
  { name: 'Map', icon: 'map-outline', load: () => require('../pages/Map') },
  { name: 'News', icon: 'newspaper-variant-outline', load: () => require('../pages/News') },
  { name: 'Weather', icon: 'weather-partly-cloudy', load: () => require('../pages/Weather') },
  { name: 'Trip', icon: 'sign-direction', load: () => require('../pages/Trip') },
];

export const ONBOARDING_SCREENS = [
  { name: 'Onboarding', load: () => require('../pages/Onboarding') },
  { name: 'OnboardingPlaceSearch', load: () => require('../pages/OnboardingPlaceSearch') },
];

/** The screens that open above the tabs. */
export const STACK_SCREENS = [
  { name: 'ActivePlaceSearch', load: () => require('../pages/ActivePlaceSearch') },
  { name: 'ArticleDetail', load: () => require('../pages/ArticleDetail') },
  { name: 'Browser', load: () => require('../pages/Browser') },
  { name: 'HomePlaceSearch', load: () => require('../pages/HomePlaceSearch') },
  { name: 'PoliceEventDetail', load: () => require('../pages/PoliceEventDetail') },
  { name: 'PoliceEventList', load: () => require('../pages/PoliceEventList') },
  { name: 'Settings', load: () => require('../pages/Settings') },
  { name: 'SourcesAndPrivacy', load: () => require('../pages/SourcesAndPrivacy') },
  { name: 'TrafficIncidentDetail', load: () => require('../pages/TrafficIncidentDetail') },
  { name: 'TrafficIncidentList', load: () => require('../pages/TrafficIncidentList') },
  { name: 'TripMap', load: () => require('../pages/TripMap') },
  { name: 'TripPlaceSearch', load: () => require('../pages/TripPlaceSearch') },
  { name: 'TripResult', load: () => require('../pages/TripResult') },
  { name: 'WarningDetail', load: () => require('../pages/WarningDetail') },
  { name: 'WeatherPlaceList', load: () => require('../pages/WeatherPlaceList') },
  { name: 'WeatherPlaceSearch', load: () => require('../pages/WeatherPlaceSearch') },
];
