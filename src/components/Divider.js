import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../hooks';

const Divider = () => (
  <View style={[styles.line, { backgroundColor: useAppTheme().colors.divider }]} />
);

const styles = StyleSheet.create({
  line: { height: 1 },
});

export default Divider;
