import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screen. A second tap does not close the screen below it. */
export const useGoBack = () => {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
