import {
  createNavigatorFactory,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { useAppTheme, useReducedMotion, useSetting } from '../hooks';
import { ONBOARDING_SCREENS, STACK_SCREENS, TAB_SCREENS } from './screens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
const Tab = createNavigatorFactory(TabNavigator)();

const renderScreens = (Screen, screens) =>
  screens.map(({ name, load }) => (
    <Screen key={name} name={name} getComponent={() => load().default} />
  ));

const Tabs = () => <Tab.Navigator>{renderScreens(Tab.Screen, TAB_SCREENS)}</Tab.Navigator>;

const Navigation = () => {
  const { colors, mode } = useAppTheme();
  const isOnboarded = useSetting('isOnboarded');
  const animation = useReducedMotion() ? 'fade' : 'default';
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: mode === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, mode],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} options={{ animation: 'fade' }} />
            {renderScreens(Stack.Screen, STACK_SCREENS)}
          </>
        ) : (
          renderScreens(Stack.Screen, ONBOARDING_SCREENS)
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default Navigation;
