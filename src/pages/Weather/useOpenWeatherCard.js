import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes a stack screen and shows a card. A second tap does nothing. */
export const useOpenWeatherCard = () => {
  const navigation = useNavigation();
  return (cardId) => {
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Weather', params: { cardId } });
    }
  };
};
