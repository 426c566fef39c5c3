import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '../hooks';
import { joinLabels } from '../lib/formatters';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';
import Touchable from './Touchable';

/** A row with an icon badge, a title and a description; a button when `onPress` is given. */
const ItemRow = ({
  icon,
  title,
  color = undefined,
  iconColor = undefined,
  description = undefined,
  trailingText = undefined,
  trailingIcon = undefined,
  isExpanded = undefined,
  onPress = undefined,
}) => {
  const isStacked = useIsStackedLayout();
  const content = (
    <>
      <IconBadge icon={icon} color={color} iconColor={iconColor} />
      <View style={styles.texts}>
        <View style={!isStacked && styles.titleLine}>
          <Text weight="semibold" style={styles.title}>
            {title}
          </Text>
          {Boolean(trailingText) && (
            <Text variant="caption" color="textSecondary" style={styles.trailingText}>
              {trailingText}
            </Text>
          )}
        </View>
        {Boolean(description) && (
          // A pressable row leads to the full text; any other row must show all of it.
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={onPress && (isStacked ? 4 : 2)}
          >
            {description}
          </Text>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} color="textSecondary" />}
    </>
  );

  return onPress ? (
    <Touchable
      label={joinLabels(title, trailingText, description)}
      isExpanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
};

ItemRow.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  color: PropTypes.string,
  iconColor: PropTypes.string,
  description: PropTypes.string,
  trailingText: PropTypes.string,
  trailingIcon: PropTypes.string,
  isExpanded: PropTypes.bool,
  onPress: PropTypes.func,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: 8,
  },
  title: { flexShrink: 1 },
  trailingText: { flexShrink: 0 },
});

export default ItemRow;
