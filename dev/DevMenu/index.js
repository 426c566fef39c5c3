import PropTypes from 'prop-types';
import { Store, useStoreState } from 'pullstate';
import { useState } from 'react';
import { Button, Modal, Pressable, ScrollView, StyleSheet, Text } from 'react-native';

import { DARK_COLORS, FIXED_COLORS } from '../../src/theme';
import { LOCATION_MODES } from '../fakes/createFakeLocation';
import { HTTP_SOURCE_MODES, HTTP_SOURCE_NAMES } from '../fakes/handleProviderRequest';
import OptionRow from './OptionRow';

const DEVICE_PLACE_NAMES = ['Göteborg', 'Solna', 'Åre', 'Pajala', 'Oslo', 'Tokyo'];
const LOCAL_SOURCE_MODES = ['ok', 'error', 'timeout', 'offline'];
const MODE_ROWS = [
  ...HTTP_SOURCE_NAMES.map((name) => ({ name, options: HTTP_SOURCE_MODES })),
  ...['geocode', 'routing', 'linking'].map((name) => ({ name, options: LOCAL_SOURCE_MODES })),
];

/** The "Demo data" tab at the screen's edge, and the menu of FakeControls that it opens. */
const DevMenu = ({ controls }) => {
  const [isOpen, setIsOpen] = useState(false);
  const state = useStoreState(controls);
  const setControls = (changes) => controls.replace({ ...state, ...changes });
  const closeMenu = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Demo data"
        hitSlop={10}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text allowFontScaling={false} style={styles.tabText}>
          Demo data
        </Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closeMenu}>
        <ScrollView style={styles.menu} contentContainerStyle={styles.menuContent}>
          <Button title="Close" onPress={closeMenu} />
          <Text style={styles.note}>
            A source mode applies to the next request: pull to refresh. A location applies at “Use
            my position” or when the app returns to the foreground.
          </Text>
          <OptionRow
            title="network"
            options={['online', 'offline']}
            value={state.isConnected ? 'online' : 'offline'}
            onChange={(option) => setControls({ isConnected: option === 'online' })}
          />
          <OptionRow
            title="location"
            options={LOCATION_MODES}
            value={state.locationMode}
            onChange={(locationMode) => setControls({ locationMode })}
          />
          <OptionRow
            title="position"
            options={DEVICE_PLACE_NAMES}
            value={state.devicePlaceName}
            onChange={(devicePlaceName) => setControls({ devicePlaceName })}
          />
          {MODE_ROWS.map(({ name, options }) => (
            <OptionRow
              key={name}
              title={name}
              options={options}
              value={state.modes[name] ?? 'ok'}
              onChange={(mode) => setControls({ modes: { ...state.modes, [name]: mode } })}
            />
          ))}
        </ScrollView>
      </Modal>
    </>
  );
};

DevMenu.propTypes = { controls: PropTypes.instanceOf(Store).isRequired };

const TAB_LENGTH = 76;
const TAB_THICKNESS = 16;

const styles = StyleSheet.create({
  // Rotated about its centre, so that it lies within the screens' side margin.
  tab: {
    position: 'absolute',
    top: '62%',
    right: (TAB_THICKNESS - TAB_LENGTH) / 2,
    width: TAB_LENGTH,
    height: TAB_THICKNESS,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: FIXED_COLORS.brandSun,
    transform: [{ rotate: '-90deg' }],
  },
  tabText: { fontSize: 10, fontWeight: '700', color: FIXED_COLORS.brandNavy },
  menu: { backgroundColor: DARK_COLORS.background },
  menuContent: { gap: 16, paddingHorizontal: 16, paddingVertical: 60 },
  note: { color: DARK_COLORS.text },
});

export default DevMenu;
