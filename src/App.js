import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useStoreState } from 'pullstate';
import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider, ToastHost, typographyPropType } from './components';
import Navigation from './navigation';
import RecoveryBoundary from './pages/Recovery';
import { AppContext, createAppContext, subscribeToDevice } from './store';
import { FONT_ASSETS, TYPOGRAPHY } from './theme';

/** An entry point or a test builds `services` and `nativeComponents`; see docs/architecture.md. */
const App = ({ services, nativeComponents, typography = TYPOGRAPHY }) => {
  const [context] = useState(() => createAppContext({ services, nativeComponents }));
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const hasReadStorage = useStoreState(
    context.stores.storage,
    ({ status }) => status !== 'loading',
  );

  useEffect(() => {
    context.actions.loadRecords();
    return subscribeToDevice(context);
  }, [context]);

  // The splash screen stays until the first screen has its fonts, theme and language.
  if (!hasReadStorage || !(hasFonts || fontError)) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppContext value={context}>
          <QueryClientProvider client={context.queryClient}>
            <AppearanceProvider typography={typography}>
              <RecoveryBoundary>
                <Navigation />
              </RecoveryBoundary>
              <ToastHost />
            </AppearanceProvider>
          </QueryClientProvider>
        </AppContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const servicePropType = PropTypes.objectOf(PropTypes.func).isRequired;

App.propTypes = {
  services: PropTypes.shape({
    sources: PropTypes.objectOf(servicePropType).isRequired,
    fileSystem: servicePropType,
    location: servicePropType,
    connectivity: servicePropType,
    appState: servicePropType,
    appearance: servicePropType,
    linking: servicePropType,
    appVersion: PropTypes.string.isRequired,
  }).isRequired,
  nativeComponents: PropTypes.objectOf(PropTypes.elementType).isRequired,
  typography: typographyPropType,
};

export default App;
