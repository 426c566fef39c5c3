import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Divider,
  ItemRow,
  WARNING_APPEARANCE,
  WarningRow,
  weatherWarningPropType,
} from '../../components';
import { useTranslation } from '../../hooks';
import { joinDetails } from '../../lib/formatters';
import { SPACING } from '../../theme';

/** One row for `warnings` of the same level, which expands to list them. */
const WarningLevelGroup = ({ warnings }) => {
  const { language, translate } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [{ level }] = warnings;
  const { icon, color, iconColor } = WARNING_APPEARANCE[level];

  return (
    <>
      <ItemRow
        icon={icon}
        color={color}
        iconColor={iconColor}
        title={translate(`warnings.counts.${level}`, { count: warnings.length })}
        description={joinDetails(...new Set(warnings.map(({ title }) => title[language])))}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        warnings.map((warning) => (
          <View key={warning.id} style={styles.nestedRow}>
            <Divider />
            <WarningRow warning={warning} />
          </View>
        ))}
    </>
  );
};

WarningLevelGroup.propTypes = { warnings: PropTypes.arrayOf(weatherWarningPropType).isRequired };

const styles = StyleSheet.create({
  nestedRow: { paddingLeft: SPACING.card },
});

export default WarningLevelGroup;
