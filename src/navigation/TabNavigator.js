import { TabRouter, useNavigationBuilder } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';

import { IsAboveTabBarContext } from '../hooks';
import TabBar from './TabBar';

const ACTIVITY_STATE = { detached: 0, active: 2 };

/** Mounts a tab at its first visit and then keeps it, detached from the native view hierarchy. */
const TabNavigator = ({ children }) => {
  const { state, navigation, descriptors, NavigationContent } = useNavigationBuilder(TabRouter, {
    children,
  });
  const focusedRoute = state.routes[state.index];
  const [visitedKeys, setVisitedKeys] = useState([focusedRoute.key]);
  if (!visitedKeys.includes(focusedRoute.key)) {
    setVisitedKeys([...visitedKeys, focusedRoute.key]);
  }

  const selectTab = (name) => {
    // `useScrollToTop` listens to this event, and scrolls when the focused tab is pressed again.
    const { key } = state.routes.find((route) => route.name === name);
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <NavigationContent>
      <IsAboveTabBarContext value>
        <ScreenContainer enabled hasTwoStates style={styles.container}>
          {visitedKeys.map((key) => (
            <Screen
              key={key}
              enabled
              activityState={
                key === focusedRoute.key ? ACTIVITY_STATE.active : ACTIVITY_STATE.detached
              }
              aria-hidden={key !== focusedRoute.key}
              style={StyleSheet.absoluteFill}
            >
              {descriptors[key].render()}
            </Screen>
          ))}
        </ScreenContainer>
      </IsAboveTabBarContext>
      <TabBar selectedName={focusedRoute.name} onSelect={selectTab} />
    </NavigationContent>
  );
};

TabNavigator.propTypes = { children: PropTypes.node.isRequired };

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});

export default TabNavigator;
