import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../components';
import { useFormatters } from '../../hooks';
import { formatPassingTime } from './describeRisk';

const TownLabel = ({ name, passingTimeMs, departAtMs, width, marginLeft, textAlign }) => {
  const formatters = useFormatters();
  return (
    <View aria-hidden style={{ width, marginLeft, marginTop: 6 }}>
      <Text variant="caption" weight="medium" numberOfLines={1} style={{ textAlign }}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary" style={{ textAlign }}>
        {formatPassingTime(formatters, passingTimeMs, departAtMs)}
      </Text>
    </View>
  );
};

TownLabel.propTypes = {
  name: PropTypes.string.isRequired,
  passingTimeMs: PropTypes.number.isRequired,
  departAtMs: PropTypes.number.isRequired,
  width: PropTypes.number.isRequired,
  marginLeft: PropTypes.number.isRequired,
  textAlign: PropTypes.oneOf(['left', 'center', 'right']).isRequired,
};

export default memo(TownLabel);
