import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { useIsStackedLayout } from '../../hooks';
import { joinLabels } from '../../lib/formatters';

const CreditRow = ({ title, description = undefined, isLink = true, onPress }) => {
  const isStacked = useIsStackedLayout();
  return (
    <Touchable
      role={isLink ? 'link' : 'button'}
      label={joinLabels(title, description)}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text weight="medium">{title}</Text>
        {description && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {!isStacked && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
};

CreditRow.propTypes = {
  title: PropTypes.string.isRequired,
  description: PropTypes.string,
  isLink: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  texts: { flex: 1 },
});

export default CreditRow;
