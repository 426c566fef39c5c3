import PropTypes from 'prop-types';
import { Platform, View } from 'react-native';

import { stylePropType } from './propTypes';

// iOS has no trait for `tablist` or `tab`, and Android rejects `tabbar`.
const ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

/** The container of controls with the role `tab`. */
const TabList = ({ style, children }) => (
  <View accessibilityRole={ROLE} collapsable={false} style={style}>
    {children}
  </View>
);

TabList.propTypes = { style: stylePropType.isRequired, children: PropTypes.node.isRequired };

export default TabList;
