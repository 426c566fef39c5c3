import { useNavigation } from '@react-navigation/native';

/** Returns a function that opens the detail of an object's `incident`, else of its `event`. */
export const useOpenRouteItem = () => {
  const navigation = useNavigation();
  return ({ incident, event }) =>
    incident
      ? navigation.navigate('TrafficIncidentDetail', { incident })
      : navigation.navigate('PoliceEventDetail', { event });
};
